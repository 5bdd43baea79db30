import { ChoiceField, DateField, FormSheet, MoneyField, TextField, useSchemaForm } from '@/components/forms';
import { toast } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { addCharge, chargeFormSchema } from '@/domain/rent/operations';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { useLeaseView } from './useLeaseView';

const KINDS = [
  { value: 'other', label: 'Fee or cost' },
  { value: 'rent', label: 'Rent' },
  { value: 'deposit', label: 'Deposit' },
];

export function ChargeSheet({ lease, onClose }: { lease: Lease; onClose: () => void }) {
  const { today } = useLeaseView(lease);
  const { requestId } = useRequestId();
  const { mutateAsync } = useOperation(addCharge);
  const form = useSchemaForm(chargeFormSchema, { type: 'other', label: '', amount: null, dueDate: today });
  const { control } = form;
  return (
    <FormSheet
      title="Add a charge"
      form={form}
      submit={{ label: 'Add charge' }}
      onSubmit={(values) =>
        mutateAsync({ ...values, requestId, leaseId: lease.id }).then(() => toast.success('Charge added'))
      }
      onClose={onClose}
    >
      <TextField control={control} name="label" label="What it is for" placeholder="Water bill, March" />
      <MoneyField control={control} name="amount" label="Amount" currency={lease.currency} />
      <DateField control={control} name="dueDate" label="Due date" />
      <ChoiceField
        control={control}
        name="type"
        label="Kind"
        options={KINDS}
        hint="A deposit is held for the tenant and never counts as income."
      />
    </FormSheet>
  );
}
