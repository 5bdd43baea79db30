import { Card, DetailRows, Row, Section, Stack, Text } from '@/components/ui';
import { cellText, type ReportTable } from '@/domain/reports/report';
import { useFormat } from '@/hooks/useFormat';
import { UnitStatusBadge } from './UnitStatusBadge';

/** Renders each rent roll row as a card, for screens that are too narrow for the table's ten columns. */
export function RentRollCards({ table, currency }: { table: ReportTable; currency: string }) {
  const { locale } = useFormat();
  return (
    <Section title={table.title}>
      {table.rows.map((row, rowIndex) => {
        const [unit, status, tenant, start, end, ...figures] = table.columns.map((column, index) => ({
          label: column.title,
          value: row[index] ? cellText(row[index], column, currency, locale) : '',
        }));
        const hasFigures = figures.some(({ value }) => value);
        return (
          <Card key={rowIndex} gap="sm">
            <Row align="start">
              <Stack grow gap="none">
                <Text weight="bold">{unit?.value}</Text>
                {tenant?.value ? (
                  <Text variant="small" tone="secondary">
                    {`${tenant.value}\n${start?.value} – ${end?.value || 'no end date'}`}
                  </Text>
                ) : null}
              </Stack>
              {status && <UnitStatusBadge status={status.value} />}
            </Row>
            {hasFigures && <DetailRows rows={figures} />}
          </Card>
        );
      })}
    </Section>
  );
}
