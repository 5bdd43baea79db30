import { newManager } from '@/dev/scenarios/account';
import { sharedLease } from '@/dev/scenarios/inbox';
import { activeLease } from '@/dev/scenarios/rent';
import { leases } from '@/domain/leases/records';
import { requestsOnLease } from '@/domain/maintenance/queries';
import { latestMessages } from '@/domain/messages/queries';
import { ledgers } from '@/domain/rent/records';
import { expect, test } from '../support/browser';
import { clickButton, fillFields } from '../support/controls';
import { confirmSheet, pickOption, shown } from '../support/fields';
import { chooseFiles, dropResponse, photoFile, photoWidths, say } from '../support/inbox';

const listMessageBodies = async (world, lease) =>
  (await world.store.list(latestMessages({ leaseId: lease.id }))).map(({ body }) => body).reverse();

test.describe('with the app stored on the device', () => {
  test.use({ serviceWorkers: 'allow' });

  async function restartApp(page, path) {
    const context = page.context();
    await page.close();
    const reopened = await context.newPage();
    await reopened.goto(path);
    return reopened;
  }

  async function goOffline(page) {
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
    await page.context().setOffline(true);
    await expect(shown(page, /You are offline/)).toBeVisible();
  }

  test('a request with two photos made offline outlasts a restart and a failed put @check-11 @offline', async ({
    page,
    context,
    world,
    signIn,
    newDevice,
  }) => {
    const { manager, tenant, lease } = await sharedLease(world);
    await signIn(page, tenant.email);
    await page.getByRole('tab', { name: 'Maintenance' }).click();
    await expect(page.getByText('No requests sent yet')).toBeVisible();
    await goOffline(page);

    await page.getByRole('button', { name: 'New request' }).first().click();
    await page.getByRole('textbox', { name: 'What is wrong?' }).fill('Water under the sink');
    await pickOption(page, 'Category', 'Plumbing');
    await chooseFiles(page, 'Add photo', photoFile('drippingTrap', 1800), photoFile('ceilingStain'));
    await expect(page.getByText('2 of 6 added')).toBeVisible();
    await page.getByRole('radio', { name: /Emergency/ }).click();
    await page.getByRole('button', { name: 'Send request' }).click();
    await expect(shown(page, 'Queued')).toBeVisible();

    const phone = await restartApp(page, '/maintenance');
    await expect(phone.getByRole('group', { name: 'Not sent yet' })).toContainText('Water under the sink');
    await context.route('**/media/**', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await context.setOffline(false);
    await phone.getByRole('link', { name: /Water under the sink/ }).click();
    expect(await world.store.list(requestsOnLease({ leaseId: lease.id }))).toHaveLength(1);

    const office = await newDevice({ serviceWorkers: 'block' });
    await signIn(
      office,
      manager.email,
      new URL((await world.mailbox.latest(manager.email, /^Emergency/)).link).pathname,
    );
    await expect.poll(() => photoWidths(office)).toEqual([1600, 640]);
    await office.getByRole('button', { name: 'Start work' }).click();
    await expect(phone.getByText('Your manager is working on it.')).toBeVisible();
    await expect(phone.getByText('Queued')).toHaveCount(0);
  });

  test('a cached ledger opens read-only after a restart offline, and states its age @offline', async ({
    page,
    world,
    signIn,
  }) => {
    const manager = await newManager(world);
    const lease = await activeLease(world, manager);
    const path = `/leases/${lease.id}/ledger`;
    await signIn(page, manager.email, path);
    await page.waitForFunction(() => localStorage.getItem('leasemoor.savedReads')?.includes('ledgers'));
    await goOffline(page);

    const restarted = await restartApp(page, path);
    await expect(shown(restarted, /You are offline. Showing what was saved .+\d:\d\d/)).toBeVisible();
    await expect(restarted.getByRole('button', { name: /Rent, .*\$1,000\.00/ })).toBeVisible();
    await expect(restarted.getByRole('button', { name: 'Add charge' })).toBeDisabled();
  });
});

test('queued messages arrive once and in order, from two tabs and after a lost reply @offline', async ({
  page,
  context,
  world,
  signIn,
}) => {
  const { tenant, lease } = await sharedLease(world);
  await signIn(page, tenant.email, `/leases/${lease.id}/messages`);
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  for (const tab of [page, otherTab]) await expect(tab.getByText('No messages yet')).toBeVisible();

  await context.setOffline(true);
  await say(otherTab, 'First');
  await expect(page.getByText('Queued')).toHaveCount(1);
  await otherTab.close();
  await say(page, 'Second');
  await expect(page.getByText('Queued')).toHaveCount(2);

  await page.route('**/documents:commit*', dropResponse, { times: 1 });
  await context.setOffline(false);
  await expect.poll(() => listMessageBodies(world, lease)).toEqual(['First', 'Second']);
  await expect(page.getByText(/Queued|Sending|Not sent/)).toHaveCount(0);
});

test('a refused message waits with its reason, and can be taken back to edit @offline', async ({
  page,
  world,
  signIn,
}) => {
  const { tenant, lease } = await sharedLease(world);
  const setStatus = (status) => world.store.transact((tx) => tx.update(leases, lease.id, { status }));
  await signIn(page, tenant.email, `/leases/${lease.id}/messages`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await setStatus('voided');
  await say(page, 'Too late');
  await expect(page.getByRole('log')).toContainText('Not sent.');

  await setStatus('active');
  await say(page, 'In time');
  await expect.poll(() => listMessageBodies(world, lease)).toEqual(['In time']);
  await page.getByRole('button', { name: 'Fix or discard' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Too late');
});

test('two cash entries made offline are each recorded once after the first reply is lost @offline', async ({
  page,
  context,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const lease = await activeLease(world, manager);
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);
  const balance = page.getByRole('group', { name: 'Balance' });
  await expect(balance).toContainText('$1,000.00');

  await context.setOffline(true);
  for (const amount of ['500', '200']) {
    await clickButton(page, 'Record cash/check');
    await fillFields(page, { Amount: amount });
    await page.getByRole('radio', { name: 'Cash' }).click();
    await clickButton(page, 'Record payment');
  }
  const queue = page.getByRole('group', { name: 'Not sent yet' });
  await expect(queue.getByText('Queued')).toHaveCount(2);

  await page.route('**/account', dropResponse, { times: 1 });
  await context.setOffline(false);
  await expect(queue).toBeHidden();
  await expect(balance).toContainText('$300.00');
  const { entries } = await world.store.require(ledgers, lease.id);
  expect(entries.filter(({ kind }) => kind === 'payment')).toMatchObject([
    { amount: 500_00 },
    { amount: 200_00 },
  ]);
});

test('a second account on the device neither sees nor sends the first account’s data @offline', async ({
  page,
  world,
  signIn,
}) => {
  const { tenant, lease } = await sharedLease(world);
  await signIn(page, tenant.email, `/leases/${lease.id}/messages`);
  await page.route('**/documents:commit*', (route) => route.fulfill({ status: 503 }));
  await say(page, 'Private and unsent');
  await page.waitForFunction(() => localStorage.getItem('leasemoor.outbox')?.includes('Private and unsent'));
  await page.goto('/settings');
  await clickButton(page, 'Sign out');
  await confirmSheet(page, 'Discard and sign out');
  await page.waitForURL(/sign-in/);
  await page.unrouteAll();

  await signIn(page, (await newManager(world)).email, '/inbox');
  await expect(shown(page, 'No messages yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Private and unsent|Maple Duplex/,
  );
  expect(await listMessageBodies(world, lease)).toEqual([]);
});
