import type { Field } from './columns';
import { unitKey } from './rollEntry';
import type { RowCells } from './rowCells';

const TOTAL = '((grand |sub.?)?totals?|sum|summe|gesamt|average)';
const ONLY_TOTAL = new RegExp(`^${TOTAL}\\W*$`, 'i');
const MENTIONS_TOTAL = new RegExp(`\\b${TOTAL}\\b|^\\d+ (units?|rows?|records?|leases?)\\b`, 'i');
const FORMER =
  /^(past|former|previous|ended|terminated|evicted|cancell?ed|moved.?out|inactive)( (tenant|resident))?$/i;
const VACANT =
  /^\W*(vacant|vacancy|empty|available|unoccupied|no tenant|model|admin|down)\W*(unit|rented|unrented)?$/i;
const UNIT_NUMBER = /^([a-z]|[a-z]?[\d-]{1,5}[a-z]?)$/;
const NAMING: Field[] = ['property', 'address', 'identifier', 'unit', 'tenant', 'lastName'];

export const CAPTION_MARKER = /^(->|property:) */i;

export const isVacant = (row: RowCells) =>
  VACANT.test(row.text('tenant') || row.text('status')) ||
  !(row.text('tenant') || row.text('lastName') || row.text('email') || row.text('startDate'));

function isTotal(row: RowCells, cells: readonly string[]) {
  // "Total Fitness LLC" has a lease, and "Total Plaza" a unit.
  if (/\d\D+\d+\D+\d|\d{5}|[a-z]\W*\d/i.test(row.text('startDate')) || row.text('email').includes('@'))
    return false;
  if (cells.some((cell) => ONLY_TOTAL.test(cell)) || !NAMING.some(row.text)) return true;
  return MENTIONS_TOTAL.test(row.text('unit') || (cells.find(Boolean) ?? ''));
}

/** A lone cell is a heading or a note, unless it is plainly a vacant unit's label or a roommate's name. */
function isCaption(row: RowCells, cells: readonly string[]) {
  if (cells.filter(Boolean).length > 1 || UNIT_NUMBER.test(unitKey(row.text('unit')))) return false;
  return Boolean(cells[0]) || !(row.text('unit') || row.text('tenant'));
}

/** Distinguishes unit rows from a report's repeated headings, captions, totals and roommate rows. */
export function classifyRow(row: RowCells, cells: readonly string[], headings: readonly string[]) {
  if (cells.every((cell, index) => cell.toLowerCase() === (headings[index] ?? '').toLowerCase()))
    return 'headings';
  if (CAPTION_MARKER.test(cells.find(Boolean) ?? '') && !row.text('rent')) return 'caption';
  if (isTotal(row, cells)) return 'total';
  if (isCaption(row, cells)) return 'caption';
  if (FORMER.test(row.text('status'))) return 'former';
  const hasFigures = row.text('rent') || /[1-9]/.test(row.text('deposit') + row.text('balance'));
  return hasFigures || isVacant(row) ? 'unit' : 'person';
}
