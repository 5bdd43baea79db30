import { AppError } from '../errors/AppError';
import { placeOf } from '../places/place';
import type { ColumnMap, Field } from './columns';
import { readEntry, type RowDefaults } from './readEntry';
import { readTenants } from './readTenants';
import { reconcileRows, type RollRow } from './reconcileRows';
import { MAX_TENANTS, unitKey } from './rollEntry';
import { getCellText, rowCells, type RowCells } from './rowCells';
import { CAPTION_MARKER, classifyRow } from './rowKinds';
import { MAX_ROWS, type Sheet } from './sheet';
import { isAmbiguous, meaningsOf, orderProvedBy } from './spelledDates';
import { currencyOfRents, numberLocaleOf } from './spelledMoney';

const SKIP_REASONS = {
  headings: 'Repeats the headings',
  total: 'A total',
  caption: 'A heading or a note',
  former: 'A former tenant',
};

/** Matches a caption that groups tenants by status, such as "Current Residents". */
const STATUS_CAPTION = /\b(residents|tenants|applicants|leases)\W*$/i;

export interface RentRoll {
  rows: RollRow[];
  skipped: { row: number; text: string; reason: string }[];
  /** The first date that is valid in both day orders, unless another date in the file determines the order. */
  ambiguousDate: string | null;
}

/** Adds the tenants in `cells` to the lease of `previousRow`. Returns false if they belong to another lease. */
function addRoommates(cells: RowCells, propertyName: string, previousRow: RollRow | undefined) {
  const lease = previousRow?.entry.lease;
  if (!lease || previousRow.entry.property.name !== propertyName) return false;
  if (cells.text('unit') && unitKey(cells.text('unit')) !== unitKey(previousRow.entry.unit.label))
    return false;
  const startText = cells.text('startDate');
  if (startText && !Object.values(meaningsOf(startText)).includes(lease.startDate)) return false;

  lease.tenants.push(...readTenants(cells));
  previousRow.problems.push(...cells.problems);
  if (lease.tenants.length > MAX_TENANTS)
    previousRow.problems.push(`A lease can have at most ${MAX_TENANTS} tenants.`);
  return true;
}

/** "-> Elm Court - 40 Elm St" has the name "Elm Court" and the address "40 Elm St". */
function parsePropertyCaption(caption: string) {
  const [name = '', address = ''] = caption.replace(CAPTION_MARKER, '').split(/ [-–—] (?=\d+\S* \S+ \S)/);
  return { name, address };
}

export function readRentRoll(sheet: Sheet, columns: ColumnMap, defaults: RowDefaults): RentRoll {
  const listValues = (...fields: Field[]) =>
    sheet.rows.flatMap(({ cells }) => fields.map((field) => getCellText(cells, columns, field)));
  const dates = listValues('startDate', 'endDate');
  const inferredOrder = orderProvedBy(dates);
  const rentHeading = getCellText(sheet.headings, columns, 'rent');
  const context = {
    ...defaults,
    rentHeading,
    currency: currencyOfRents([rentHeading, ...listValues('rent')], placeOf(defaults.jurisdiction).currency),
    dateOrder: inferredOrder ?? defaults.dateOrder,
    locale: numberLocaleOf(
      listValues('rent', 'deposit', 'balance', 'marketRent'),
      sheet.delimiter,
      defaults.locale,
    ),
  };

  const roll: RentRoll = {
    rows: [],
    skipped: [],
    ambiguousDate: inferredOrder ? null : (dates.find(isAmbiguous) ?? null),
  };
  // A report names each property once, in a caption above its units or on the first unit's row.
  let group = { name: '', address: '', rowCount: 0 };
  for (const { row, cells: texts } of sheet.rows) {
    const cells = rowCells(texts, columns);
    const kind = classifyRow(cells, texts, sheet.headings);
    if (kind !== 'unit' && kind !== 'person') {
      const text = (texts.find(Boolean) ?? '').slice(0, 200);
      if (kind === 'caption' && !STATUS_CAPTION.test(text))
        group = { ...parsePropertyCaption(text), rowCount: 0 };
      roll.skipped.push({ row, text, reason: SKIP_REASONS[kind] });
      continue;
    }

    const previousProperty = roll.rows.at(-1)?.entry.property;
    const address = cells.text('address');
    const repeatsAddress = address !== '' && previousProperty?.address.startsWith(address);
    const continuesGroup = kind === 'person' || cells.text('unit') !== '' || group.rowCount === 0;
    const name =
      cells.text('property') ||
      (repeatsAddress ? group.name : address) ||
      (continuesGroup ? group.name : '') ||
      (defaults.propertyName ?? '');
    if (name !== group.name) group = { name, address: '', rowCount: 0 };
    group.rowCount += 1;
    if (kind === 'person' && addRoommates(cells, name, roll.rows.at(-1))) continue;

    if (texts.slice(sheet.headings.length).some(Boolean)) {
      cells.problems.push(
        'This row has more cells than there are headings. Put quotes around a value that holds a comma.',
      );
    }
    const entry = readEntry(
      cells,
      name,
      previousProperty?.name === name ? { ...context, ...previousProperty } : context,
    );
    entry.property.address ||= group.address;
    roll.rows.push({ row, entry, problems: [...new Set(cells.problems)], notes: cells.notes });
    if (roll.rows.length > MAX_ROWS) throw new AppError('roll_too_long');
  }
  reconcileRows(roll.rows);
  return roll;
}
