import { loadDefaults } from '../stack/loadDefaults';
import { newManager } from '../scenarios/account';
import type { Actor, World } from '../world/world';
import { LOGINS } from './logins';

/** One numbered file of this folder. Each builds on those before it, through the product's own operations. */
export type SampleStep = (world: World, manager: Actor) => Promise<void>;

/** Does nothing if the sample manager already has an account. */
export async function addSampleData(world: World) {
  const { users } = await world.auth.getUsers([{ email: LOGINS.manager.email }]);
  if (users.length > 0) return;
  const manager = await newManager(world, LOGINS.manager);
  await newManager(world, LOGINS.newcomer);
  for (const step of await loadDefaults<SampleStep>('dev/sample', /^\d/)) {
    await step(world, manager);
    world.clock.reset();
  }
  await world.runJob();
}
