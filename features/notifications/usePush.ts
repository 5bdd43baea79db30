import { onlineManager, skipToken, useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { forgetDevice, registerDevice } from '@/domain/notifications/operations';
import { appPathSchema } from '@/domain/notifications/records';
import { call } from '@/lib/call';
import type { DevicePush } from '@/lib/push';
import { queryClient } from '@/lib/queryClient';
import { services } from '@/lib/services';

const TOKEN_QUERY_KEY = ['device', 'pushToken'];

/** The system permission, refetched whenever the app returns to the foreground. Undefined without push. */
export function usePushPermission() {
  const { push } = services();
  const { data: permission, refetch } = useQuery({
    queryKey: ['device', 'pushPermission'],
    queryFn: push ? push.getPermission : skipToken,
    networkMode: 'always',
    staleTime: 0,
  });
  return { permission, requestPermission: () => push?.requestPermission().then(() => refetch()) };
}

async function registerToken(push: DevicePush) {
  const token = await push.getToken();
  await call(registerDevice, { token });
  return token;
}

/** Registers this device for the account's pushes, and navigates to the path of a tapped one. */
export function usePush() {
  const { push } = services();
  const { permission } = usePushPermission();
  useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: push && permission === 'granted' ? () => registerToken(push) : skipToken,
    staleTime: 'static',
  });

  const pathname = usePathname();
  const handleArrival = useEffectEvent((path: unknown) => {
    void queryClient.invalidateQueries();
    return { show: path !== pathname };
  });
  useEffect(
    () =>
      push?.subscribe({
        onArrival: (path) => handleArrival(path),
        onTap: (path) => router.navigate(v.is(appPathSchema, path) ? path : '/notifications'),
      }),
    [push],
  );
}

/** Either call alone stops the pushes, so a failure is ignored instead of blocking sign-out. */
export async function releaseDevice() {
  const token = queryClient.getQueryData<string>(TOKEN_QUERY_KEY);
  await Promise.allSettled([
    services().push?.unregisterDevice(),
    token && onlineManager.isOnline() ? call(forgetDevice, { token }) : Promise.resolve(),
  ]);
}
