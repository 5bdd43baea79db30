import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { addPortfolio } from '@/dev/scenarios/portfolio';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease, payByHand } from '@/dev/scenarios/rent';
import { addExpenses } from '@/dev/scenarios/reports';
import { correctEntry } from '@/domain/rent/operations';
import { billedLeases, monthlyIncomeReceived } from '@/domain/rent/queries';
import { EXPENSE_CATEGORIES } from '@/domain/reports/categories';
import { runReport } from '@/domain/reports/operations';
import { addDays, monthOf } from '@/domain/values/dates';
import { useWorld } from '../support/world';

const world = useWorld();
const START_DATE = '2027-01-01';
const NOW = '2027-04-20T18:00:00.000Z';

// Dates are generated in any order and all precede `NOW`, so every payment is backdated.
const dateArbitrary = fc.integer({ min: 0, max: 108 }).map((dayCount) => addDays(START_DATE, dayCount));
const amountArbitrary = fc.integer({ min: 1, max: 2500_00 });
const historyArbitrary = fc.record({
  payments: fc.array(
    fc.record({
      date: dateArbitrary,
      amount: amountArbitrary,
      correction: fc.constantFrom(null, null, 'reverse' as const, 'bounce' as const),
    }),
    { minLength: 3, maxLength: 6 },
  ),
  expenses: fc.array(
    fc.record({
      date: dateArbitrary,
      amount: amountArbitrary,
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
    }),
    { maxLength: 8 },
  ),
  range: fc.record({
    from: fc.integer({ min: 0, max: 45 }).map((dayCount) => addDays(START_DATE, dayCount)),
    to: fc.integer({ min: 60, max: 119 }).map((dayCount) => addDays(START_DATE, dayCount)),
  }),
});
type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function recordHistory({ payments, expenses }: History) {
  world.clock.set(`${START_DATE}T18:00:00.000Z`);
  const manager = await newManager(world);
  const { property, unit } = await addProperty(world, manager);
  const terms = { startDate: START_DATE, rentAmount: 1000_29, deposit: 800_00, lateFeeValue: 50_00 };
  const lease = await activeLease(world, manager, { unitId: unit.id, terms });
  world.clock.set(NOW);
  for (const { correction, ...payment } of payments) {
    const entryId = await payByHand(world, manager, lease, payment);
    if (correction)
      await manager.call(correctEntry, { leaseId: lease.id, entryId, correction, reason: 'Test' });
  }
  await addExpenses(world, property, expenses);
  return manager;
}

/** Sums the generated entries directly, without the ledger's allocation or its stored totals. */
function replayHistory({ payments, expenses, range }: History, datePrefix = '') {
  const sumAmounts = (entries: { date: string; amount: number }[]) =>
    entries
      .filter(({ date }) => date >= range.from && date <= range.to && date.startsWith(datePrefix))
      .reduce((total, { amount }) => total + amount, 0);
  const incomeTotal = sumAmounts(payments.filter(({ correction }) => correction === null));
  const expenseTotal = sumAmounts(expenses);
  return [incomeTotal, expenseTotal, incomeTotal - expenseTotal];
}

test('report totals equal a replay of backdated, reversed and bounced entries @reports', async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const manager = await recordHistory(history);
      const filter = { range: history.range, currency: 'USD', propertyId: null, lessorId: null };
      const [monthlyTable] = (await manager.call(runReport, { ...filter, kind: 'income' })).tables;
      const statement = await manager.call(runReport, { ...filter, kind: 'operating' });

      const expectedTotals = replayHistory(history);
      expect(monthlyTable?.total).toEqual(['Total', ...expectedTotals]);
      expect(statement.figures.at(-1)).toMatchObject({ title: 'Net cash flow', value: expectedTotals[2] });
      for (const [date, ...amounts] of monthlyTable?.rows ?? []) {
        expect(amounts).toEqual(replayHistory(history, monthOf(String(date))));
      }
    }),
    { numRuns: 6 },
  );
}, 120_000);

test('simultaneous payments on leases that share a shard are all counted @reports', async () => {
  world.clock.set(NOW);
  const manager = await newManager(world);
  // There are 16 shards, so at least two of these leases share one.
  const leaseCount = 17;
  await addPortfolio(world, manager, leaseCount);
  const sumIncome = async () =>
    (await world.store.totals(monthlyIncomeReceived({ managerId: manager.uid, currency: 'USD' }))).income;
  const incomeBefore = await sumIncome();

  const leases = await world.store.list(billedLeases({ managerId: manager.uid }));
  await Promise.all(leases.map((lease) => payByHand(world, manager, lease, { amount: 10_00 })));

  expect(await sumIncome()).toBe(incomeBefore + leaseCount * 10_00);
});
