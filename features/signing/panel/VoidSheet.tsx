import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { Text } from '@/components/ui';
import { LONGEST_REASON, voidSignatureRequest } from '@/domain/signing/operations';
import { useOperation } from '@/hooks/useOperation';

interface Props {
  signatureRequestId: string;
  onClose: () => void;
}

export function VoidSheet({ signatureRequestId, onClose }: Props) {
  const form = useSchemaForm(voidSignatureRequest.input, { signatureRequestId, reason: '' });
  return (
    <FormSheet
      title="Void this request?"
      form={form}
      submit={{ label: 'Void request', variant: 'danger' }}
      onSubmit={useOperation(voidSignatureRequest).mutateAsync}
      onClose={onClose}
    >
      <Text>
        Nobody will be able to sign, and the lease becomes a draft again. Anyone who has signed will have to
        sign the next request too.
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Signers who already have a link will see it."
        optional
        multiline
        rows={2}
        limit={LONGEST_REASON}
      />
    </FormSheet>
  );
}
