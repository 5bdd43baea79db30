import { useState } from 'react';
import { CheckboxField, FormSheet, useSchemaForm } from '@/components/forms';
import { Button, Card, Divider, Heading, Icon, IconBadge, Row, Stack, Text, toast } from '@/components/ui';
import { deleteMyData } from '@/domain/privacy/operations';
import { useUser } from '@/hooks/useUser';
import { call } from '@/lib/call';
import { signOutAndClear } from '../offline/confirmSignOut';
import { CONSEQUENCES } from './consequences';

const LISTS = {
  goes: { title: 'What is deleted', icon: 'close-circle-outline', tone: 'danger' },
  stays: { title: 'What stays', icon: 'lock-closed-outline', tone: 'info' },
  follows: { title: 'What happens next', icon: 'arrow-forward-circle-outline', tone: 'warning' },
} as const;

function Consequences({ kind }: { kind: keyof typeof LISTS }) {
  const { title, icon, tone } = LISTS[kind];
  return (
    <Stack gap="sm">
      <Heading level={3} variant="body">
        {title}
      </Heading>
      {CONSEQUENCES[useUser().role][kind].map((line) => (
        <Row key={line} gap="sm" align="start">
          <Icon name={icon} tone={tone} size={20} />
          <Text grow tone="secondary">
            {line}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

function ConfirmDeletion({ onClose }: { onClose: () => void }) {
  const { email } = useUser();
  const form = useSchemaForm(deleteMyData.input, { confirmed: false });

  async function closeAccount() {
    await call(deleteMyData, { confirmed: true });
    await signOutAndClear();
    toast.success('Your account is closed. We will e-mail you when your data is deleted.');
  }

  return (
    <FormSheet
      title="Delete your data?"
      form={form}
      submit={{ label: 'Close account and delete', variant: 'danger' }}
      onSubmit={closeAccount}
      onClose={onClose}
    >
      <Text>
        The account for {email} closes now, and its data is deleted within 30 days. Download a copy first if
        you want one.
      </Text>
      <Consequences kind="follows" />
      <CheckboxField
        control={form.control}
        name="confirmed"
        label="I understand that this cannot be undone"
      />
    </FormSheet>
  );
}

export function DeleteMyData() {
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <Row gap="md" align="center">
        <IconBadge icon="trash-outline" tone="danger" />
        <Heading variant="subheading">Leave Leasemoor</Heading>
      </Row>
      <Text tone="secondary">Your account closes at once, and your data is deleted within 30 days.</Text>
      <Divider />
      <Consequences kind="goes" />
      <Divider />
      <Consequences kind="stays" />
      <Button label="Delete my data" variant="danger" needsConnection onPress={() => setConfirming(true)} />
      {confirming && <ConfirmDeletion onClose={() => setConfirming(false)} />}
    </Card>
  );
}
