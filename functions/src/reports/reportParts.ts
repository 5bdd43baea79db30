import { cellText, isNumeric, type Cell, type Column, type Report } from '@/domain/reports/report';
import type { PdfPart } from '../pdf/sheet';

const WEIGHTS: Record<Column['type'], number> = {
  text: 2.5,
  money: 1.15,
  date: 1.1,
  month: 1,
  count: 0.65,
  status: 0.9,
};

export function reportParts({ figures, tables, note }: Report, currency: string, locale: string): PdfPart[] {
  return [
    {
      kind: 'figures',
      values: figures.map((figure) => [figure.title, cellText(figure.value, figure, currency, locale)]),
    },
    { kind: 'note', text: note },
    ...tables.flatMap(({ title, columns, rows, total }): PdfPart[] => {
      const written = (row: Cell[]) =>
        columns.map((column, at) => cellText(row[at], column, currency, locale));
      return [
        { kind: 'heading', text: title },
        {
          kind: 'table',
          columns: columns.map((column) => ({
            label: column.title,
            weight: WEIGHTS[column.type],
            align: isNumeric(column) ? 'right' : undefined,
          })),
          rows: rows.map(written),
          totals: total ? [written(total)] : [],
        },
      ];
    }),
  ];
}
