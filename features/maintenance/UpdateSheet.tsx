import { ChoiceField, FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { changeSchema, updateMaintenance } from '@/domain/maintenance/operations';
import type { MaintenanceRequest } from '@/domain/maintenance/records';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { STATUS_OPTIONS } from './looks';

interface Props {
  request: MaintenanceRequest;
  manages: boolean;
  onClose: () => void;
}

export function UpdateSheet({ request: { id, status, contractor }, manages, onClose }: Props) {
  const { requestId } = useRequestId();
  const update = useOperation(updateMaintenance);
  const form = useSchemaForm(changeSchema, { note: '', ...(manages && { status, contractor }) });
  const { control } = form;

  return (
    <FormSheet
      title={manages ? 'Update request' : 'Add a note'}
      form={form}
      submit={{ label: 'Save' }}
      onSubmit={(change) => update.mutateAsync({ ...change, requestId, maintenanceId: id })}
      onClose={onClose}
    >
      {manages && <ChoiceField control={control} name="status" label="Status" options={STATUS_OPTIONS} />}
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="Everyone on the lease sees this."
        optional={manages}
        multiline
        rows={3}
        limit={1000}
      />
      {manages && (
        <>
          <TextField control={control} name="contractor.name" label="Contractor" kind="name" optional />
          <TextField
            control={control}
            name="contractor.phone"
            label="Contractor’s phone"
            kind="phone"
            optional
          />
        </>
      )}
    </FormSheet>
  );
}
