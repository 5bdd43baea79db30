import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { addDays, formatDate } from '../values/dates';
import { formatMoney } from '../values/money';
import { matchColumns } from './columns';
import { readRentRoll } from './readRentRoll';
import { SAMPLE_ROLL } from './sampleRoll';
import { readSheet } from './sheet';

const HEADINGS = 'Property,Unit,Tenant,Rent,Start';

function read(text, assumed = {}) {
  const sheet = readSheet(text);
  const texas = { jurisdiction: 'US-TX', timeZone: 'America/Chicago', locale: 'en-US' };
  return readRentRoll(sheet, matchColumns(sheet.headings), {
    assetType: 'apartment',
    dateOrder: null,
    ...texas,
    ...assumed,
  });
}
const readLines = (...lines) => read([HEADINGS, ...lines].join('\n'));
const readOne = (cells, assumed = {}) =>
  read(
    Papa.unparse([{ Property: 'Maple', Tenant: 'Ana', Rent: '1200', Start: '2026-03-15', ...cells }]),
    assumed,
  ).rows[0];
const entriesOf = (text) => read(text).rows.map(({ entry, problems }) => ({ entry, problems }));
const outline = ({ rows }) =>
  rows.map(({ entry, problems }) => [
    entry.property.name,
    entry.unit.label,
    entry.lease?.tenants.length ?? 0,
    ...problems,
  ]);

test('the sample reads with no problems', () => {
  const roll = read(SAMPLE_ROLL);
  expect(outline(roll)).toEqual([
    ['Maple Duplex', 'A', 1],
    ['Maple Duplex', 'B', 2],
    ['Harbor Court', '101', 1],
    ['Harbor Court', '102', 0],
  ]);
  expect(roll.rows[2].entry.lease).toMatchObject({
    rentAmount: 98500,
    dueDay: 5,
    endDate: null,
    openingBalance: -4000,
  });
  expect(roll.rows[3].entry.unit.marketRent).toBe(102500);
});

const resaved = (delimiter, change = (cell) => cell) =>
  Papa.unparse(
    Papa.parse<string[]>(SAMPLE_ROLL).data.map((cells) => cells.map(change)),
    { delimiter },
  );

test.each([
  ['semicolons and decimal commas', resaved(';', (cell) => cell.replace(/^(-?\d+)\.(\d\d)$/, '$1,$2'))],
  ['tabs and padding', resaved('\t', (cell) => ` ${cell}\u00a0`)],
  ['a byte order mark and a title', `\uFEFFRent roll, January\nAs of: 7 Jan 2027\n\n${SAMPLE_ROLL}`],
  [
    'empty, total and note rows',
    `${SAMPLE_ROLL.replaceAll('\n', '\r\n,,,\r\n')}TOTAL,,4,,,,,,4560.50\n,,,,,,,,4560.50\nPrinted today`,
  ],
  [
    'other headings',
    SAMPLE_ROLL.replace('Unit,Tenant,E-mail', 'APT #,Resident Name(s),tenant_email').replace(
      'Rent',
      'Monthly Rent ($)',
    ),
  ],
  ['repeated headings', SAMPLE_ROLL.replace('\nHarbor', `\n${SAMPLE_ROLL.split('\n')[0]}\nHarbor`)],
  ['the day first', SAMPLE_ROLL.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
])('a file with %s reads as the clean one', (_, text) => {
  expect(entriesOf(text)).toEqual(entriesOf(SAMPLE_ROLL));
});

describe('dates', () => {
  test.each([
    '3/15/26',
    '15/03/2026',
    '15-Mar-26',
    'Sunday, March 15th, 2026',
    '20260315',
    '2026/3/15 0:00',
    '46096',
  ])('%s is 15 March 2026', (Start) => expect(readOne({ Start }).entry.lease.startDate).toBe('2026-03-15'));

  test('any day survives being spelled out', () => {
    const day = fc.nat(20_000).map((days) => addDays('1995-01-01', days));
    const style = fc.constantFrom('long', 'medium');
    fc.assert(
      fc.property(day, fc.constantFrom('en-US', 'en-GB', 'en-AU'), style, (date, locale, length) => {
        expect(readOne({ Start: formatDate(date, locale, length) }).entry.lease.startDate).toBe(date);
      }),
    );
  });

  test('an ambiguous one asks, unless the file or the user settles it', () => {
    const unsettled = readLines('Maple,A,Ana,900,01/02/2026');
    expect(unsettled.ambiguousDate).toBe('01/02/2026');
    expect(unsettled.rows[0].problems[0]).toContain('January 2, 2026 or February 1, 2026');
    expect(readOne({ Start: '01/02/2026' }, { dateOrder: 'day-first' }).entry.lease.startDate).toBe(
      '2026-02-01',
    );
    expect(readOne({ Start: '01/02/2026', End: '12/31/2026' }).entry.lease.startDate).toBe('2026-01-02');
    expect(
      readLines('M,A,Ana,900,01/02/2026', 'M,B,Bo,900,13/02/2026', 'M,C,Cy,900,02/13/2026').ambiguousDate,
    ).toBe('01/02/2026');
  });
});

test('any rent survives the way its country writes it', () => {
  const styles = fc.constantFrom(
    ['USD', 'en-US'],
    ['EUR', 'de-DE'],
    ['EUR', 'fr-FR'],
    ['GBP', 'en-GB'],
    ['INR', 'en-IN'],
    ['CHF', 'de-CH'],
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), styles, (rentAmount, [currency, locale]) => {
      expect(readOne({ Rent: formatMoney(rentAmount, currency, locale) })).toMatchObject({
        entry: { property: { currency }, lease: { rentAmount } },
        problems: [],
      });
    }),
  );
});

