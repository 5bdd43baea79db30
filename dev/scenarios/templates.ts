import { randomUUID } from 'node:crypto';
import { templates } from '@/domain/templates/records';
import { templateFrom } from '@/domain/templates/templateFrom';
import type { World } from '../world/world';
import { latestOf } from './leases';

/** Writes the record that the owner's device would. */
export async function saveTemplate(world: World, leaseId: string, name: string) {
  const { lease, version, drafting } = await latestOf(world, leaseId);
  const template = {
    id: randomUUID(),
    ownerId: lease.managerId,
    name,
    createdAt: world.clock.now(),
    ...templateFrom({ body: version.body, drafting }),
  };
  await world.store.transact((tx) => Promise.resolve(tx.create(templates, template)));
  return template;
}
