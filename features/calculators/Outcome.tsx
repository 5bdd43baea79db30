import { Badge, Card, Heading, Row, Stack, Text } from '@/components/ui';
import { calculate, CALCULATORS, notationFor } from '@/domain/calculators/calculators';
import type { CalcResult } from '@/domain/calculators/records';
import { useFormat } from '@/hooks/useFormat';

type Calculation = Pick<CalcResult, 'kind' | 'inputs' | 'currency'>;

export function Result({ kind, inputs, currency }: Calculation) {
  const { locale } = useFormat();
  const calculator = CALCULATORS[kind];
  const result = calculate(kind, inputs, currency, locale);
  const verdict = result.ok && result.value.verdict;
  return (
    <Stack role="group" aria-label="Result" aria-live="polite" gap="none">
      <Text variant="small" weight="medium" tone="secondary">
        {calculator.resultLabel}
      </Text>
      {result.ok ? (
        <Row wrap>
          <Text variant="headline" numeric>
            {calculator.valueText(result.value.value, notationFor(currency, locale))}
          </Text>
          {verdict && <Badge label={verdict.words} tone={verdict.good ? 'success' : 'danger'} />}
        </Row>
      ) : (
        <Text>{result.problem}</Text>
      )}
    </Stack>
  );
}

export function Working({ kind, inputs, currency }: Calculation) {
  const result = calculate(kind, inputs, currency, useFormat().locale);
  if (!result.ok) return null;
  return (
    <Card gap="sm">
      <Heading variant="body">How it adds up</Heading>
      {result.value.working.map((line) => (
        <Text key={line} numeric selectable>
          {line}
        </Text>
      ))}
    </Card>
  );
}