test.each([
  [{ Rent: '$350/wk' }, { rentAmount: 35000, frequency: 'weekly' }],
  [{ Rent: '1.2E+03' }, { rentAmount: 120000 }],
  [
    { Balance: '($40.00)', Deposit: '$ -' },
    { openingBalance: -4000, deposit: 0 },
  ],
  [{ Balance: '40.00 CR' }, { openingBalance: -4000 }],
  [
    { End: 'Month-to-month', 'Due day': '5th' },
    { endDate: null, dueDay: 5 },
  ],
  [
    { 'Late fee': '5%', Grace: '3 days' },
    { lateFeeType: 'percent', lateFeeValue: 5, graceDays: 3 },
  ],
  [
    { Tenant: 'Ruiz & Sons', Email: 'Ana Ruiz <Ana@Example.com>' },
    { tenants: [{ name: 'Ruiz & Sons', email: 'ana@example.com' }] },
  ],
  [
    { Tenant: 'Ana & Bo', Email: 'a@example.com, b@example.com' },
    { tenants: [{ name: 'Ana' }, { email: 'b@example.com' }] },
  ],
  [{ Tenant: 'Total Fitness LLC' }, { rentAmount: 120000 }],
])('%o is understood', (cells, lease) => {
  expect(readOne(cells)).toMatchObject({ entry: { lease }, problems: [] });
});

test.each([
  [{ Rent: '0' }, 'above 0'],
  [{ Rent: '1,000,000.01' }, 'at most 1,000,000'],
  [{ Rent: '1.200' }, 'could mean 1200 or 1.2'],
  [{ Rent: '' }, 'Enter the rent'],
  [{ Deposit: '€500' }, 'in EUR, but the row is in USD'],
  [{ Start: '2026-02-30' }, 'real date'],
  [{ End: '2025-03-15' }, 'before the lease starts'],
  [{ Email: 'ana at example' }, 'e-mail address'],
  [{ 'Due day': '31' }, '1 to 28'],
  [{ Frequency: 'Bi-weekly' }, 'Use monthly'],
  [{ State: 'Narnia' }, 'state or country'],
])('%o is named as a problem', (cells, words) => {
  expect(readOne(cells).problems).toEqual([expect.stringContaining(words)]);
});

test('a property named once covers the units below it, and a roommate joins the lease above', () => {
  const roll = readLines(
    'Maple,,,,',
    ',A,Ana,900,2026-03-15',
    ',,Bo,,',
    'Total for Maple,,,900,',
    'Total Plaza,1,,,',
    ',2,Cy,800,2026-03-15',
  );
  expect(outline(roll)).toEqual([
    ['Maple', 'A', 2],
    ['Total Plaza', '1', 0],
    ['Total Plaza', '2', 1],
  ]);
});

test('a unit cannot come in with two leases', () => {
  const { rows } = readLines(
    'M,A,Ana,900,2026-03-15',
    'm,Apt a,Bo,900,2026-03-15',
    'M,B,Cy,1,2026-03-15',
    'M,B,Cy,1,2026-03-15',
  );
  expect(rows.map(({ problems }) => problems.join().slice(0, 12))).toEqual([
    'Row 3 leases',
    'Row 2 leases',
    '',
    'Repeats row ',
  ]);
});

test('a comma that splits an amount is caught', () => {
  expect(read('Property,Tenant,Start,Rent\nMaple,Ana,2026-03-15,1,200').rows[0].problems[0]).toContain(
    'more cells',
  );
});

test('5,000 rows are read, and a file past a limit or not a table is refused', () => {
  const rows = (count) => Array.from({ length: count }, (_, unit) => `Maple,${unit},Ana,900,2026-03-15`);
  expect(readLines(...rows(5000), 'Total,,,1,').rows).toHaveLength(5000);
  expect(() => readLines(...rows(5001))).toThrow('more than 5,000 rows');
  expect(() => read('a'.repeat(6_000_000))).toThrow('over 5 MB');
  expect(() => read('PK\u0003\u0004\0')).toThrow('CSV UTF-8');
  expect(() => read(HEADINGS)).toThrow('no table');
  expect(() => readLines('Maple,A,"Ana,900,2026-03-15', 'Maple,B,Bo,900,2026-03-15')).toThrow('Row 2');
});
