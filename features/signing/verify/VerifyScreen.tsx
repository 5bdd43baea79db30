import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { submitWith, TextField, useSchemaForm } from '@/components/forms';
import { Button, Card, PublicPage, QueryBoundary } from '@/components/ui';
import { verifyCertificate } from '@/domain/signing/operations';
import { useRead } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { Verification } from './Verification';

const NO_MATCH = {
  icon: 'help-circle-outline',
  tone: 'warning',
  title: 'No signed lease has that code',
  hint: 'Check it against the certificate of completion at the end of the PDF.',
} as const;

export function VerifyScreen() {
  const { '#': linked = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [code, setCode] = useState(linked);
  const form = useSchemaForm(verifyCertificate.input, { code });
  const verify = submitWith(form, (typed) => setCode(typed.code));
  const query = useRead(['link', 'verify', code], code ? () => call(verifyCertificate, { code }) : null);

  return (
    <PublicPage
      title="Verify a signed lease"
      subtitle="Confirm when a lease was signed, and that it has not changed. The lease itself is never shown."
      width="form"
    >
      <Card gap="lg">
        <TextField
          control={form.control}
          name="code"
          kind="code"
          label="Verification code"
          hint="It is on the certificate of completion, at the end of the PDF."
          placeholder="XXXX-XXXX-XXXX-XXXX"
          onSubmit={verify}
        />
        <Button label="Verify" icon="shield-checkmark-outline" needsConnection onPress={verify} />
      </Card>
      {code ? (
        <QueryBoundary query={query} empty={NO_MATCH}>
          {(record) => <Verification key={code} record={record} />}
        </QueryBoundary>
      ) : null}
      <Button variant="ghost" label="Lost your copy? Get it again" href="/sign" />
    </PublicPage>
  );
}
