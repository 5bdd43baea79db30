import { CheckboxField, FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { Divider } from '@/components/ui';
import { authorizeScreening } from '@/domain/applications/operations';
import type { Consent } from '@/domain/signing/consent';
import { useOperation } from '@/hooks/useOperation';
import { Disclosures } from '../../signing/Disclosures';

interface Props {
  token: string;
  authorization: Consent;
  onClose: () => void;
}

export function AuthorizationSheet({ token, authorization, onClose }: Props) {
  const form = useSchemaForm(authorizeScreening.input, { token, agreed: false, signedName: '' });
  return (
    <FormSheet
      title="Screening authorization"
      form={form}
      submit={{ label: 'Authorize screening', variant: 'gold' }}
      onSubmit={useOperation(authorizeScreening).mutateAsync}
      onClose={onClose}
    >
      <Disclosures consent={authorization} />
      <Divider />
      <CheckboxField control={form.control} name="agreed" label={authorization.statement} />
      <TextField control={form.control} name="signedName" kind="name" label="Type your name to sign" />
    </FormSheet>
  );
}
