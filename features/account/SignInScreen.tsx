import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import * as v from 'valibot';
import { FormError, submitWith, TextField, useSchemaForm } from '@/components/forms';
import { Banner, Button, HeroPage, toast } from '@/components/ui';
import { requestSignInLink } from '@/domain/account/operations';
import { call } from '@/lib/call';
import { setSignInRequest, useSignInRequest } from '@/state/preferences';
import { LegalLinks } from './LegalLinks';

const schema = v.pick(requestSignInLink.input, ['email']);

interface Props {
  /** Where the link leads when it is opened on this device. */
  next?: string;
  /** Why the last link did not work. */
  problem?: string;
}

export function SignInScreen({ next = '/', problem }: Props) {
  const earlier = useSignInRequest();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(schema, { email: earlier?.email ?? '' });

  const send = submitWith(form, async ({ email }) => {
    // Mail can arrive out of order, so every link that this device asks for must sign it in.
    const requestId = earlier?.email === email ? earlier.requestId : randomUUID();
    setSignInRequest({ email, requestId, next });
    await call(requestSignInLink, { email, requestId });
    if (sentTo) toast.success('A new link is on its way');
    setSentTo(email);
  });

  const page = { offlineNote: 'Signing in needs a connection.', below: <LegalLinks /> };

  if (sentTo) {
    return (
      <HeroPage {...page} title="Check your e-mail">
        <Banner
          tone="success"
          icon="mail-unread-outline"
          title={sentTo}
          message="Open the link we sent to sign in. It works once, for 15 minutes."
        />
        <FormError form={form} />
        <Button variant="secondary" label="Send it again" needsConnection onPress={send} />
        <Button variant="ghost" label="Use another address" onPress={() => setSentTo(null)} />
      </HeroPage>
    );
  }
  return (
    <HeroPage
      {...page}
      title="Sign in or sign up"
      subtitle="We e-mail you a secure link. There is no password to remember."
    >
      {problem ? <Banner tone="warning" icon="time-outline" title={problem} /> : null}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="name@example.com"
        onSubmit={send}
      />
      <FormError form={form} />
      <Button
        variant="gold"
        label="Send me a link"
        needsConnection
        busy={form.formState.isSubmitting}
        onPress={send}
      />
    </HeroPage>
  );
}
