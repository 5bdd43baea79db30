import fc from 'fast-check';
import { expect, test } from 'vitest';
import { act, anyHistory, anyLease, begin } from '@/test/support/histories';
import type { Tenancy } from '@/test/support/tenancy';
import { addDays, monthOf } from '../values/dates';
import { closeBook } from './closing';
import type { Entry } from './entries';
import { INCOME_FIELDS } from './records';
import { statementOf } from './statement';

/** What each entry does to the tenant's balance, and to the money in the landlord's hands. */
const POSTINGS: Record<string, [owed: number, inHand: number]> = {
  credit: [-1, 0],
  write_off: [-1, 0],
  refund: [1, -1],
  deposit_brought: [0, 1],
  deposit_applied: [-1, 0],
  deposit_returned: [0, -1],
};

/** Plain double entry over the stored documents, which knows nothing of allocation. */
function model(documents: Map<string, Entry>) {
  const entries = [...documents.values()];
  const posting = (entry: Entry): number[] => {
    if (entry.kind === 'charge') return [1, 0];
    if (entry.kind === 'adjustment') {
      return POSTINGS[entry.type] ?? posting(documents.get(entry.targetId!)!).map((sign) => -sign);
    }
    const arrived =
      entry.status !== 'failed' || entries.some((each) => 'targetId' in each && each.targetId === entry.id);
    return arrived ? [-1, entry.status === 'pending' ? 0 : 1] : [0, 0];
  };
  const total = (side: number) =>
    entries.reduce((sum, entry) => sum + posting(entry)[side]! * entry.amount, 0);
  return { owed: total(0), inHand: total(1) };
}

const byId = <Row extends { id: string }>(rows: Iterable<Row>) =>
  new Map([...rows].map((row) => [row.id, row]));

/** Returns the nonzero sums of `rows`, keyed by month and income field. */
function sumByMonth(rows) {
  const sums = {};
  for (const row of rows) {
    for (const field of INCOME_FIELDS) {
      const key = `${monthOf(row.date)} ${field}`;
      sums[key] = (sums[key] ?? 0) + row[field];
    }
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

function expectStoredEqualsReplay(tenancy: Tenancy) {
  const { billing, ledger } = tenancy;
  const { owed, inHand } = model(tenancy.documents);
  expect(billing.balance).toBe(owed);
  expect(statementOf(ledger.entries).at(-1)?.balance ?? 0).toBe(owed);
  expect(billing.depositHeld).toBe(Math.max(0, inHand - tenancy.income()));
  if (!ledger.settlement) expect(tenancy.income() + billing.depositHeld).toBe(inHand);
  expect(billing.overdue).toBeLessThanOrEqual(Math.max(0, owed));

  const replay = closeBook({ ...tenancy.book, stored: [] });
  expect(byId(replay.entries)).toEqual(tenancy.documents);
  expect(byId(replay.totals)).toEqual(tenancy.totals);
  expect(sumByMonth(tenancy.monthlyDeltas)).toEqual(sumByMonth(replay.totals));
  expect(figures(replay)).toEqual(figures(tenancy));
}

function figures({ lease }: Pick<Tenancy, 'lease'>) {
  const { postedThrough, remindedThrough, attendAt, ...billing } = lease.billing;
  return { status: lease.status, ...billing };
}

test('after every step of any history, what is stored equals a replay of the entries', () => {
  fc.assert(
    fc.property(anyLease, anyHistory, (lease, history) => {
      const tenancy = begin(lease);
      history.forEach((step, index) => {
        if (step.name === 'wait') tenancy.on(addDays(tenancy.today, step.days));
        else act(tenancy, step, `step${index}`);
        expectStoredEqualsReplay(tenancy);
      });
    }),
    { numRuns: 60 },
  );
});

test('running the job every day ends the same as catching up once', () => {
  fc.assert(
    fc.property(anyLease, anyHistory, (lease, history) => {
      const [daily, once] = [begin(lease), begin(lease)];
      history.forEach((step, index) => {
        if (step.name === 'wait') once.today = daily.dailyTo(addDays(daily.today, step.days)).today;
        else for (const tenancy of [daily, once]) act(tenancy, step, `step${index}`);
      });
      once.on(daily.today);
      expect(once.documents).toEqual(daily.documents);
      expect(once.totals).toEqual(daily.totals);
      expect(figures(once)).toEqual(figures(daily));
    }),
    { numRuns: 60 },
  );
});
