import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { Text } from './Text';

function Bone({ width, height }: { width: DimensionValue; height: number }) {
  return (
    <View style={{ width, height, borderRadius: radius.md, backgroundColor: useTheme().colors.track }} />
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading" aria-busy>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={{ opacity: 1 - (0.7 * row) / rows }}>
          <Card>
            <Row gap="md">
              <Bone width={40} height={40} />
              <Stack gap="sm" grow>
                <Bone width="55%" height={14} />
                <Bone width="35%" height={10} />
              </Stack>
            </Row>
          </Card>
        </View>
      ))}
    </Stack>
  );
}

/** For work that the user started and is waiting on. */
export function Spinner({ label }: { label: string }) {
  return (
    <Stack align="center" padding="xl" aria-live="polite">
      <ActivityIndicator aria-hidden size="large" color={useTheme().colors.primary} />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}
