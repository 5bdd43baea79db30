import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { Providers } from '@/components/Providers';
import { queryClient } from '@/lib/queryClient';
import { useThemePreference } from '@/state/preferences';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <Providers appearance={useThemePreference()}>
        <Stack screenOptions={{ headerShown: false }} />
      </Providers>
    </QueryClientProvider>
  );
}
