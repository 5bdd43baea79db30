import type { CalendarDate } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { allocate, type Allocation, type Debt, type Funds } from './allocation';
import type { AdjustmentEntry, Entry } from './entries';
import type { Income } from './records';

/** What a ledger's entries come to. */
export interface Standing extends Allocation {
  balance: Minor;
  /** The debts that make up a positive balance. */
  open: Debt[];
  processing: Minor;
  depositHeld: Minor;
}

const HELD_CHANGE: Partial<Record<AdjustmentEntry['type'], number>> = {
  deposit_brought: 1,
  deposit_applied: -1,
  deposit_returned: -1,
  deposit_moved: -1,
};

export const NO_INCOME: Readonly<Income> = { income: 0, rentIncome: 0, feeIncome: 0, otherIncome: 0 };

const INCOME_FIELD = { rent: 'rentIncome', late_fee: 'feeIncome', other: 'otherIncome' } as const;

const isPending = ({ entry }: Funds) => entry.kind === 'payment' && entry.status === 'pending';

const isCash = (funds: Funds) =>
  funds.entry.kind === 'payment' ? !isPending(funds) : funds.entry.type === 'deposit_applied';

/** Credit is left beside a debt only when that debt is a deposit, which then asks for so much less. */
function openDebts(debts: Debt[], credit: Minor): Debt[] {
  let spare = credit;
  return debts.flatMap((debt) => {
    const covered = Math.min(spare, debt.unpaid);
    spare -= covered;
    return debt.unpaid > covered ? [{ ...debt, unpaid: debt.unpaid - covered }] : [];
  });
}

export function standingOf(entries: readonly Entry[]): Standing {
  const allocation = allocate(entries);
  const { debts, funds } = allocation;
  const credit = sumOf(funds, (each) => each.unspent);
  const depositShares = debts.filter((debt) => debt.type === 'deposit').flatMap((debt) => debt.shares);
  const held =
    sumOf(depositShares, (share) => (isCash(share.funds) ? share.amount : 0)) +
    sumOf(entries, (entry) =>
      entry.kind === 'adjustment' ? (HELD_CHANGE[entry.type] ?? 0) * entry.amount : 0,
    );
  return {
    ...allocation,
    balance: sumOf(debts, (debt) => debt.unpaid) - credit,
    open: openDebts(debts, credit),
    processing: sumOf(funds.filter(isPending), (each) => each.amount),
    // A deposit whose check bounces after it was handed on is owed again; less than nothing is never held.
    depositHeld: Math.max(0, held),
  };
}

/** Cash-basis income by the day it was received or refunded. Money not yet spent counts as rent in advance. */
export function incomeByDay({ funds, refunds }: Allocation): Map<CalendarDate, Income> {
  const days = new Map<CalendarDate, Income>();
  const add = (date: CalendarDate, type: Debt['type'], amount: Minor) => {
    if (type === 'deposit') return;
    const day = days.get(date) ?? { ...NO_INCOME };
    day.income += amount;
    day[INCOME_FIELD[type]] += amount;
    days.set(date, day);
  };
  for (const { entry, amount, shares } of funds.filter(isCash)) {
    const spent = shares.map((share) => ({ type: share.debt.type, amount: share.amount + share.refunded }));
    for (const part of spent) add(entry.date, part.type, part.amount);
    add(entry.date, 'rent', amount - sumOf(spent, (part) => part.amount));
  }
  for (const { entry, type, amount } of refunds) add(entry.date, type, -amount);
  return new Map([...days].filter(([, day]) => Object.values(day).some(Boolean)));
}
