import { useMutationState } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { FormFooter, submitWith, TextField, useSchemaForm } from '@/components/forms';
import { Screen, Text } from '@/components/ui';
import { acceptInvite } from '@/domain/tenants/operations';
import { useOperation } from '@/hooks/useOperation';
import { useUser } from '@/hooks/useUser';
import { ROLE_SETUP } from '../account/RoleSetupScreen';
import { INVITE_CODE_FIELD } from './inviteCodeField';

/** Where an invitation's link leads. A new account gives its code to Role setup, which shows here first. */
export function JoinScreen() {
  const { '#': code = '' } = useLocalSearchParams<{ '#'?: string }>();
  const { role, email } = useUser();
  const justSetUp = useMutationState({ filters: { mutationKey: [ROLE_SETUP, code] } }).length > 0;
  const accept = useOperation(acceptInvite);
  const form = useSchemaForm(acceptInvite.input, { code });
  const join = submitWith(form, accept.mutateAsync);

  if (code && justSetUp) return <Redirect href="/" />;
  if (accept.isSuccess) return <Redirect href={role === 'tenant' ? '/' : '/renting'} />;
  return (
    <Screen
      title="Accept an invitation"
      width="form"
      footer={<FormFooter form={form} label="Add the lease" onPress={join} />}
    >
      <Text tone="secondary">The lease is added to this account, {email}.</Text>
      <TextField control={form.control} name="code" {...INVITE_CODE_FIELD} onSubmit={join} />
    </Screen>
  );
}
