import type { CalendarDate } from '../values/dates';
import type { Allocation } from './allocation';
import { adjustmentsOf, standingAmounts } from './cancellations';
import type { AdjustmentEntry, Entry } from './entries';

export type EntryStatus =
  | 'Due'
  | 'Part paid'
  | 'Overdue'
  | 'Paid'
  | 'Settled'
  | 'Processing'
  | 'Failed'
  | 'Returned'
  | 'Refunded'
  | 'Reversed'
  | 'Waived'
  | 'Withdrawn'
  | 'Credited';

const UNDONE_BY: Partial<Record<AdjustmentEntry['type'], EntryStatus>> = {
  reversal: 'Reversed',
  waiver: 'Waived',
  withdrawal: 'Withdrawn',
  reduction: 'Credited',
};

/** What has become of an entry, in a word. Null when there is nothing to say. */
export function entryStatuses(entries: Entry[], { debts }: Allocation, today: CalendarDate) {
  const standing = standingAmounts(entries);
  const undoing = (entry: Entry) =>
    adjustmentsOf(entry, entries)
      .flatMap((adjustment) => (standing(adjustment) > 0 && UNDONE_BY[adjustment.type]) || [])
      .at(-1);

  return (entry: Entry): EntryStatus | null => {
    if (standing(entry) === 0) return undoing(entry) ?? 'Failed';
    if (entry.kind === 'adjustment') return null;
    if (entry.kind === 'payment') {
      const failed = entry.receiptNumber ? 'Returned' : 'Failed';
      return ({ pending: 'Processing', succeeded: null, refunded: 'Refunded', failed } as const)[
        entry.status
      ];
    }
    const debt = debts.find((each) => each.entry.id === entry.id);
    if (!debt) return null;
    if (debt.unpaid > 0 && debt.dueDate < today) return 'Overdue';
    if (debt.unpaid > 0) return debt.unpaid < debt.amount ? 'Part paid' : 'Due';
    const sources = debt.shares.filter((share) => share.amount > 0).map((share) => share.funds.entry);
    if (sources.some((source) => source.kind === 'payment' && source.status === 'pending'))
      return 'Processing';
    return sources.every((source) => source.kind === 'payment') ? 'Paid' : 'Settled';
  };
}
