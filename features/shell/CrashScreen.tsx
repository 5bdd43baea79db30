import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState, Stack } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

/** Stands in for a screen that threw. It may be outside every provider, so it needs none. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Stack
      role="main"
      grow
      justify="center"
      padding="lg"
      style={{ backgroundColor: useTheme().colors.background }}
    >
      <ErrorState error={error} onRetry={retry} />
    </Stack>
  );
}
