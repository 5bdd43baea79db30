import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { Providers } from '@/components/Providers';
import { queryClient } from '@/lib/queryClient';
import { useThemePreference } from '@/state/preferences';
import { StoreProvider } from '@/state/StoreProvider';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

function ThemedRoutes() {
  return (
    <Providers appearance={useThemePreference()}>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
}

export default function RootLayout() {
  return (
    <StoreProvider>
      <QueryClientProvider client={queryClient}>
        <ThemedRoutes />
      </QueryClientProvider>
    </StoreProvider>
  );
}
