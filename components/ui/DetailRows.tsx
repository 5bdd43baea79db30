import type { ReactNode } from 'react';
import { present, type Sparse } from './action';
import { Row, Stack } from './Layout';
import { Text, type TextTone } from './Text';

interface Detail {
  label: string;
  value: ReactNode;
  tone?: TextTone;
  /** A total, or the one line that matters most. */
  strong?: boolean;
}

export function DetailRows({ rows }: { rows: Sparse<Detail> }) {
  const filled = present(rows).filter(({ value }) => value === 0 || Boolean(value));
  return (
    <Stack>
      {filled.map(({ label, value, tone, strong }, position) => (
        <Row key={position} gap="lg" align="start" justify="between">
          <Text
            tone={strong ? undefined : 'secondary'}
            weight={strong ? 'bold' : 'regular'}
            style={{ maxWidth: '55%' }}
          >
            {label}
          </Text>
          {typeof value === 'object' ? (
            value
          ) : (
            <Text grow selectable numeric align="right" tone={tone} weight={strong ? 'bold' : 'medium'}>
              {value}
            </Text>
          )}
        </Row>
      ))}
    </Stack>
  );
}
