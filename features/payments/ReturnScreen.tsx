import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Button, HeroPage } from '@/components/ui';

const RETURN_PATH = /^\/(leases|payouts)\/[\w/?=-]+$/;

const openApp = (path: string) => window.location.assign(`leasemoor:/${path}`);

/** The payment service returns a phone's user to this web page, which hands them on to the app. */
export function ReturnScreen() {
  const { to = '' } = useLocalSearchParams<{ to?: string }>();
  const path = RETURN_PATH.test(to) ? to : '/';
  const inBrowser = Platform.OS === 'web';
  useEffect(() => {
    if (inBrowser && path !== '/') openApp(path);
  }, [inBrowser, path]);

  if (!inBrowser) return <Redirect href={path} />;
  return (
    <HeroPage title="Back to Leasemoor" subtitle="You can close this page. The app shows how it went.">
      <Button variant="gold" label="Open the app" onPress={() => openApp(path)} />
    </HeroPage>
  );
}
