import { Icon, Row, Stack, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';

export function Benefits({ items, tone }: { items: string[]; tone: Tone }) {
  return (
    <Stack gap="sm" role="list">
      {items.map((item) => (
        <Row key={item} role="listitem" align="start">
          <Icon name="checkmark-circle" size={22} tone={tone} />
          <Text grow>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}
