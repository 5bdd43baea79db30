import { Card, DetailRows, Divider, Section, Table } from '@/components/ui';
import { cellText, isNumeric, type Cell, type Column, type ReportTable } from '@/domain/reports/report';
import { useFormat } from '@/hooks/useFormat';
import { UnitStatusBadge } from './UnitStatusBadge';

const WIDTHS = { text: 120, status: 104, date: 76, month: 64, count: 68 };
/** An amount must not wrap, so its column is as wide as the longest. */
const widthForAmounts = (texts: string[]) => 26 + 7.4 * Math.max(8, ...texts.map((text) => text.length));

export function ReportTableView({ table, currency }: { table: ReportTable; currency: string }) {
  const { locale } = useFormat();
  const { title, columns, rows, total } = table;
  const textOf = (row: Cell[] | null, column: Column) =>
    cellText(row?.[columns.indexOf(column)], column, currency, locale);

  const [first, second, third] = columns;
  if (first && second && !third) {
    const line = (row: Cell[]) => ({ label: textOf(row, first), value: textOf(row, second) });
    return (
      <Section title={title}>
        <Card label={`${title} lines`}>
          {rows.length > 0 && <DetailRows rows={rows.map(line)} />}
          {rows.length > 0 && <Divider />}
          <DetailRows rows={[total && { ...line(total), strong: true }]} />
        </Card>
      </Section>
    );
  }

  return (
    <Section title={title}>
      <Table
        label={title}
        rows={rows}
        keyOf={(_, position) => String(position)}
        columns={columns.map((column) => ({
          title: column.title,
          numeric: isNumeric(column),
          total: textOf(total, column),
          width:
            column.type === 'money'
              ? widthForAmounts([...rows, total].map((row) => textOf(row, column)))
              : WIDTHS[column.type],
          cell(row: Cell[]) {
            const text = textOf(row, column);
            return column.type === 'status' ? <UnitStatusBadge status={text} /> : text;
          },
        }))}
      />
    </Section>
  );
}
