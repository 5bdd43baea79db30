import * as v from 'valibot';
import { FormSheet, MoneyField, TextField, useSchemaForm } from '@/components/forms';
import { Text, toast } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import type { BalanceAdjustment } from '@/domain/rent/manualEntries';
import { adjustBalance } from '@/domain/rent/operations';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';

const WORDS = {
  credit: {
    title: 'Add a credit',
    effect:
      'It lowers what is owed, or goes toward the next rent. No money changes hands, so it is not income.',
    example: 'Paid for the plumber',
    saveLabel: 'Add credit',
    saved: 'Credit added',
  },
  write_off: {
    title: 'Write off a debt',
    effect: 'For money you do not expect to collect. Reverse the write-off if it is paid after all.',
    example: 'Moved away, cannot be reached',
    saveLabel: 'Write off',
    saved: 'Debt written off',
  },
  refund: {
    title: 'Pay back credit',
    effect: 'Records money you have handed back yourself. It comes out of today’s income.',
    example: 'Overpaid; returned by check 1042',
    saveLabel: 'Record refund',
    saved: 'Refund recorded',
  },
};

const schema = v.pick(adjustBalance.input, ['amount', 'reason']);

interface Props {
  lease: BilledLease;
  type: BalanceAdjustment;
  onClose: () => void;
}

export function AdjustmentSheet({ lease, type, onClose }: Props) {
  const { requestId } = useRequestId();
  const { mutateAsync } = useOperation(adjustBalance);
  const form = useSchemaForm(schema, {
    amount: type === 'credit' ? null : Math.abs(lease.billing.balance),
    reason: '',
  });
  const { title, effect, example, saveLabel, saved } = WORDS[type];
  return (
    <FormSheet
      title={title}
      submit={{ label: saveLabel }}
      form={form}
      onSubmit={(values) =>
        mutateAsync({ ...values, requestId, leaseId: lease.id, type }).then(() => toast.success(saved))
      }
      onClose={onClose}
    >
      <Text tone="secondary">{effect}</Text>
      <MoneyField control={form.control} name="amount" label="Amount" currency={lease.currency} />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={example}
        hint="The tenant can see this."
      />
    </FormSheet>
  );
}
