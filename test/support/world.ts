import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { stackFor } from '@/dev/stack/stack';
import { openPrivateWorld } from '@/dev/world/privateWorld';
import type { World } from '@/dev/world/world';

/** A world for this test file. Its clock and mail server are put back after each test. */
export function useWorld() {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await openPrivateWorld(stackFor('test'))));
  afterEach(async () => {
    world.clock.reset();
    await world.mailbox.setServer('up');
  });
  afterAll(() => world.close());
  return world;
}

export const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ code });
