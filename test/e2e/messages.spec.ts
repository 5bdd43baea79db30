import { longThread, sharedLease } from '@/dev/scenarios/inbox';
import { expect, test } from '../support/browser';
import { chooseFiles, photoFile, photoWidths, say } from '../support/inbox';

test('a tenant and a manager talk live, with a photo, unread badges and read state @offline @messages', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const { manager, tenant, lease } = await sharedLease(world);
  const office = await newDevice();
  await signIn(office, manager.email, '/inbox');
  await expect(office.getByText('No messages yet')).toBeVisible();

  await signIn(page, tenant.email, '/inbox');
  await page.getByRole('button', { name: 'New message' }).last().click();
  await chooseFiles(page, 'Add photo', {
    name: 'large.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(10 * 1024 * 1024 + 1),
  });
  await expect(page.getByText('That photo is over 10 MB')).toBeVisible();
  await chooseFiles(page, 'Add photo', photoFile('ceilingStain'));
  await expect.poll(() => photoWidths(page)).toEqual([640]);
  await say(page, 'Is this <b>new</b>?');
  await expect(page.getByRole('log').getByText('Sent', { exact: true })).toBeVisible();

  await office.getByRole('link', { name: /Ada Lindqvist.*1 unread/ }).click();
  await expect(office.getByRole('log')).toContainText('Is this <b>new</b>?');
  await expect.poll(() => photoWidths(office)).toEqual([640]);
  await expect(page.getByRole('log').getByText('Read', { exact: true })).toBeVisible();
  await say(office, 'It is. I will send someone.');
  await expect(page.getByRole('log')).toContainText('I will send someone');

  await office.getByRole('button', { name: 'Back' }).click();
  await expect(office.getByRole('link', { name: /Unit A, You: It is/ })).toBeVisible();

  await office.goto('/notifications');
  await office.getByRole('link', { name: /Message from Ada/ }).click();
  await expect(office).toHaveURL(`/leases/${lease.id}/messages`);
});

test('older messages load on scrolling up @messages', async ({ page, world, signIn }) => {
  const { tenant, lease } = await sharedLease(world);
  await longThread(world, tenant, lease, 65);
  await signIn(page, tenant.email, `/leases/${lease.id}/messages`);
  await page.getByText('Message 65').hover();
  await expect(page.getByText('Message 1', { exact: true })).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});
