import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { Text } from '@/components/ui';
import { correctSignerAddress } from '@/domain/signing/operations';
import type { Signer } from '@/domain/signing/records';
import { useOperation } from '@/hooks/useOperation';

export function AddressSheet({ signer, onClose }: { signer: Signer; onClose: () => void }) {
  const { id: signerId, requestId: signatureRequestId, name, email, status } = signer;
  const form = useSchemaForm(correctSignerAddress.input, { signatureRequestId, signerId, email });
  const waiting = status === 'waiting';
  return (
    <FormSheet
      title="Correct address"
      form={form}
      submit={{ label: waiting ? 'Save' : 'Save and resend' }}
      onSubmit={useOperation(correctSignerAddress).mutateAsync}
      onClose={onClose}
    >
      <Text>
        {name} gets {waiting ? 'a link when it is their turn' : 'a new link, and the old one stops working'}.
        The text of the lease does not change.
      </Text>
      <TextField control={form.control} name="email" kind="email" label="E-mail address" autoFocus />
    </FormSheet>
  );
}
