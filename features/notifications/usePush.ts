import { onlineManager, useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { forgetDevice, registerDevice } from '@/domain/notifications/operations';
import { appPathSchema } from '@/domain/notifications/records';
import { call } from '@/lib/call';
import { askForPush, listenForPush, pushPermission, pushToken, stopPush } from '@/lib/push';
import { queryClient } from '@/lib/queryClient';

/** The system's answer, read again whenever the user comes back from its settings. */
export function usePushPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['device', 'pushPermission'],
    queryFn: pushPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return { permission, ask: () => askForPush().then(() => refetch()) };
}

async function register() {
  const token = await pushToken();
  if (token) await call(registerDevice, { token });
  return token;
}

/** Has this device receive the account's pushes, and opens the screen that a tapped one names. */
export function usePush() {
  const { permission } = usePushPermission();
  useQuery({
    queryKey: ['device', 'pushToken'],
    queryFn: register,
    enabled: permission === 'granted',
    staleTime: 'static',
  });

  const pathname = usePathname();
  const arrived = useEffectEvent((path: unknown) => {
    void queryClient.invalidateQueries();
    return { show: path !== pathname };
  });
  useEffect(
    () =>
      listenForPush({
        onArrival: (path) => arrived(path),
        onTap: (path) => router.navigate(v.is(appPathSchema, path) ? path : '/notifications'),
      }),
    [],
  );
}

/** Neither step may keep someone from signing out, and either is enough to stop the pushes. */
export async function releaseDevice() {
  const token = queryClient.getQueryData<string | null>(['device', 'pushToken']);
  await Promise.allSettled([
    stopPush(),
    token && onlineManager.isOnline() ? call(forgetDevice, { token }) : Promise.resolve(),
  ]);
}
