import { AppError } from '../errors/AppError';
import { adjustmentTo, append, entryId, rearrange, type Book } from '../rent/book';
import { newAdjustment, newCharge } from '../rent/entries';
import { titleOf } from '../rent/entryWords';
import { formatsOf } from '../rent/leaseFormats';
import { refuse } from '../rent/refusals';
import { standingOf } from '../rent/standing';
import { amountProblem, sumOf } from '../values/money';
import type { Settlement } from './records';

export type Deductions = Pick<Settlement, 'deductions' | 'interest'>;

const totalOf = (lines: Settlement['deductions']) => sumOf(lines, (line) => line.amount);

/** Why the deposit cannot be settled now, or null. */
export function settlementObstacle({
  lease,
  arrangement: { lastDay },
  today,
  entries,
}: Book): AppError | null {
  if (lease.renewedByLeaseId) return new AppError('lease_renewed');
  if (!lastDay || (lastDay > today && lastDay >= lease.startDate)) return new AppError('tenancy_not_over');
  return standingOf(entries).processing > 0 ? new AppError('debit_processing') : null;
}

/** A deposit that was never paid is not collected just to be handed back. */
function withoutUnpaidDeposit(book: Book): Book {
  const reason = 'The tenancy ended before it was paid';
  const waivers = standingOf(book.entries)
    .debts.filter((debt) => debt.type === 'deposit')
    .map((debt) => adjustmentTo(book, debt.entry, { type: 'waiver', amount: debt.unpaid, reason }));
  return append(book, waivers);
}

/** The deposit's account if it were settled today. */
export function draftSettlement(book: Book, { deductions, interest }: Deductions): Settlement {
  const { balance, depositHeld: held, open } = standingOf(withoutUnpaidDeposit(book).entries);
  const formats = formatsOf(book.lease);
  const left = held + interest - balance - totalOf(deductions);
  return {
    date: book.today,
    held,
    interest,
    credit: Math.max(0, -balance),
    unpaid: open.map((debt) => ({ label: titleOf(debt.entry, formats), amount: debt.unpaid })),
    deductions,
    returned: Math.max(0, left),
    stillOwed: Math.max(0, -left),
  };
}

/** The lines of a settlement, with what counts against the tenant negative. */
export const settlementLines = ({ held, interest, credit, unpaid, deductions }: Settlement) => [
  { label: 'Deposit held', amount: held },
  ...[
    { label: 'Interest on the deposit', amount: interest },
    { label: 'Credit on the account', amount: credit },
  ].filter((line) => line.amount > 0),
  ...unpaid.map(({ label, amount }) => ({ label: `Unpaid: ${label}`, amount: -amount })),
  ...deductions.map(({ label, amount }) => ({ label, amount: -amount })),
];

export const outcomeOf = ({ returned, stillOwed }: Settlement) =>
  stillOwed > 0 ? { label: 'Still owed', amount: stillOwed } : { label: 'To be returned', amount: returned };

/** Charges the deductions, pays what is owed out of the deposit, and returns the rest with any credit. */
export function settle(book: Book, given: Deductions): Book {
  if (book.settlement) return book;
  const obstacle = settlementObstacle(book);
  if (obstacle) throw obstacle;
  const { lease, today: date } = book;
  for (const amount of [...given.deductions.map((line) => line.amount), given.interest].filter(Boolean)) {
    refuse(amountProblem(amount, lease.currency));
  }

  const settlement = draftSettlement(book, given);
  const { held, interest, returned } = settlement;
  const fromDeposit = Math.min(held, returned);
  const entry = (what: string, reason = 'Deposit settlement') => ({
    id: entryId(lease, `settled_${what}`),
    date,
    reason,
  });
  const settled = append(withoutUnpaidDeposit(book), [
    ...settlement.deductions.map((line, index) =>
      newCharge({
        id: entry(`${index}`).id,
        type: 'other',
        ...line,
        date,
        working: 'Deducted from the deposit',
      }),
    ),
    newAdjustment({ ...entry('interest', 'Interest on the deposit'), type: 'credit', amount: interest }),
    newAdjustment({ ...entry('applied'), type: 'deposit_applied', amount: held - fromDeposit }),
    newAdjustment({ ...entry('returned'), type: 'deposit_returned', amount: fromDeposit }),
    newAdjustment({
      ...entry('refund', 'Credit returned with the deposit'),
      type: 'refund',
      amount: returned - fromDeposit,
    }),
  ]);
  return rearrange({ ...settled, settlement }, { depositSettledOn: date });
}
