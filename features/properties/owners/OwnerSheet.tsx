import { FormSheet, SelectField, TextField, useSchemaForm } from '@/components/forms';
import { addLessor, updateLessor } from '@/domain/properties/operations';
import { lessorDetailsSchema, type Lessor } from '@/domain/properties/records';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { COUNTRY_OPTIONS } from '../../account/countries';

interface Props {
  /** The owner to edit. Without one, an owner is added. */
  lessor?: Lessor;
  onAdded?: (lessorId: string) => void;
  onClose: () => void;
}

export function OwnerSheet({ lessor, onAdded, onClose }: Props) {
  const { country } = useUser();
  const { requestId } = useRequestId();
  const add = useOperation(addLessor);
  const update = useOperation(updateLessor);
  const form = useSchemaForm(
    lessorDetailsSchema,
    lessor ?? { name: '', email: '', phone: '', noticeAddress: '', country },
  );
  const { control } = form;
  return (
    <FormSheet
      title={lessor ? 'Edit owner' : 'New owner'}
      form={form}
      submit={{ label: 'Save owner' }}
      onClose={onClose}
      onSubmit={async (details) => {
        if (lessor) return update.mutateAsync({ ...details, lessorId: lessor.id });
        const { lessorId } = await add.mutateAsync({ ...details, requestId });
        onAdded?.(lessorId);
      }}
    >
      <TextField
        control={control}
        name="name"
        label="Legal name"
        kind="name"
        hint="The person or company that leases name."
      />
      <TextField control={control} name="email" label="E-mail" kind="email" />
      <TextField control={control} name="phone" label="Phone" kind="phone" optional />
      <TextField control={control} name="noticeAddress" label="Address for notices" kind="address" optional />
      <SelectField
        control={control}
        name="country"
        label="Country"
        options={COUNTRY_OPTIONS}
        hint="Where the owner banks."
      />
    </FormSheet>
  );
}
