import { useFieldArray, useWatch } from 'react-hook-form';
import { MoneyField, TextField, useSchemaForm } from '@/components/forms';
import { Button, Card, confirm, Grid, Row, Section, toast } from '@/components/ui';
import { rulesFor } from '@/domain/places/residentialRules';
import type { Book } from '@/domain/rent/book';
import { MAX_DEDUCTIONS, settleDeposit, settlementFormSchema } from '@/domain/tenancy/operations';
import { draftSettlement, type Deductions } from '@/domain/tenancy/settlement';
import { earlier } from '@/domain/values/dates';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';
import { ChangeScreen } from './ChangeScreen';
import { DepositCountdown } from './DepositCountdown';
import { SettlementCard } from './SettlementCard';

function getFieldHints(rules: ReturnType<typeof rulesFor>) {
  const interest = rules?.depositInterest;
  const rate = interest?.ratePercent ? ` at ${interest.ratePercent}% a year` : '';
  const when = interest?.required === 'conditional' ? ' in some cases' : '';
  return {
    deductions: rules?.depositCap.lastRentOnly
      ? `In ${rules.name} a deposit may pay only the last rent, never damage (${rules.depositCap.cite}).`
      : 'Damage and cleaning beyond ordinary wear. Anything unpaid on the ledger is deducted for you.',
    interest:
      rules && interest && interest.required !== 'no'
        ? `${rules.name} requires interest${rate}${when} (${interest.cite}).`
        : undefined,
  };
}

export function SettleDeposit({ book }: { book: Book }) {
  const { lease, arrangement, today } = book;
  const { money } = useLeaseView(lease);
  const { mutateAsync } = useOperation(settleDeposit);
  const form = useSchemaForm(settlementFormSchema, { deductions: [], interest: 0 });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' });
  const [enteredDeductions, interest] = useWatch({ control, name: ['deductions', 'interest'] });
  const deductions = enteredDeductions
    .filter(({ amount }) => amount > 0)
    .map((line) => ({ ...line, label: line.label || 'Deduction' }));
  const hints = getFieldHints(rulesFor(lease));

  async function confirmSettlement(values: Deductions) {
    const { returned, stillOwed } = draftSettlement(book, values);
    const outcome =
      stillOwed > 0
        ? `The tenant will still owe ${money(stillOwed)}.`
        : `Send the tenant ${money(returned)} yourself.`;
    const message = `${outcome} The statement cannot be changed afterwards, and tenants with an e-mail address get it now.`;
    if (!(await confirm({ title: 'Settle the deposit?', message, confirmLabel: 'Settle' }))) return;
    await mutateAsync({ ...values, leaseId: lease.id, expectedReturn: returned - stillOwed });
    toast.success('Deposit settled');
  }

  return (
    <ChangeScreen
      title="Deposit"
      lease={lease}
      form={form}
      saveLabel="Settle and send statement"
      onSave={confirmSettlement}
    >
      <DepositCountdown lease={lease} lastDay={earlier(arrangement.lastDay ?? today, today)} />
      <Section title="Deductions" hint={hints.deductions}>
        {fields.map(({ id }, index) => (
          <Card key={id} label={`Deduction ${index + 1}`} gap="xs">
            <Grid>
              <TextField
                control={control}
                name={`deductions.${index}.label`}
                label="What it is for"
                placeholder="Carpet cleaning"
              />
              <MoneyField
                control={control}
                name={`deductions.${index}.amount`}
                label="Amount"
                currency={lease.currency}
                whenEmpty={0}
              />
            </Grid>
            <Row justify="end">
              <Button compact variant="ghost" label="Remove" onPress={() => remove(index)} />
            </Row>
          </Card>
        ))}
        {fields.length < MAX_DEDUCTIONS && (
          <Button
            variant="secondary"
            icon="add"
            label="Add a deduction"
            onPress={() => append({ label: '', amount: 0 })}
          />
        )}
      </Section>
      <MoneyField
        control={control}
        name="interest"
        label="Interest owed to the tenant"
        optional
        currency={lease.currency}
        whenEmpty={0}
        hint={hints.interest}
      />
      <SettlementCard
        lease={lease}
        settlement={draftSettlement(book, { deductions, interest: interest > 0 ? interest : 0 })}
      />
    </ChangeScreen>
  );
}
