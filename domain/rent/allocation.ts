import { later, type CalendarDate } from '../values/dates';
import type { Minor } from '../values/money';
import { standingAmounts } from './cancellations';
import type { AdjustmentEntry, ChargeEntry, Entry, PaymentEntry } from './entries';

/** Something owed: a charge, or credit that was paid out. */
export interface Debt {
  entry: ChargeEntry | AdjustmentEntry;
  type: ChargeEntry['type'];
  /** No rent is due before it is posted, which is how grace comes to run from a late signing. */
  dueDate: CalendarDate;
  amount: Minor;
  unpaid: Minor;
  shares: Share[];
}

/** Something that settles debts: a payment, a credit, a write-off, the deposit once it is applied. */
export interface Funds {
  entry: PaymentEntry | AdjustmentEntry;
  amount: Minor;
  unspent: Minor;
  shares: Share[];
}

/** The part of some funds that went to one debt. `refunded` is what has since been given back. */
interface Share {
  debt: Debt;
  funds: Funds;
  amount: Minor;
  refunded: Minor;
}

export interface Allocation {
  debts: Debt[];
  funds: Funds[];
  refunds: { entry: AdjustmentEntry; type: Debt['type']; amount: Minor }[];
}

const PAID_IN_ORDER: Debt['type'][] = ['rent', 'deposit', 'other', 'late_fee'];
export const LOWERS_BALANCE: AdjustmentEntry['type'][] = [
  'credit',
  'write_off',
  'debt_moved',
  'deposit_applied',
];
export const RAISES_BALANCE: AdjustmentEntry['type'][] = ['return', 'refund', 'credit_moved'];

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** By day; within a day charges come first, and the rest stay in the order they were made. */
export const inLedgerOrder = (entries: readonly Entry[]) =>
  [...entries].sort(
    (a, b) => compare(a.date, b.date) || Number(b.kind === 'charge') - Number(a.kind === 'charge'),
  );

const byPriority = (a: Debt, b: Debt) =>
  PAID_IN_ORDER.indexOf(a.type) - PAID_IN_ORDER.indexOf(b.type) || compare(a.dueDate, b.dueDate);

const namedBy = ({ entry }: Funds) => (entry.kind === 'payment' ? entry.chargeId : entry.targetId);

// A deposit is money in hand, so neither a credit nor the deposit itself can supply it.
const canSettle = ({ entry }: Funds, debt: Debt) =>
  debt.type !== 'deposit' || entry.kind === 'payment' || !['credit', 'deposit_applied'].includes(entry.type);

function spend(funds: Funds, debt: Debt) {
  const amount = Math.min(funds.unspent, debt.unpaid);
  if (amount <= 0 || !canSettle(funds, debt)) return;
  const share = { debt, funds, amount, refunded: 0 };
  funds.unspent -= amount;
  debt.unpaid -= amount;
  funds.shares.push(share);
  debt.shares.push(share);
}

function spendAll({ debts, funds }: Allocation, unposted: Set<string | null>) {
  const available = funds.filter((each) => each.unspent > 0 && !unposted.has(namedBy(each)));
  if (available.length === 0) return;
  const open = debts.filter((debt) => debt.unpaid > 0).sort(byPriority);
  for (const each of available) {
    const named = open.find((debt) => debt.entry.id === namedBy(each));
    if (named) spend(each, named);
  }
  for (const each of available) for (const debt of open) spend(each, debt);
}

/** Takes money back out of a payment: its unspent part first, then what it paid last. Gives the shortfall. */
function takeBack(allocation: Allocation, entry: AdjustmentEntry, amount: Minor): Minor {
  const isRefund = entry.type === 'refund';
  let wanted = amount;
  const take = (available: Minor, type: Debt['type']) => {
    const taken = Math.min(available, wanted);
    wanted -= taken;
    if (isRefund && taken > 0) allocation.refunds.push({ entry, type, amount: taken });
    return taken;
  };

  const funds = allocation.funds.find((each) => each.entry.id === entry.targetId);
  if (funds) {
    funds.unspent -= take(funds.unspent, 'rent');
    for (const share of [...funds.shares].reverse()) {
      const taken = take(share.amount, share.debt.type);
      share.amount -= taken;
      share.debt.unpaid += taken;
      if (isRefund) share.refunded += taken;
    }
    // Returned money never arrived, whereas refunded money arrived and left again.
    if (!isRefund) funds.amount -= amount - wanted;
  }
  if (wanted > 0) allocation.refunds.push({ entry, type: 'rent', amount: wanted });
  return wanted;
}

/** Replays a ledger day by day to find which money settled which debt. */
export function allocate(entries: readonly Entry[]): Allocation {
  const standing = standingAmounts(entries);
  const events = inLedgerOrder(entries).filter((entry) => standing(entry) > 0);
  const unposted = new Set(events.filter((entry) => entry.kind === 'charge').map((entry) => entry.id));
  const allocation: Allocation = { debts: [], funds: [], refunds: [] };
  const owe = (entry: Debt['entry'], type: Debt['type'], dueDate: CalendarDate, amount: Minor) =>
    allocation.debts.push({ entry, type, dueDate, amount, unpaid: amount, shares: [] });

  events.forEach((entry, index) => {
    const amount = standing(entry);
    if (entry.kind === 'charge') {
      unposted.delete(entry.id);
      owe(entry, entry.type, entry.period ? later(entry.dueDate, entry.date) : entry.dueDate, amount);
      const next = events[index + 1];
      if (next?.kind === 'charge' && next.date === entry.date) return;
    } else if (entry.kind === 'payment' || LOWERS_BALANCE.includes(entry.type)) {
      allocation.funds.push({ entry, amount, unspent: amount, shares: [] });
    } else if (RAISES_BALANCE.includes(entry.type)) {
      const shortfall = takeBack(allocation, entry, amount);
      if (shortfall > 0) owe(entry, 'rent', entry.date, shortfall);
    }
    spendAll(allocation, unposted);
  });
  return allocation;
}
