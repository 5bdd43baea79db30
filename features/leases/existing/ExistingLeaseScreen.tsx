import { router } from 'expo-router';
import { useState } from 'react';
import {
  DateField,
  FormFooter,
  MoneyField,
  submitWith,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/forms';
import { Screen, Section, Text, toast } from '@/components/ui';
import type { LeasedUnit } from '@/domain/leases/knownFacts';
import { MAX_BODY_CHARACTERS } from '@/domain/leases/records';
import { addExistingLease } from '@/domain/rent/operations';
import { dayOfMonth, todayIn } from '@/domain/values/dates';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { now } from '@/lib/services';
import { UnitPicker } from '../UnitPicker';
import { useUnitChoice } from '../useUnitChoice';
import { ExistingCharges } from './ExistingCharges';
import { existingDefaults, existingSchema } from './existingForm';
import { ExistingTenants } from './ExistingTenants';
import { ExistingTerms } from './ExistingTerms';

const PAGE = { title: 'Add an existing lease', width: 'form', back: '/leases' } as const;

const introduction = (
  <>
    <Text tone="secondary">
      For a lease that is already signed. Nothing is sent for signature, and no past rent is charged.
    </Text>
    <UnitPicker addHref="/properties/new?then=existing" />
  </>
);

function ExistingLease({ leased, isChosen }: { leased: LeasedUnit; isChosen: boolean }) {
  const { currency, timeZone } = leased.property;
  const today = todayIn(timeZone, now());
  const form = useSchemaForm(existingSchema(today), existingDefaults(leased, today));
  const { control } = form;
  const { requestId } = useRequestId();
  const addLease = useOperation(addExistingLease);
  const leave = useLeaveGuard(form.formState.isDirty);

  const saveLease = submitWith(
    form,
    async ({ tenants, billFrom, openingBalance, depositHeld, body, ...values }) => {
      const monthsRunFromDueDay =
        values.frequency === 'monthly' && values.dueDay > 1 && dayOfMonth(values.startDate) === values.dueDay;
      const terms = { ...values, currency, deposit: depositHeld, monthsRunFromDueDay };
      const { leaseId } = await addLease.mutateAsync({
        requestId,
        unitId: leased.unit.id,
        tenants,
        terms,
        billFrom,
        openingBalance,
        depositHeld,
        body,
      });
      toast.success('Lease added');
      leave(() => router.replace(`/leases/${leaseId}`));
    },
  );

  function clearLateFee() {
    form.setValue('lateFeeValue', 0);
    form.setValue('lateFeeCap', null);
  }

  const footer = <FormFooter form={form} label="Add lease" disabled={!isChosen} onPress={saveLease} />;
  return (
    <Screen {...PAGE} footer={footer}>
      {introduction}
      <ExistingTenants control={control} leased={leased} />
      <ExistingTerms control={control} leased={leased} onLateFeeType={clearLateFee} />
      <ExistingCharges control={control} leased={leased} />
      <Section title="Where things stand">
        <DateField
          control={control}
          name="billFrom"
          label="Start billing on"
          hint="Anything that fell due before this day is not charged."
        />
        <MoneyField
          control={control}
          name="openingBalance"
          label="Opening balance"
          hint="What is owed now. Use a minus sign if they have paid ahead."
          currency={currency}
          whenEmpty={0}
          signed
        />
        <MoneyField
          control={control}
          name="depositHeld"
          label="Deposit already held"
          currency={currency}
          whenEmpty={0}
        />
      </Section>
      <Section title="The document">
        <TextField
          control={control}
          name="body"
          label="Lease text"
          hint="Paste it to read it here and review it with Copilot."
          optional
          multiline
          limit={MAX_BODY_CHARACTERS}
        />
      </Section>
    </Screen>
  );
}

export function ExistingLeaseScreen() {
  const { leased } = useUnitChoice();
  // The form stays up while another property is being picked, so that nothing values is lost.
  const [last, setLast] = useState(leased);
  if (leased && leased.unit.id !== last?.unit.id) setLast(leased);
  return last ? (
    <ExistingLease leased={last} isChosen={leased !== null} />
  ) : (
    <Screen {...PAGE}>{introduction}</Screen>
  );
}
