import { FieldValue } from 'firebase-admin/firestore';
import { attemptCounts } from '@/domain/data/records';
import { AppError } from '@/domain/errors/AppError';
import { addMs, HOUR_MS } from '@/domain/values/dates';
import { derivedId } from './hashes';
import type { Context } from './job';

/** Counts one attempt at `subject` in this clock hour, and refuses it when that makes too many. */
export async function limitRate({ store, now }: Context, subject: string[], perHour: number) {
  const id = derivedId(...subject, now.slice(0, 13));
  // An increment takes no lock, so simultaneous attempts are all counted and none waits for another.
  await store.db
    .doc(`${attemptCounts.name}/${id}`)
    .set({ id, count: FieldValue.increment(1), expiresAt: addMs(now, HOUR_MS) }, { merge: true });
  const { count } = await store.require(attemptCounts, id);
  if (count > perHour) throw new AppError('rate_limited');
}
