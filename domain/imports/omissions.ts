import type { ColumnMap } from './columns';
import { readRentRoll } from './readRentRoll';
import { getCellText } from './rowCells';
import type { Sheet } from './sheet';

/** Arbitrary valid defaults. None of them affects which values a file omits. */
const PROBE_DEFAULTS = {
  assetType: 'other',
  jurisdiction: 'US',
  timeZone: 'UTC',
  locale: 'en-US',
  dateOrder: null,
} as const;

/** Finds the values that `sheet` omits or leaves ambiguous, which the user has to supply. */
export function findOmissions(sheet: Sheet, columns: ColumnMap) {
  const { rows, ambiguousDate } = readRentRoll(sheet, columns, PROBE_DEFAULTS);
  const leaseRowNumbers = new Set(rows.filter(({ entry }) => entry.lease).map(({ row }) => row));
  return {
    ambiguousDate,
    omitsProperty: rows.some(({ entry }) => entry.property.name === ''),
    omitsStartDate: sheet.rows.some(
      ({ row, cells }) => leaseRowNumbers.has(row) && !getCellText(cells, columns, 'startDate'),
    ),
  };
}
export type Omissions = ReturnType<typeof findOmissions>;
