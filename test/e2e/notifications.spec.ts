import { changeRequest, reportProblem, sendMessage, sharedLease } from '@/dev/scenarios/inbox';
import { newManager } from '@/dev/scenarios/account';
import { users } from '@/domain/account/records';
import { devicesOf } from '@/domain/notifications/queries';
import { expect, test } from '../support/browser';
import { clickButton } from '../support/controls';
import { shown } from '../support/fields';

test('a device that allows notifications gets pushes for the topics left on @messages', async ({
  page,
  world,
  signIn,
}) => {
  const { manager, tenant, lease } = await sharedLease(world);
  const listDevices = () => world.store.list(devicesOf({ userId: tenant.uid }));
  await signIn(page, tenant.email, '/settings/notifications');
  await clickButton(page, 'Turn on notifications');
  await page
    .getByRole('group', { name: 'On your phone' })
    .getByRole('switch', { name: /Messages/ })
    .click();
  await expect.poll(listDevices).toHaveLength(1);
  await expect.poll(() => world.store.require(users, tenant.uid)).toMatchObject({ mutedPush: ['messages'] });

  await sendMessage(world, manager, lease, 'Hello');
  const request = await reportProblem(world, tenant, lease);
  await changeRequest(manager, request, { status: 'in_progress' });

  const [{ token }] = await listDevices();
  const pushes = await world.desk<{ token: string }[]>('/push');
  expect(pushes.filter((push) => push.token === token)).toMatchObject([
    { path: `/maintenance/${request.id}` },
  ]);
});

test('Settings notes a denied notification permission @messages', async ({ page, world, signIn }) => {
  await page.addInitScript(() => localStorage.setItem('dev.pushPermission', 'denied'));
  await signIn(page, (await newManager(world)).email, '/settings/notifications');
  await expect(shown(page, 'Notifications are turned off on this device')).toBeVisible();
});
