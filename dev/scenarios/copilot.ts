import { randomUUID } from 'node:crypto';
import { reviewLease } from '@/domain/copilot/operations';
import { reviews } from '@/domain/copilot/records';
import type { InputOf } from '@/domain/data/operation';
import type { Actor, World } from '../world/world';

type Request = InputOf<typeof reviewLease>;

/** Reviews pasted text, or any other source, without AI unless asked. */
export async function review(
  world: World,
  manager: Actor,
  source: string | Request['source'],
  details: Partial<Request> = {},
) {
  const { reviewId } = await manager.call(reviewLease, {
    requestId: randomUUID(),
    source: typeof source === 'string' ? { text: source, fileName: '', pagesWithoutText: [] } : source,
    anyway: false,
    useAi: false,
    ...details,
  });
  return world.store.require(reviews, reviewId);
}
