import * as v from 'valibot';
import { FormSheet, SwitchField, TextField, useSchemaForm } from '@/components/forms';
import { DetailRows, Text, toast } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import type { Correction } from '@/domain/rent/corrections';
import type { Entry } from '@/domain/rent/entries';
import { titleOf } from '@/domain/rent/entryWords';
import { correctEntry } from '@/domain/rent/operations';
import { useOperation } from '@/hooks/useOperation';
import { useLeaseView } from './useLeaseView';

export const CORRECTION_WORDS = {
  waive: {
    button: { label: 'Waive', icon: 'hand-left-outline' },
    title: 'Waive this charge',
    effect: 'It stays on the ledger, marked as waived. Anything paid toward it becomes credit.',
    example: 'First time late',
    saveLabel: 'Waive charge',
    saved: 'Charge waived',
  },
  reverse: {
    button: { label: 'Reverse a mistake', icon: 'arrow-undo-outline' },
    title: 'Reverse a mistake',
    effect: 'It stays on the ledger beside its reversal, and counts as though it had never been entered.',
    example: 'Entered twice',
    saveLabel: 'Reverse entry',
    saved: 'Entry reversed',
  },
  bounce: {
    button: { label: 'Mark as bounced', icon: 'alert-circle-outline' },
    title: 'Mark as bounced',
    effect: 'What it paid is owed again, rent is late from its own due date, and the tenant is told.',
    example: 'Insufficient funds',
    saveLabel: 'Mark as bounced',
    saved: 'Marked as bounced',
  },
} as const;

const schema = v.pick(correctEntry.input, ['reason', 'chargeFee']);

interface Props {
  lease: Lease;
  entry: Entry;
  correction: Correction;
  onClose: () => void;
}

export function CorrectionSheet({ lease, entry, correction, onClose }: Props) {
  const view = useLeaseView(lease);
  const { mutateAsync } = useOperation(correctEntry);
  const offersFee = correction === 'bounce' && lease.returnedPaymentFee > 0;
  const form = useSchemaForm(schema, { reason: '', chargeFee: offersFee });
  const { title, effect, example, saveLabel, saved } = CORRECTION_WORDS[correction];
  return (
    <FormSheet
      title={title}
      submit={{ label: saveLabel }}
      form={form}
      onSubmit={(values) =>
        mutateAsync({ ...values, leaseId: lease.id, entryId: entry.id, correction }).then(() =>
          toast.success(saved),
        )
      }
      onClose={onClose}
    >
      <DetailRows rows={[{ label: titleOf(entry, view), value: view.money(entry.amount), strong: true }]} />
      <Text tone="secondary">{effect}</Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={example}
        hint="The tenant can see this."
      />
      {offersFee && (
        <SwitchField
          control={form.control}
          name="chargeFee"
          label={`Charge the lease’s ${view.money(lease.returnedPaymentFee)} returned payment fee`}
        />
      )}
    </FormSheet>
  );
}
