import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { SignInScreen } from './SignInScreen';

/** Asks for a sign-in in place of the wanted screen, so that the way back to it is never lost. */
export function SessionGate({ children }: { children: ReactNode }) {
  const uid = useSession();
  const wanted = useUnstableGlobalHref();
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (uid && !wasSignedIn) setWasSignedIn(true);

  if (uid === undefined) return null;
  if (uid === null) return wasSignedIn ? <Redirect href="/sign-in" /> : <SignInScreen next={wanted} />;
  return <Fragment key={uid}>{children}</Fragment>;
}

export function SignInRoute() {
  return useSession() ? <Redirect href="/" /> : <SignInScreen />;
}
