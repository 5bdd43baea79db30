import { rentTerms } from '@/dev/scenarios/rentTerms';
import type { Lease } from '@/domain/leases/records';
import type { Book } from '@/domain/rent/book';
import { bookOn } from '@/domain/rent/catchUp';
import { closeBook, type BilledLease } from '@/domain/rent/closing';
import { applyCorrection, type Correction } from '@/domain/rent/corrections';
import type { ChargeEntry, Entry, PaymentEntry } from '@/domain/rent/entries';
import { logPayment } from '@/domain/rent/manualEntries';
import { openExistingLedger, openSignedLedger } from '@/domain/rent/opening';
import type { Opening } from '@/domain/rent/operations';
import type { Income, IncomeTotal, Ledger } from '@/domain/rent/records';
import { takeReminders, type Reminder } from '@/domain/rent/reminders';
import { addDays } from '@/domain/values/dates';
import { sumOf } from '@/domain/values/money';

type Given = Pick<Lease, 'startDate'> & Partial<Lease>;

const leaseWith = (given: Given) =>
  ({
    id: 'lease',
    assetType: 'apartment',
    jurisdiction: 'US-TX',
    timeZone: 'America/Chicago',
    renewsLeaseId: null,
    renewedByLeaseId: null,
    billing: null,
    ...rentTerms(given),
  }) as Lease;

/** One lease kept in memory as the server keeps it, so that a test can chain a landlord's actions. */
export class Tenancy {
  declare lease: BilledLease;
  declare ledger: Ledger;
  today: string;
  documents = new Map<string, Entry>();
  totals = new Map<string, IncomeTotal>();
  monthlyDeltas: (Income & { date: string })[] = [];
  reminders: Reminder[] = [];

  constructor(book: Book) {
    this.today = book.today;
    this.save(book);
  }

  get billing() {
    return this.lease.billing;
  }

  get book() {
    return bookOn(this.lease, this.ledger, this.today);
  }

  save(book: Book) {
    const { lease, ledger, entries, totals, emptiedTotalIds, monthlyDeltas } = closeBook(book);
    Object.assign(this, { lease, ledger });
    for (const entry of entries) this.documents.set(entry.id, entry);
    for (const total of totals) this.totals.set(total.id, total);
    for (const id of emptiedTotalIds) this.totals.delete(id);
    for (const [date, delta] of monthlyDeltas) this.monthlyDeltas.push({ date, ...delta });
    return this;
  }

  change(change: (book: Book) => Book) {
    return this.save(change(this.book));
  }

  /** Moves to midday on `date` and runs the job once, which looks at the lease only if it asked to be. */
  on(date: string) {
    this.today = date;
    const now = `${date}T18:00:00.000Z`;
    if (!this.billing.attendAt || this.billing.attendAt > now) return this;
    const { book, reminders } = takeReminders(this.book, now);
    this.reminders.push(...reminders);
    return this.save(book);
  }

  dailyTo(date: string) {
    while (this.today < date) this.on(addDays(this.today, 1));
    return this;
  }

  pay(amount: number, given: Partial<PaymentEntry> = {}) {
    const date = given.date ?? this.today;
    const id = `payment${this.book.entries.filter((entry) => entry.kind === 'payment').length + 1}`;
    const details = { chargeId: null, payerName: 'Ada', memo: '', photoKey: null };
    return this.change((book) =>
      logPayment(book, {
        id,
        amount,
        date,
        receivedAt: `${date}T18:00:00.000Z`,
        method: 'check',
        ...details,
        ...given,
      }),
    );
  }

  correct(entryId: string, correction: Correction) {
    return this.change((book) =>
      applyCorrection(book, { entryId, correction, reason: 'Because', chargeFee: true }),
    );
  }

  charges(type: ChargeEntry['type']) {
    return this.ledger.entries.filter(
      (entry): entry is ChargeEntry => entry.kind === 'charge' && entry.type === type,
    );
  }

  income(month = '') {
    return sumOf([...this.totals.values()], (total) => (total.date.startsWith(month) ? total.income : 0));
  }
}

export const signed = (given: Given, on = given.startDate, signing = {}) =>
  new Tenancy(
    openSignedLedger(leaseWith(given), on, { continuesByLaw: false, depositCarried: 0, ...signing }),
  );

export const broughtIn = (given: Given, on: string, opening: Pick<Opening, 'billFrom'> & Partial<Opening>) =>
  new Tenancy(openExistingLedger(leaseWith(given), on, { openingBalance: 0, depositHeld: 0, ...opening }));
