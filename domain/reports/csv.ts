import Papa from 'papaparse';
import { isCalendarDate, monthOf } from '../values/dates';
import { toMajor } from '../values/money';
import type { Cell, Column, ReportTable } from './report';

/** Without it Excel reads UTF-8 as the system's code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern misses a formula that has a line break in it. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

function plainValue(cell: Cell, column: Column | undefined, currency: string) {
  if (typeof cell === 'number') return column?.type === 'money' ? toMajor(cell, currency) : cell;
  return cell && column?.type === 'month' && isCalendarDate(cell) ? monthOf(cell) : cell;
}

/** The tables one under another, with amounts as bare numbers and dates as YYYY-MM-DD. */
export function tablesAsCsv(tables: ReportTable[], currency: string): string {
  const blocks = tables.map(({ columns, rows, total }) =>
    Papa.unparse(
      [
        columns.map(({ title, type }) => (type === 'money' ? `${title} (${currency})` : title)),
        ...[...rows, ...(total ? [total] : [])].map((row) =>
          row.map((cell, at) => plainValue(cell, columns[at], currency)),
        ),
      ],
      { escapeFormulae: FORMULA },
    ),
  );
  return `${BYTE_ORDER_MARK}${blocks.join('\r\n\r\n')}\r\n`;
}
