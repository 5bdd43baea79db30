import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { Text } from '@/components/ui';
import { declineToSign, LONGEST_REASON } from '@/domain/signing/operations';
import { useOperation } from '@/hooks/useOperation';

interface Props {
  token: string;
  sender: string;
  onClose: () => void;
}

export function DeclineSheet({ token, sender, onClose }: Props) {
  const form = useSchemaForm(declineToSign.input, { token, reason: '' });
  return (
    <FormSheet
      title="Decline to sign"
      form={form}
      submit={{ label: 'Decline', variant: 'danger' }}
      onSubmit={useOperation(declineToSign).mutateAsync}
      onClose={onClose}
    >
      <Text>
        This cancels the request for everyone. {sender} will see your reason and can send a new version.
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        rows={3}
        limit={LONGEST_REASON}
      />
    </FormSheet>
  );
}
