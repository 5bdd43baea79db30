import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, Row, Text } from '@/components/ui';
import { space } from '@/constants/tokens';
import type { Cell, Report, ReportKind } from '@/domain/reports/report';
import { toMajor } from '@/domain/values/money';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

// The chart's chunk can fail to load offline. The tables show the same values, so the fallback is empty.
const Bars = lazy(() =>
  import('./Bars').then(({ Bars }) => ({ default: Bars })).catch(() => ({ default: () => <View /> })),
);

const PLOT_HEIGHT = 160;
const LABELS_HEIGHT = 44;
const TITLES = { income: 'Each month', operating: 'From income to cash flow', rentRoll: 'Overdue, by age' };
const STATEMENT_LABELS = ['Income', 'Expenses', 'NOI', 'Cash flow'];

export function ReportChart({
  kind,
  report,
  currency,
}: {
  kind: ReportKind;
  report: Report;
  currency: string;
}) {
  const { colors, tones } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const series = { Income: tones.info.color, Expenses: colors.gold };
  const statementColors = [series.Income, series.Expenses, tones.success.color, tones.success.color];
  const bar = (amount: Cell | undefined, color = series.Income) => ({
    value: toMajor(Number(amount), currency),
    color: Number(amount) < 0 ? tones.danger.color : color,
  });
  const rows = report.tables[0]?.rows ?? [];
  const groups = {
    income: () =>
      rows.map(([month, income, spent]) => ({
        label: format.date(String(month), 'month'),
        bars: [bar(income), bar(spent, series.Expenses)],
      })),
    operating: () =>
      STATEMENT_LABELS.map((label, at) => ({
        label,
        bars: [bar(report.figures[at]?.value, statementColors[at])],
      })),
    rentRoll: () =>
      rows.map(([age, amount]) => ({ label: String(age), bars: [bar(amount, tones.danger.color)] })),
  }[kind]();
  if (groups.every(({ bars }) => bars.every(({ value }) => value === 0))) return null;

  return (
    <Card>
      <Row wrap justify="between">
        <Text weight="bold">{TITLES[kind]}</Text>
        {kind === 'income' && (
          <Row gap="md">
            {Object.entries(series).map(([label, color]) => (
              <Row key={label} gap="xs">
                <Icon name="ellipse" size={10} color={color} />
                <Text variant="small" tone="secondary">
                  {label}
                </Text>
              </Row>
            ))}
          </Row>
        )}
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Bar chart: ${TITLES[kind]}. The figures follow.`}
        style={{ minHeight: PLOT_HEIGHT + LABELS_HEIGHT, paddingTop: space.sm, overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Suspense>{width > 0 && <Bars width={width} height={PLOT_HEIGHT} groups={groups} />}</Suspense>
      </View>
    </Card>
  );
}
