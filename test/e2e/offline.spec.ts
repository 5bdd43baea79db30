import { sharedLease } from '@/dev/scenarios/inbox';
import { leases } from '@/domain/leases/records';
import { requestsOnLease } from '@/domain/maintenance/queries';
import { latestMessages } from '@/domain/messages/queries';
import { expect, test } from '../support/browser';
import { confirmSheet, pickOption, shown } from '../support/fields';
import { chooseFiles, photoFile, photoWidths, say } from '../support/inbox';

const bodiesIn = async (world, lease) =>
  (await world.store.list(latestMessages({ leaseId: lease.id }))).map(({ body }) => body).reverse();

test.describe('with the app stored on the device', () => {
  test.use({ serviceWorkers: 'allow' });

  async function reopen(page, path) {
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

    const phone = await reopen(page, '/maintenance');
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

  await page.route('**/documents:commit*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await context.setOffline(false);
  await expect.poll(() => bodiesIn(world, lease)).toEqual(['First', 'Second']);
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
  await expect.poll(() => bodiesIn(world, lease)).toEqual(['In time']);
  await page.getByRole('button', { name: 'Fix or discard' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Too late');
});
