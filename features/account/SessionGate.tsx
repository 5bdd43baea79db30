import { useLinkingURL } from 'expo-linking';
import { Redirect, useLocalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { buildSignInHref, parseReturnHref, type SignInParams } from '@/domain/account/returnHref';
import { useSession } from '@/hooks/useSession';
import { services } from '@/lib/services';
import { SignInScreen } from './SignInScreen';

/** The href at first render. The router drops a nested route while its navigator is not mounted. */
function useRequestedHref() {
  const routerHref = useUnstableGlobalHref();
  // Android resolves the launch URL asynchronously, so `routerHref` is empty on a cold start.
  const launchUrl = useLinkingURL();
  const { appUrl } = services();
  const launchHref = launchUrl?.startsWith(`${appUrl}/`) ? launchUrl.slice(appUrl.length) : '/';
  const [requestedHref] = useState(routerHref || launchHref);
  return requestedHref;
}

/** Renders `children` for a signed-in account. Otherwise redirects to Sign-in, keeping the requested href. */
export function SessionGate({ children }: { children: ReactNode }) {
  const uid = useSession();
  const requestedHref = useRequestedHref();
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (uid && !wasSignedIn) setWasSignedIn(true);

  if (uid === null) return <Redirect href={buildSignInHref(wasSignedIn ? '/' : requestedHref)} />;
  return <Fragment key={uid}>{children}</Fragment>;
}

export function SignInRoute() {
  const returnHref = parseReturnHref(useLocalSearchParams<SignInParams>());
  return useSession() ? <Redirect href={returnHref} /> : <SignInScreen next={returnHref} />;
}
