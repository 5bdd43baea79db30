import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Banner, Button, HeroPage, Spinner } from '@/components/ui';
import { redeemSignInLink } from '@/domain/account/operations';
import { accountErrors } from '@/domain/account/errors';
import { hasCode, messageOf } from '@/domain/errors/AppError';
import { signIn, useSession } from '@/hooks/useSession';
import { call } from '@/lib/call';
import { setSignInRequest, useSignInRequest } from '@/state/preferences';
import { SignInScreen } from './SignInScreen';

export function SignInLinkScreen() {
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const request = useSignInRequest();
  const uid = useSession();
  const {
    mutate: redeem,
    data,
    error,
    isError,
  } = useMutation({
    async mutationFn(link: { token: string; tapped: boolean }) {
      const { email, customToken } = await call(redeemSignInLink, {
        ...link,
        requestId: request?.requestId ?? null,
      });
      if (!customToken) return { awaitingTapBy: email };
      await signIn(customToken);
      setSignInRequest(null);
      router.replace(request?.next ?? '/');
      return null;
    },
  });

  useEffect(() => redeem({ token, tapped: false }), [redeem, token]);

  if (hasCode(error, 'link_expired', 'invalid')) {
    if (!uid) return <SignInScreen next={request?.next} problem={accountErrors.link_expired} />;
    return (
      <HeroPage
        title={accountErrors.link_expired}
        subtitle="This device is still signed in, so you may not need one."
      >
        <Button variant="gold" label="Go to Home" onPress={() => router.replace('/')} />
      </HeroPage>
    );
  }
  if (!data && !isError) {
    return (
      <HeroPage title="Welcome">
        <Spinner label="Signing you in…" />
      </HeroPage>
    );
  }
  return (
    <HeroPage
      title="Welcome"
      subtitle={data ? `Continue as ${data.awaitingTapBy} on this device.` : undefined}
    >
      {isError && <Banner tone="danger" message={messageOf(error)} />}
      <Button
        variant="gold"
        label="Sign in"
        needsConnection
        onPress={() => redeem({ token, tapped: true })}
      />
    </HeroPage>
  );
}
