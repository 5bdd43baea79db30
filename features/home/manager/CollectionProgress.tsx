import { Card, ProgressBar, Row, Section, Stack, Text } from '@/components/ui';
import { collectedShare, type RentFigures } from '@/domain/home/summary';
import type { CalendarDate } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';

export function CollectionProgress({ rent, today }: { rent: RentFigures[]; today: CalendarDate }) {
  const format = useFormat();
  const expected = rent.filter(({ collected, due }) => collected > 0 || due > 0);
  if (expected.length === 0) return null;
  return (
    <Section title={format.date(today, 'monthAndYear')}>
      <Card gap="xl">
        {expected.map(({ currency, collected, due }) => (
          <Stack key={currency} gap="sm">
            <Text weight="semibold">
              {format.percent(collectedShare({ collected, due }))} collected
              {expected.length > 1 && ` in ${currency}`}
            </Text>
            <ProgressBar
              label={`Rent collected in ${currency}`}
              tone="success"
              value={collectedShare({ collected, due })}
            />
            <Row wrap justify="between">
              <Text variant="small" tone="secondary" numeric>
                {format.money(collected, currency)} received
              </Text>
              <Text variant="small" tone="secondary" numeric>
                {format.money(due, currency)} to come
              </Text>
            </Row>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
