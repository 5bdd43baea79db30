import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { Banner, Button } from '@/components/ui';
import { SIGNING_ROLES, type SignatureBlock } from '@/domain/document/document';
import { inviteeSchema, type Invitee } from '@/domain/signing/records';
import { roleLabel } from '@/domain/signing/signatureLines';
import { useUser } from '@/hooks/useUser';

interface Props {
  /** Absent when adding someone. */
  invitee?: Invitee;
  blocks: readonly SignatureBlock[];
  onSave: (invitee: Invitee) => void;
  onClose: () => void;
}

export function SignerSheet({ invitee, blocks, onSave, onClose }: Props) {
  const user = useUser();
  const form = useSchemaForm(inviteeSchema, invitee ?? { name: '', email: '', role: 'tenant', party: '' });
  const { control } = form;
  const { role, email } = useWatch({ control });
  const roles = SIGNING_ROLES.map((value) => ({ value, label: roleLabel(blocks, value) }));

  function signInstead() {
    for (const field of ['name', 'email'] as const) form.setValue(field, user[field], { shouldDirty: true });
  }

  return (
    <FormSheet
      title={invitee ? 'Edit signer' : 'Add a signer'}
      form={form}
      submit={{ label: 'Save signer' }}
      onSubmit={onSave}
      onClose={onClose}
    >
      {invitee?.party ? (
        <Banner message={`This person signs on the line for ${invitee.party}.`} />
      ) : (
        <ChoiceField control={control} name="role" label="Signs as" options={roles} />
      )}
      <TextField control={control} name="name" kind="name" label="Name" />
      <TextField control={control} name="email" kind="email" label="E-mail address" />
      {role === 'lessor' && email !== user.email && (
        <Button variant="secondary" label="I will sign for them" onPress={signInstead} />
      )}
    </FormSheet>
  );
}
