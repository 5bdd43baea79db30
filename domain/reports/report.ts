import * as v from 'valibot';
import { formatDate, isCalendarDate } from '../values/dates';
import { formatMoney } from '../values/money';

export const REPORT_TITLES = {
  income: 'Income and expenses',
  operating: 'Operating statement',
  rentRoll: 'Rent roll',
};
export type ReportKind = keyof typeof REPORT_TITLES;
export const REPORT_KINDS = Object.keys(REPORT_TITLES) as ReportKind[];

/** Money is in minor units, and a month is any date within it. Null is a blank cell. */
const cellSchema = v.nullable(v.union([v.string(), v.number()]));
export type Cell = v.InferOutput<typeof cellSchema>;

const columnSchema = v.object({
  title: v.string(),
  type: v.picklist(['text', 'status', 'money', 'count', 'date', 'month']),
});
export type Column = v.InferOutput<typeof columnSchema>;

export const tableSchema = v.object({
  title: v.string(),
  columns: v.array(columnSchema),
  rows: v.array(v.array(cellSchema)),
  total: v.nullable(v.array(cellSchema)),
});
export type ReportTable = v.InferOutput<typeof tableSchema>;

/** One shape for every report, so that the screen, the PDF and the CSV cannot disagree. */
export const reportSchema = v.object({
  figures: v.array(v.object({ ...columnSchema.entries, value: cellSchema })),
  tables: v.array(tableSchema),
  note: v.string(),
});
export type Report = v.InferOutput<typeof reportSchema>;

export const column = (title: string, type: Column['type'] = 'money'): Column => ({ title, type });
export const figure = (title: string, value: Cell, type?: Column['type']) => ({
  ...column(title, type),
  value,
});

export const isNumeric = ({ type }: Column) => type === 'money' || type === 'count';

export function cellText(cell: Cell | undefined, { type }: Column, currency: string, locale: string): string {
  if (typeof cell === 'number')
    return type === 'money' ? formatMoney(cell, currency, locale) : cell.toLocaleString(locale);
  if (!cell) return '';
  if (type === 'text' || !isCalendarDate(cell)) return cell;
  return type === 'date'
    ? formatDate(cell, locale, 'medium')
    : `${formatDate(cell, locale, 'month')} ${cell.slice(0, 4)}`;
}
