import { randomUUID } from 'node:crypto';
import { setUpManager } from '@/domain/account/operations';
import type { World } from '../world/world';

/** An address that no other scenario uses. */
export const uniqueEmail = (name: string) => `${name}.${randomUUID().slice(0, 6)}@example.test`;

export async function newManager(
  world: World,
  { name = 'Morgan Hale', email = uniqueEmail('morgan'), country = 'US' } = {},
) {
  const manager = await world.signIn(email);
  await manager.call(setUpManager, { name, country });
  return manager;
}
