import type { Minor } from '../values/money';
import { inLedgerOrder, LOWERS_BALANCE, RAISES_BALANCE, type Allocation } from './allocation';
import { findEntry } from './book';
import { isCancellation, wasDeclined } from './cancellations';
import type { Entry } from './entries';

export interface StatementLine {
  entry: Entry;
  /** What it added to the balance. Movements of the held deposit add nothing. */
  change: Minor;
  balance: Minor;
}

function directionOf(entry: Entry | undefined, entries: Entry[]): number {
  if (!entry || wasDeclined(entry, entries)) return 0;
  if (entry.kind !== 'adjustment') return entry.kind === 'charge' ? 1 : -1;
  const { type } = entry;
  if (isCancellation(entry)) return 0 - directionOf(findEntry({ entries }, entry.targetId), entries);
  return Number(RAISES_BALANCE.includes(type)) - Number(LOWERS_BALANCE.includes(type));
}

/** A ledger from its first entry to its last, with the running balance. */
export function statementOf(entries: Entry[]): StatementLine[] {
  let balance = 0;
  return inLedgerOrder(entries).map((entry) => {
    const change = directionOf(entry, entries) * entry.amount;
    balance += change;
    return { entry, change, balance };
  });
}

/** Where a payment went. A part with no entry is credit toward the next charge. */
export function destinationsOf({ funds }: Allocation, paymentId: string) {
  const payment = funds.find((each) => each.entry.id === paymentId);
  const parts = new Map<Entry | null, Minor>();
  for (const { debt, amount } of payment?.shares ?? [])
    parts.set(debt.entry, (parts.get(debt.entry) ?? 0) + amount);
  parts.set(null, payment?.unspent ?? 0);
  return [...parts].filter(([, amount]) => amount > 0).map(([entry, amount]) => ({ entry, amount }));
}
