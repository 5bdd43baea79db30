import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { typeScale } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

/** The chat UI, fetched when a thread first opens, with its theme made from ours. */
export function useChatLibrary() {
  const { colors, fonts } = useTheme();
  const {
    data: library,
    error,
    refetch,
  } = useQuery({
    queryKey: ['device', 'chatLibrary'],
    queryFn: () => import('./chatLibrary'),
    networkMode: 'offlineFirst',
    staleTime: 'static',
  });

  const data = useMemo(() => {
    if (!library) return undefined;
    const { Chat, defaultTheme } = library;
    const theme = {
      ...defaultTheme,
      colors: { ...defaultTheme.colors, background: colors.background, primary: colors.primary },
      fonts: {
        ...defaultTheme.fonts,
        dateDividerTextStyle: { ...typeScale.small, ...fonts.medium, color: colors.secondary },
      },
    };
    return { Chat, theme };
  }, [library, colors, fonts]);

  return { data, error, refetch };
}
