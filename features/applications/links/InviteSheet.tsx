import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { inviteApplicant } from '@/domain/applications/operations';
import { useOperation } from '@/hooks/useOperation';

export function InviteSheet({ linkId, onClose }: { linkId: string; onClose: () => void }) {
  const form = useSchemaForm(inviteApplicant.input, { linkId, name: '', email: '' });
  return (
    <FormSheet
      title="Invite an applicant"
      form={form}
      submit={{ label: 'Send invitation' }}
      onSubmit={useOperation(inviteApplicant).mutateAsync}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" kind="name" label="Name" />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail address"
        hint="Each adult applies from an address of their own."
      />
    </FormSheet>
  );
}
