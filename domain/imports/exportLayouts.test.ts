import { describe, expect, test } from 'vitest';
import { assignColumn, matchColumns } from './columns';
import { findOmissions } from './omissions';
import { readRentRoll } from './readRentRoll';
import { readSheet } from './sheet';

const DEFAULTS = {
  assetType: 'apartment',
  jurisdiction: 'US-TX',
  timeZone: 'America/Chicago',
  locale: 'en-US',
  dateOrder: null,
} as const;

function readRows(lines: string[], defaults = {}) {
  const sheet = readSheet(lines.join('\n'));
  return readRentRoll(sheet, matchColumns(sheet.headings), { ...DEFAULTS, ...defaults }).rows;
}

/** Parses one leased row that has `extraHeadings` and `extraCells` after its property and tenant. */
const readRow = (extraHeadings: string, extraCells: string, defaults = {}) =>
  readRows([`Property,Tenant,${extraHeadings}`, `Elm,Ana Ruiz,${extraCells}`], defaults)[0];

describe('a report with a caption for each property', () => {
  const rows = readRows([
    'Unit,Tenant,Status,Rent,Lease From,Move-in',
    '"-> Elm Court - 40 Elm St Austin, TX 78701",,,,,',
    '101,Ana Ruiz,Current,"1,250.00",03/15/2026,03/15/2024',
    '102,Cy Dale,Evict,"1,050.00",,06/01/2023',
    '2 Units,,100.0% Occupied,"2,300.00",,',
    '-> Oak House,,,,,',
    ',Di Fox,Current,"2,000.00",08/01/2026,08/01/2026',
  ]);

  test('splits the caption into name and address', () => {
    expect(rows[1].entry.property).toMatchObject({
      name: 'Elm Court',
      address: '40 Elm St Austin, TX 78701',
    });
  });

  test('applies the caption to a row without a unit', () => {
    expect(rows[2]).toMatchObject({ entry: { property: { name: 'Oak House', address: '' } }, problems: [] });
  });

  test('uses the move-in date only when the lease start is empty', () => {
    expect(rows.map(({ entry }) => entry.lease.startDate)).toEqual([
      '2026-03-15',
      '2023-06-01',
      '2026-08-01',
    ]);
  });
});

describe('a single-property report with headings on two lines', () => {
  const rows = readRows(
    [
      'Rent Roll,,,,,,,',
      'Unit,Resident,Name,Market,Actual,Resident,Move In,Lease',
      ',,,Rent,Rent,Deposit,,Expiration',
      'Current/Notice/Vacant Residents,,,,,,,',
      '101,t0012345,Ana Ruiz,1300.00,1250.00,500.00,3/15/2024,3/14/2027',
      '102,MODEL,MODEL,1300.00,0.00,0.00,,',
    ],
    { propertyName: 'Elm Court' },
  );

  test('joins the heading lines', () => {
    expect(rows[0].entry.lease).toMatchObject({
      rentAmount: 1250_00,
      deposit: 500_00,
      endDate: '2027-03-14',
    });
  });

  test('takes the tenant from the name column, not the account number', () => {
    expect(rows[0].entry.lease.tenants[0].name).toBe('Ana Ruiz');
  });

  test('uses the default property name, not the status caption', () => {
    expect(rows[0].entry.property.name).toBe('Elm Court');
  });

  test('reads a model unit as vacant', () => {
    expect(rows[1]).toMatchObject({ entry: { lease: null }, problems: [] });
  });
});

test('a marked caption names the property from any column', () => {
  const [row] = readRows([
    'Tenant,Unit,Rent,Start',
    ',-> Elm Court – 40 Elm St,,',
    'Ana Ruiz,1,900,2026-03-15',
  ]);
  expect(row.entry.property).toMatchObject({ name: 'Elm Court', address: '40 Elm St' });
});

test('a unit exported as 12.0 is unit 12', () => {
  expect(readRow('Unit,Start,Rent', '12.0,2026-03-15,900').entry.unit.label).toBe('12');
});

test('a first data row without digits is not joined to the headings', () => {
  expect(readRows(['Property,Unit,Tenant', 'Elm,A,Vacant'])).toHaveLength(1);
});

test('each numbered tenant column is paired with its own e-mail column', () => {
  const [row] = readRows([
    'Property,Tenant 1,Tenant 2,Email 1,Email 2,Rent,Start',
    'Elm,Ana Ruiz,Bo Chen,,bo@example.com,1200,2026-03-15',
  ]);
  expect(row.entry.lease.tenants).toMatchObject([
    { name: 'Ana Ruiz', email: '' },
    { name: 'Bo Chen', email: 'bo@example.com' },
  ]);
});

test.each(['03/15/2026 - 03/14/2027', '3/15/26-3/14/27', '2026-03-15 to 2027-03-14'])(
  'the date range %s gives both lease dates',
  (range) => {
    const { lease } = readRow('Rent,Lease Term', `1200,${range}`).entry;
    expect(lease).toMatchObject({ startDate: '2026-03-15', endDate: '2027-03-14' });
  },
);

test('monthly rent takes precedence over annual rent', () => {
  const { lease } = readRow('Start,Annual Rent,Monthly Rent', '2026-03-15,48000,4000').entry;
  expect(lease).toMatchObject({ rentAmount: 4000_00, frequency: 'monthly' });
});

test('a prepayment reduces the opening balance', () => {
  const { lease } = readRow('Start,Rent,Prepayments,Balance Due', '2026-03-15,900,$100.00,$30.00').entry;
  expect(lease.openingBalance).toBe(-70_00);
});

test('an at-will lease has no end date', () => {
  expect(readRow('Start,End,Rent', '2026-03-15,At-will,900')).toMatchObject({
    entry: { lease: { endDate: null } },
    problems: [],
  });
});

test('a move-out date adds a note to its row', () => {
  const { notes } = readRow('Start,Rent,Move-out', '2026-03-15,900,2027-02-28');
  expect(notes).toEqual([expect.stringContaining('Moves out 2027-02-28')]);
});

test('the default start date applies to a row without one', () => {
  expect(readRow('Rent', '900', { startDate: '2026-01-01' })).toMatchObject({
    entry: { lease: { startDate: '2026-01-01' } },
    problems: [],
  });
});

test('the default start date does not replace an invalid one', () => {
  const { problems } = readRow('Rent,Start', '900,soon', { startDate: '2026-01-01' });
  expect(problems).toEqual([expect.stringContaining('real date')]);
});

test('findOmissions reports a missing property, a missing start date and an ambiguous date', () => {
  const sheet = readSheet('Apt,Name,Rent,Lease ends\n1,Ana Ruiz,900,01/02/2027');
  expect(findOmissions(sheet, matchColumns(sheet.headings))).toEqual({
    omitsProperty: true,
    omitsStartDate: true,
    ambiguousDate: '01/02/2027',
  });
});

test('assignColumn replaces the previous mapping of both the column and the field', () => {
  expect(assignColumn({ rent: 0, deposit: 1, tenant: 2 }, 1, 'rent')).toEqual({ rent: 1, tenant: 2 });
});
