import { beforeEach, expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { signedLease } from '@/dev/scenarios/signing';
import { remindersByDate } from '@/domain/leases/queries';
import type { Lease } from '@/domain/leases/records';
import { useWorld } from '../support/world';

const world = useWorld();

async function listReminderTitles({ id: leaseId, managerId }: Lease) {
  const reminders = await world.store.list(remindersByDate({ managerId, leaseId }));
  return reminders.map(({ title }) => title);
}

beforeEach(() => world.clock.set('2027-01-10T18:00:00.000Z'));

test('the manager is mailed the FAA’s 24-hour deadline once, however often the job runs', async () => {
  const manager = await newManager(world);
  const property = { assetType: 'aircraft', identifier: 'N123AZ' } as const;
  const { lease } = await draftLease(world, manager, { property });
  await signedLease(world, manager, lease);

  await world.runJob();
  await world.runJob();

  expect(await world.mailbox.all(manager.email, /FAA within 24 hours.*January 11, 2027/)).toHaveLength(1);
});

test('signing a renewal removes the reminder to offer one', async () => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager);
  await signedLease(world, manager, lease);
  expect(await listReminderTitles(lease)).toContain('Offer a renewal or give notice');

  const renewal = await draftLease(world, manager, {
    unitId: lease.unitId,
    renewsLeaseId: lease.id,
    terms: { startDate: '2028-02-01' },
  });
  await signedLease(world, manager, renewal.lease);

  expect(await listReminderTitles(lease)).not.toContain('Offer a renewal or give notice');
});
