import { useMutation } from '@tanstack/react-query';
import { useGlobalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  ChoiceField,
  FormError,
  SelectField,
  submitWith,
  TextField,
  useSchemaForm,
} from '@/components/forms';
import { Button, HeroPage, type Option } from '@/components/ui';
import { setUpManager, setUpTenant } from '@/domain/account/operations';
import { signOut } from '@/hooks/useSession';
import { call } from '@/lib/call';
import { INVITE_CODE_FIELD } from '../tenants/inviteCodeField';
import { COUNTRY_OPTIONS, deviceCountry } from './countries';

const schema = v.variant('role', [
  v.object({ role: v.literal('manager'), ...setUpManager.input.entries }),
  v.object({ role: v.literal('tenant'), ...setUpTenant.input.entries }),
]);

const ROLES: Option[] = [
  {
    value: 'manager',
    label: 'Manager',
    hint: 'I own or manage something that I lease out',
    icon: 'business-outline',
  },
  { value: 'tenant', label: 'Tenant', hint: 'I have an invite code from my manager', icon: 'key-outline' },
];

export const ROLE_SETUP = 'roleSetup';

export function RoleSetupScreen() {
  const { '#': code = '' } = useGlobalSearchParams<{ '#'?: string }>();
  const setUp = useMutation({
    mutationKey: [ROLE_SETUP, code],
    mutationFn: (profile: v.InferOutput<typeof schema>) =>
      profile.role === 'tenant' ? call(setUpTenant, profile) : call(setUpManager, profile),
  });
  const defaults = { role: code ? 'tenant' : 'manager', name: '', country: deviceCountry(), code } as const;
  const form = useSchemaForm(schema, defaults);
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const finish = submitWith(form, setUp.mutateAsync);

  return (
    <HeroPage
      title="Set up your account"
      below={<Button variant="ghost" label="Sign out" onPress={signOut} />}
    >
      <TextField
        control={control}
        name="name"
        label="Full name"
        kind="name"
        hint="As it should appear on a lease."
      />
      <ChoiceField control={control} name="role" label="Role" options={ROLES} />
      {role === 'tenant' && <TextField control={control} name="code" {...INVITE_CODE_FIELD} />}
      <SelectField control={control} name="country" label="Country" options={COUNTRY_OPTIONS} />
      <FormError form={form} />
      <Button variant="gold" label="Continue" needsConnection onPress={finish} />
    </HeroPage>
  );
}
