import { Card, ProgressBar, Row, Section, Stack, Text } from '@/components/ui';
import { getCollectedRatio, type RentFigures } from '@/domain/home/summary';
import type { CalendarDate } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';

export function CollectionProgress({ rent, today }: { rent: RentFigures[]; today: CalendarDate }) {
  const format = useFormat();
  const expected = rent.filter(({ collected, outstanding }) => collected > 0 || outstanding > 0);
  if (expected.length === 0) return null;
  return (
    <Section title={format.date(today, 'monthAndYear')}>
      <Card gap="xl">
        {expected.map(({ currency, collected, outstanding }) => (
          <Stack key={currency} gap="sm">
            <Text weight="semibold">
              {format.percent(getCollectedRatio({ collected, outstanding }))} collected
              {expected.length > 1 && ` in ${currency}`}
            </Text>
            <ProgressBar
              label={`Rent collected in ${currency}`}
              tone="success"
              value={getCollectedRatio({ collected, outstanding })}
            />
            <Row wrap justify="between">
              <Text variant="small" tone="secondary" numeric>
                {format.money(collected, currency)} received
              </Text>
              <Text variant="small" tone="secondary" numeric>
                {format.money(outstanding, currency)} to come
              </Text>
            </Row>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
