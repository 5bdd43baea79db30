import { Text } from '@/components/ui';

export function Hash({ value }: { value: string }) {
  return (
    <Text selectable numeric variant="caption" tone="secondary">
      SHA-256 {value}
    </Text>
  );
}
