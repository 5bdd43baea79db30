import { AppError } from '../errors/AppError';
import { placeOf } from '../places/place';
import type { ColumnMap, Field } from './columns';
import { readEntry, type Assumptions } from './readEntry';
import { readTenants } from './readTenants';
import { reconcileRows, type RollRow } from './reconcileRows';
import { MOST_TENANTS, unitKey } from './rollEntry';
import { rowCells, textIn, type RowCells } from './rowCells';
import { kindOf } from './rowKinds';
import { MOST_ROWS, type Sheet } from './sheet';
import { isAmbiguous, meaningsOf, orderProvedBy } from './spelledDates';
import { currencyOfRents, numberLocaleOf } from './spelledMoney';

const SKIPPED_BECAUSE = {
  headings: 'Repeats the headings',
  total: 'A total',
  caption: 'A heading or a note',
  former: 'A former tenant',
};

export interface RentRoll {
  rows: RollRow[];
  skipped: { row: number; text: string; reason: string }[];
  /** A date that could be read two ways, when nothing else in the file settles it. */
  ambiguousDate: string | null;
}

/** A row that only names another person on the lease above it adds a roommate. */
function joinLeaseAbove(cells: RowCells, propertyName: string, above: RollRow | undefined) {
  const lease = above?.entry.lease;
  if (!lease || above.entry.property.name !== propertyName) return false;
  if (cells.text('unit') && unitKey(cells.text('unit')) !== unitKey(above.entry.unit.label)) return false;
  const start = cells.text('startDate');
  if (start && !Object.values(meaningsOf(start)).includes(lease.startDate)) return false;

  lease.tenants.push(...readTenants(cells));
  above.problems.push(...cells.problems);
  if (lease.tenants.length > MOST_TENANTS)
    above.problems.push(`A lease can have at most ${MOST_TENANTS} tenants.`);
  return true;
}

export function readRentRoll(sheet: Sheet, columns: ColumnMap, assumptions: Assumptions): RentRoll {
  const allOf = (...fields: Field[]) =>
    sheet.rows.flatMap(({ cells }) => fields.map((field) => textIn(cells, columns, field)));
  const dates = allOf('startDate', 'endDate');
  const provedOrder = orderProvedBy(dates);
  const rentHeading = textIn(sheet.headings, columns, 'rent');
  const assumed = {
    ...assumptions,
    rentHeading,
    currency: currencyOfRents([rentHeading, ...allOf('rent')], placeOf(assumptions.jurisdiction).currency),
    dateOrder: provedOrder ?? assumptions.dateOrder,
    locale: numberLocaleOf(
      allOf('rent', 'deposit', 'balance', 'marketRent'),
      sheet.delimiter,
      assumptions.locale,
    ),
  };

  const roll: RentRoll = {
    rows: [],
    skipped: [],
    ambiguousDate: provedOrder ? null : (dates.find(isAmbiguous) ?? null),
  };
  // Reports name a property once, above its units or beside the first of them.
  let propertyAbove = '';
  for (const { row, cells: texts } of sheet.rows) {
    const cells = rowCells(texts, columns);
    const kind = kindOf(cells, texts, sheet.headings);
    if (kind !== 'unit' && kind !== 'person') {
      const text = (texts.find(Boolean) ?? '').slice(0, 200);
      if (kind === 'caption') propertyAbove = text.replace(/^(->|property:) */i, '');
      roll.skipped.push({ row, text, reason: SKIPPED_BECAUSE[kind] });
      continue;
    }

    const continues = kind === 'person' || cells.text('unit') !== '';
    const sameAddress =
      cells.text('address') && roll.rows.at(-1)?.entry.property.address.startsWith(cells.text('address'));
    const name =
      cells.text('property') ||
      (sameAddress ? propertyAbove : cells.text('address')) ||
      (continues ? propertyAbove : '');
    propertyAbove = name;
    if (kind === 'person' && joinLeaseAbove(cells, name, roll.rows.at(-1))) continue;

    if (texts.slice(sheet.headings.length).some(Boolean)) {
      cells.problems.push(
        'This row has more cells than there are headings. Put quotes around a value that holds a comma.',
      );
    }
    const above = roll.rows.at(-1)?.entry.property;
    const entry = readEntry(cells, name, above?.name === name ? { ...assumed, ...above } : assumed);
    if (
      roll.rows.push({ row, entry, problems: [...new Set(cells.problems)], notes: cells.notes }) > MOST_ROWS
    ) {
      throw new AppError('roll_too_long');
    }
  }
  reconcileRows(roll.rows);
  return roll;
}
