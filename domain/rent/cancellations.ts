import type { Minor } from '../values/money';
import { CANCELLATIONS, type AdjustmentEntry, type Entry } from './entries';

type Cancellation = AdjustmentEntry & { type: (typeof CANCELLATIONS)[number]; targetId: string };

export const isCancellation = (entry: Entry): entry is Cancellation =>
  entry.kind === 'adjustment' && CANCELLATIONS.some((type) => type === entry.type);

/** A payment that failed with nothing to take it back never arrived: a declined card. */
export const wasDeclined = (entry: Entry, entries: readonly Entry[]) =>
  entry.kind === 'payment' && entry.status === 'failed' && adjustmentsOf(entry, entries).length === 0;

export const adjustmentsOf = (target: Pick<Entry, 'id'>, entries: readonly Entry[]) =>
  entries.filter(
    (entry): entry is AdjustmentEntry => entry.kind === 'adjustment' && entry.targetId === target.id,
  );

/** How much of each entry still stands. A cancellation follows what it cancels, and can be cancelled too. */
export function standingAmounts(entries: readonly Entry[]): (entry: Entry) => Minor {
  const cancelled = new Map<string, Minor>();
  const standing = (entry: Entry) => entry.amount - (cancelled.get(entry.id) ?? 0);
  for (const entry of entries.filter(isCancellation).reverse()) {
    cancelled.set(entry.targetId, (cancelled.get(entry.targetId) ?? 0) + standing(entry));
  }
  return (entry) => (wasDeclined(entry, entries) ? 0 : standing(entry));
}
