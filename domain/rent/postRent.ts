import { later, type CalendarDate } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { append, entryId, ratesOf, type Book } from './book';
import { standingAmounts } from './cancellations';
import { newAdjustment, newCharge, type ChargeEntry, type Entry } from './entries';
import { lastDayOf } from './lastDay';
import { formatsOf } from './leaseFormats';
import { periodsOf, type Period } from './periods';
import { priceOf, rentOn, type Rates } from './schedule';

/** The rent and each extra for one period, as they would be posted. */
export function chargesFor({ lease, arrangement }: Book, rent: Rates, period: Period): ChargeEntry[] {
  const extras = lease.extras.map(({ label, amount }, index) => ({
    key: `extra${index + 1}`,
    type: 'other' as const,
    label,
    rates: { rentAmount: amount, rentSteps: [] },
  }));
  const { from, to, dueDate, wholeDays } = period;
  return [{ key: 'rent', type: 'rent' as const, label: 'Rent', rates: rent }, ...extras].map(
    ({ key, rates, ...line }) => {
      const { amount, prorated, days } = priceOf(rates, period);
      const changes = rentOn(rates, from) !== rentOn(rates, to);
      const working = changes ? 'Each day at the rent then in force' : `${days} of ${wholeDays} days`;
      return newCharge({
        ...line,
        id: entryId(lease, `${key}_${from}`),
        amount,
        prorated,
        dueDate,
        date:
          from === lease.startDate ? arrangement.postedThrough : later(dueDate, arrangement.postedThrough),
        period: { from, to },
        working: prorated ? working : '',
      });
    },
  );
}

function chargesWhile(
  book: Book,
  rates: Rates,
  lastDay: CalendarDate | null,
  wanted: (period: Period) => boolean,
) {
  const charges = new Map<string, ChargeEntry>();
  for (const period of periodsOf(book.lease, lastDay)) {
    if (!wanted(period)) break;
    for (const charge of chargesFor(book, rates, period)) charges.set(charge.id, charge);
  }
  return charges;
}

/** Entries that bring what was billed for a period to `due`, after a move-out, renewal or rent change. */
function corrections(book: Book, byId: Map<string, Entry>, billed: ChargeEntry, due: Minor): Entry[] {
  const made: Entry[] = [];
  const nextId = () => `${billed.id}_${made.length + 1}`;
  for (let entry = byId.get(nextId()); entry; entry = byId.get(nextId())) made.push(entry);
  let excess = sumOf([billed, ...made], (entry) => (entry.kind === 'charge' ? 1 : -1) * entry.amount) - due;
  if (excess === 0) return [];

  const { type, label } = billed;
  const what = `${label} due ${formatsOf(book.lease).date(billed.dueDate)}`;
  const date = book.today;
  if (excess < 0) {
    const working = `${what}, recalculated after a change of rent or last day`;
    const dueDate = later(billed.dueDate, date);
    return [
      newCharge({
        id: nextId(),
        type,
        label: `${label} difference`,
        amount: -excess,
        date,
        dueDate,
        working,
      }),
    ];
  }

  const { lastDay } = book.arrangement;
  const cutShort = lastDay && billed.period && lastDay < billed.period.to;
  const reason = `${cutShort ? 'Unused days' : 'Lower rent'}: ${what}`;
  if (!byId.has(billed.id))
    return [newAdjustment({ id: nextId(), type: 'credit', amount: excess, date, reason })];

  const standing = standingAmounts(book.entries);
  for (const charge of [billed, ...made].filter((entry) => entry.kind === 'charge').reverse()) {
    const amount = Math.min(excess, standing(charge));
    if (amount === 0) continue;
    made.push(newAdjustment({ id: nextId(), type: 'reduction', targetId: charge.id, amount, date, reason }));
    excess -= amount;
  }
  return made;
}

/** Posts the rent and extras that have fallen due, and corrects those whose price has since changed. */
export function postRent(book: Book): Book {
  const { lease, arrangement, today } = book;
  const beforeBilling = (period: Period) => period.dueDate < arrangement.billFrom;
  const billed = chargesWhile(book, lease, lastDayOf({ ...lease, billing: null }), beforeBilling);
  for (const entry of book.entries) if (entry.kind === 'charge' && entry.period) billed.set(entry.id, entry);

  const begun = (period: Period) => period.from <= later(today, lease.startDate) || beforeBilling(period);
  const scheduled = chargesWhile(book, ratesOf(lease, arrangement), arrangement.lastDay, begun);
  const byId = new Map(book.entries.map((entry) => [entry.id, entry]));
  return append(book, [
    ...[...billed.values()].flatMap((charge) =>
      corrections(book, byId, charge, scheduled.get(charge.id)?.amount ?? 0),
    ),
    ...[...scheduled.values()].filter((charge) => charge.date <= today && !billed.has(charge.id)),
  ]);
}
