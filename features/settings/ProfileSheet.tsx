import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { FormSheet, SelectField, TextField, useSchemaForm } from '@/components/forms';
import { profileSchema, users } from '@/domain/account/records';
import { useUser } from '@/hooks/useUser';
import { updateOwn } from '@/lib/records';
import { COUNTRY_OPTIONS } from '../account/countries';

const schema = v.pick(profileSchema, ['name', 'phone', 'country']);

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const user = useUser();
  const form = useSchemaForm(schema, user);
  const save = useMutation({
    mutationFn: (profile: v.InferOutput<typeof schema>) => updateOwn(users, user.id, profile),
  });
  const nameHint = user.role === 'manager' ? 'Your legal name on leases is under Owners.' : undefined;
  return (
    <FormSheet
      title="Edit profile"
      form={form}
      submit={{ label: 'Save' }}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Full name" kind="name" hint={nameHint} />
      <TextField control={form.control} name="phone" label="Phone" kind="phone" optional />
      <SelectField control={form.control} name="country" label="Country" options={COUNTRY_OPTIONS} />
    </FormSheet>
  );
}
