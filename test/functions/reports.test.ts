import { beforeAll, describe, expect, it } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease, payByHand } from '@/dev/scenarios/rent';
import { addExpenses } from '@/dev/scenarios/reports';
import type { Actor } from '@/dev/world/world';
import { addLessor } from '@/domain/properties/operations';
import { exportReport, listRentRoll, runReport, type ReportFilter } from '@/domain/reports/operations';
import type { ReportKind } from '@/domain/reports/report';
import { readPdf } from '../support/pdf';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const NOW = '2027-03-20T18:00:00.000Z';
const FILTER: ReportFilter = {
  range: { from: '2027-01-01', to: '2027-03-31' },
  currency: 'USD',
  propertyId: null,
  lessorId: null,
};

let manager: Actor;
let duplexId: string;
let lessorId: string;

// The duplex has one vacant unit, and one lease since January whose deposit and first rent are paid.
beforeAll(async () => {
  world.clock.set('2027-01-01T18:00:00.000Z');
  manager = await newManager(world);
  await makePro(world, manager);
  const units = ['A', 'B'].map((label) => ({ label, marketRent: 1000_00 }));
  const duplex = await addProperty(world, manager, { name: 'Château Duplex', units });
  duplexId = duplex.property.id;
  const lease = await activeLease(world, manager, {
    unitId: duplex.unit.id,
    terms: { startDate: '2027-01-01', rentAmount: 1000_00, deposit: 800_00, lateFeeValue: 0 },
  });
  world.clock.set(NOW);
  await payByHand(world, manager, lease, { amount: 1000_00, date: '2027-01-02', memo: '=1+1' });
  await addExpenses(world, duplex.property, [
    { date: '2027-01-31', amount: 120_50, note: 'Tap, "hot" side' },
    { date: '2027-02-01', amount: 300_00, category: 'mortgage_interest' },
  ]);

  ({ lessorId } = await manager.call(addLessor, {
    requestId: crypto.randomUUID(),
    name: 'Bluebonnet Holdings LLC',
    email: 'office@example.test',
    phone: '',
    noticeAddress: '2200 Barton Springs Road, Austin, TX 78746',
    country: 'US',
  }));
  const office = await addProperty(world, manager, { name: 'Foundry', lessorId });
  await addExpenses(world, office.property, [{ date: '2027-03-01', amount: 40_00 }]);
  const euroProperty = await addProperty(world, manager, { name: 'Quay', currency: 'EUR' });
  await addExpenses(world, euroProperty.property, [{ date: '2027-03-01', amount: 7_00 }]);
}, 60_000);

async function getFigures(kind: ReportKind, filter: Partial<ReportFilter> = {}) {
  const { figures } = await manager.call(runReport, { ...FILTER, ...filter, kind });
  return Object.fromEntries(figures.map(({ title, value }) => [title, value]));
}

async function exportCsv(kind: ReportKind, format: 'csv' | 'transactions') {
  world.clock.set(NOW);
  const { base64 } = await manager.call(exportReport, { ...FILTER, kind, format });
  return Buffer.from(base64, 'base64').toString();
}

describe('runReport', () => {
  it('subtracts mortgage interest after net operating income', async () => {
    expect(await getFigures('operating')).toEqual({
      Income: 1000_00,
      'Operating expenses': 160_50,
      'Net operating income': 839_50,
      'Net cash flow': 539_50,
    });
  });

  it('filters by property', async () => {
    expect(await getFigures('income', { propertyId: duplexId })).toMatchObject({ Expenses: 420_50 });
  });

  it('filters by owner', async () => {
    expect(await getFigures('income', { lessorId })).toMatchObject({ Income: 0, Expenses: 40_00 });
  });

  it('totals each currency separately', async () => {
    expect(await getFigures('income', { currency: 'EUR' })).toMatchObject({ Income: 0, Expenses: 7_00 });
  });

  it('summarizes vacancies, deposits and arrears', async () => {
    expect(await getFigures('rentRoll')).toEqual({
      'Monthly rent': 1000_00,
      Vacant: '2 of 3',
      'Deposits held': 800_00,
      Overdue: 2000_00,
    });
  });

  it('groups arrears by age', async () => {
    const { tables } = await manager.call(runReport, { ...FILTER, kind: 'rentRoll' });
    expect(tables[0]?.rows.map(([, amount]) => amount)).toEqual([1000_00, 1000_00, 0, 0]);
  });

  it('rejects another manager’s property', async () => {
    const otherManager = await newManager(world);
    const input = { ...FILTER, kind: 'income', propertyId: duplexId } as const;
    await expectRefusal(otherManager.call(runReport, input), 'not_found');
  });

  it('rejects a range that ends before it starts', async () => {
    await expectRefusal(getFigures('income', { range: { from: '2027-02-01', to: '2027-01-31' } }), 'invalid');
  });
});

describe('listRentRoll', () => {
  it('does not count days before the property was added as vacant', async () => {
    world.clock.set(NOW);
    const { table } = await manager.call(listRentRoll, { ...FILTER, lessorId, afterPropertyId: null });
    expect(table.rows[0]?.at(-1)).toBe(1);
  });

  it('counts the days that each unit was vacant up to today', async () => {
    world.clock.set(NOW);
    const { table } = await manager.call(listRentRoll, {
      ...FILTER,
      propertyId: duplexId,
      afterPropertyId: null,
    });
    expect(table.rows.map((row) => [row[1], row.at(-1)])).toEqual([
      ['Occupied', 0],
      ['Vacant', 79],
    ]);
  });
});

describe('exportReport', () => {
  it('requires Pro', async () => {
    const freeManager = await newManager(world);
    const input = { ...FILTER, kind: 'income', format: 'csv' } as const;
    await expectRefusal(freeManager.call(exportReport, input), 'upgrade_needed');
  });

  it('writes a CSV with a byte order mark and numeric amounts', async () => {
    expect((await exportCsv('income', 'csv')).split('\r\n')).toEqual([
      '\uFEFFMonth,Income (USD),Expenses (USD),Net (USD)',
      '2027-01,1000,120.5,879.5',
      '2027-02,0,300,-300',
      '2027-03,0,40,-40',
      'Total,1000,460.5,539.5',
      '',
    ]);
  });

  it('escapes a memo that a spreadsheet would evaluate', async () => {
    expect(await exportCsv('income', 'transactions')).toContain(
      `2027-01-02,Château Duplex,Rent,1000,Ada Lindqvist,"'=1+1",3`,
    );
  });

  it('writes the rent roll as a landscape PDF', async () => {
    world.clock.set(NOW);
    const file = await manager.call(exportReport, { ...FILTER, kind: 'rentRoll', format: 'pdf' });
    expect(await readPdf(file)).toMatchObject({
      size: [792, 612],
      text: expect.stringContaining('Château Duplex'),
    });
  });

  it('writes a PDF with the same figures as the report', async () => {
    world.clock.set(NOW);
    const { text } = await readPdf(
      await manager.call(exportReport, { ...FILTER, kind: 'operating', format: 'pdf' }),
    );
    expect(text).toContain('Net operating income $839.50');
  });
});
