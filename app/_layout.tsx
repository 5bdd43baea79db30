import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { Providers } from '@/components/Providers';
import { queryClient } from '@/lib/queryClient';
import { StoreProvider } from '@/state/StoreProvider';

export default function RootLayout() {
  return (
    <StoreProvider>
      <QueryClientProvider client={queryClient}>
        <Providers>
          <Stack screenOptions={{ headerShown: false }} />
        </Providers>
      </QueryClientProvider>
    </StoreProvider>
  );
}
