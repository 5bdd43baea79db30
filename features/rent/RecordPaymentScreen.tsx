import { useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  FormError,
  MoneyField,
  SelectField,
  submitWith,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/forms';
import { Button, goBack, Screen, toast } from '@/components/ui';
import { bookOn } from '@/domain/rent/catchUp';
import type { BilledLease } from '@/domain/rent/closing';
import { METHOD_WORDS } from '@/domain/rent/entryWords';
import { paymentDates } from '@/domain/rent/manualEntries';
import { paymentFormSchema } from '@/domain/rent/operations';
import { ledgers } from '@/domain/rent/records';
import { enqueue, useQueued } from '@/features/offline/queue';
import { PhotoField } from '@/features/photos/PhotoField';
import { useOnline } from '@/hooks/useOnline';
import { useRecord } from '@/hooks/useRecords';
import { useRequestId } from '@/hooks/useRequestId';
import { LeaseGate } from './LeaseGate';
import { ledgerOf, RECORD_PAYMENT } from './links';
import { PaymentDestination } from './PaymentDestination';
import { paymentForm } from './paymentForm';
import { useLeaseView } from './useLeaseView';

const METHODS = paymentFormSchema.entries.method.options.map((value) => ({
  value,
  label: METHOD_WORDS[value],
}));

function RecordPayment({ lease }: { lease: BilledLease }) {
  const { id: leaseId, billing } = lease;
  const { money, today } = useLeaseView(lease);
  const online = useOnline();
  const ledger = useRecord(ledgers, leaseId).data;
  const { queued } = useLocalSearchParams<{ queued?: string }>();
  const refused = useQueued('payment', leaseId).find(({ id }) => id === queued)?.payload;
  const fresh = useRequestId();
  const { requestId } = refused ?? fresh;
  const payers = [...new Set(lease.parties.filter(({ role }) => role !== 'lessor').map(({ name }) => name))];

  const form = useSchemaForm(paymentForm(lease.currency), {
    amount: billing.balance > 0 ? billing.balance : null,
    date: today,
    method: 'check',
    payerName: payers[0],
    memo: '',
    photoKey: null,
    ...refused,
    chargeId: refused?.chargeId ?? '',
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = submitWith(form, async (payment) => {
    await enqueue({
      id: requestId,
      kind: 'payment',
      leaseId,
      summary: `${METHOD_WORDS[payment.method]}, ${money(payment.amount)}, from ${payment.payerName}`,
      payload: { ...payment, requestId, leaseId },
      photoKeys: payment.photoKey ? [payment.photoKey] : [],
    });
    toast.success(online ? 'Payment saved' : 'Payment queued until you are online');
    leave(() => goBack(ledgerOf(leaseId)));
  });

  return (
    <Screen
      title={RECORD_PAYMENT.label}
      subtitle={lease.title}
      back={ledgerOf(leaseId)}
      width="form"
      offlineNote="This payment will be kept on your device and sent when you are back online."
      footer={
        <>
          <FormError form={form} />
          <Button label="Record payment" onPress={save} />
        </>
      }
    >
      <MoneyField control={control} name="amount" label="Amount" currency={lease.currency} />
      <ChoiceField control={control} name="method" label="Method" options={METHODS} />
      <DateField
        control={control}
        name="date"
        label="Date received"
        {...paymentDates({ lease, arrangement: billing, today })}
      />
      {payers.length > 1 && (
        <SelectField
          control={control}
          name="payerName"
          label="Paid by"
          options={payers.map((value) => ({ value, label: value }))}
        />
      )}
      {ledger && <PaymentDestination book={bookOn(lease, ledger, today)} control={control} />}
      <TextField
        control={control}
        name="memo"
        label="Memo"
        optional
        placeholder="Check 1042"
        hint="Printed on the receipt."
      />
      <Controller
        control={control}
        name="photoKey"
        render={({ field }) => (
          <PhotoField
            label="Photo of the check"
            max={1}
            value={field.value ? [field.value] : []}
            onChange={([key]) => field.onChange(key ?? null)}
          />
        )}
      />
    </Screen>
  );
}

export const RecordPaymentScreen = () => (
  <LeaseGate title={RECORD_PAYMENT.label}>{(lease) => <RecordPayment lease={lease} />}</LeaseGate>
);
