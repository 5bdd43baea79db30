import type { Lease } from '../leases/records';
import { dayIn, lastDayIn, monthOf } from '../values/dates';
import type { AdjustmentEntry, Entry, PaymentEntry } from './entries';
import type { Formats } from './leaseFormats';

export const METHOD_WORDS: Record<PaymentEntry['method'], string> = {
  cash: 'Cash',
  check: 'Check',
  bank: 'Bank transfer',
  card: 'Card',
};

const ADJUSTMENT_WORDS: Record<AdjustmentEntry['type'], string> = {
  reversal: 'Reversal',
  waiver: 'Waiver',
  withdrawal: 'Late fee withdrawn',
  reduction: 'Credit',
  credit: 'Credit',
  write_off: 'Write-off',
  return: 'Payment returned',
  refund: 'Refund',
  debt_moved: 'Moved to the renewal',
  credit_moved: 'Credit moved to the renewal',
  deposit_brought: 'Deposit brought in',
  deposit_applied: 'Paid from the deposit',
  deposit_returned: 'Deposit returned',
  deposit_moved: 'Deposit moved to the renewal',
};

/** What an entry is called: "Rent, May 2027", "Parking, Apr 16 – Apr 30, 2027", "Check payment". */
export function titleOf(entry: Entry, { date }: Formats): string {
  if (entry.kind === 'adjustment') return ADJUSTMENT_WORDS[entry.type];
  if (entry.kind === 'payment')
    return entry.method === 'bank' ? METHOD_WORDS.bank : `${METHOD_WORDS[entry.method]} payment`;
  if (!entry.period) return entry.label;
  const { from, to } = entry.period;
  const wholeMonth = from === dayIn(monthOf(from), 1) && to === lastDayIn(monthOf(from));
  return `${entry.label}, ${wholeMonth ? date(from, 'monthAndYear') : `${date(from, 'dayAndMonth')} – ${date(to)}`}`;
}

/** Titles `entry` in a list that shows no dates. Null is the unallocated part of a payment. */
export function getDestinationTitle(entry: Entry | null, formats: Formats) {
  if (!entry) return 'Credit toward the next charge';
  const title = titleOf(entry, formats);
  const isLateFee = entry.kind === 'charge' && entry.type === 'late_fee';
  return isLateFee ? `${title}, ${formats.date(entry.dueDate, 'dayAndMonth')}` : title;
}

const RENT_PERIODS = {
  monthly: 'a month',
  weekly: 'a week',
  quarterly: 'a quarter',
  yearly: 'a year',
  once: 'for the term',
};

export const rentWords = (amount: string, { frequency }: Pick<Lease, 'frequency'>) =>
  `${amount} ${RENT_PERIODS[frequency]}`;
