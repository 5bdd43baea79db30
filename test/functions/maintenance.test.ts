import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { changeRequest, reportProblem, sharedLease } from '@/dev/scenarios/inbox';
import { managedRequests } from '@/domain/maintenance/queries';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();

test('the manager hears of a request once, and the tenant of each change once', async () => {
  const { manager, tenant, lease } = await sharedLease(world);
  const request = await reportProblem(world, tenant, lease, { urgency: 'emergency' });
  await world.backend.followWrite(maintenanceRequests, request);
  expect(await world.mailbox.all(manager.email, /^Emergency: Kitchen sink/)).toHaveLength(1);

  const change = {
    status: 'in_progress',
    contractor: { name: 'Reed Plumbing', phone: '' },
    note: 'Friday at 9',
  } as const;
  const requestId = randomUUID();
  await changeRequest(manager, request, change, requestId);
  await changeRequest(manager, request, change, requestId);
  expect(await world.store.get(maintenanceRequests, request.id)).toMatchObject({
    status: 'in_progress',
    updates: [{ by: 'manager', status: 'in_progress', assignedTo: 'Reed Plumbing', note: 'Friday at 9' }],
  });
  expect(await world.mailbox.all(tenant.email, /Kitchen sink/)).toMatchObject([
    {
      subject: 'In progress: Kitchen sink is leaking',
      link: `${world.services.appUrl}/maintenance/${request.id}`,
    },
  ]);
});

test('a tenant can reopen a repair but not run it, and a stranger can do neither', async () => {
  const { manager, tenant, lease } = await sharedLease(world);
  const request = await reportProblem(world, tenant, lease);
  await expectRefusal(changeRequest(await newManager(world), request, { note: 'Hello' }), 'not_found');
  await expectRefusal(changeRequest(tenant, request, { status: 'resolved' }), 'maintenance_moved_on');
  await expectRefusal(
    changeRequest(tenant, request, { contractor: { name: 'A friend', phone: '' } }),
    'forbidden',
  );

  await changeRequest(manager, request, { status: 'resolved' });
  await changeRequest(tenant, request, { status: 'open', note: 'Still dripping' });
  expect((await world.mailbox.latest(manager.email, /^Reopened/)).text).toContain('Still dripping');
});

test('the manager’s list puts emergencies first and finished work last', async () => {
  const { manager, tenant, lease } = await sharedLease(world);
  for (const urgency of ['emergency', 'normal', 'low'] as const)
    await reportProblem(world, tenant, lease, { title: urgency, urgency });
  await changeRequest(
    manager,
    await reportProblem(world, tenant, lease, { title: 'fixed', urgency: 'emergency' }),
    { status: 'resolved' },
  );
  const listed = await world.store.list(managedRequests({ managerId: manager.uid }));
  expect(listed.map(({ title }) => title)).toEqual(['emergency', 'normal', 'low', 'fixed']);
});
