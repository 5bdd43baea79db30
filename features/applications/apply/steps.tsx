import { useFieldArray, type Control } from 'react-hook-form';
import { ChoiceField, DateField, MoneyField, TextField } from '@/components/forms';
import { Button, Card } from '@/components/ui';
import {
  MAX_ADDRESSES,
  MAX_REFERENCES,
  NO_ADDRESS,
  STAYS,
  TERM_MONTHS,
  type FinishedForm,
} from '@/domain/applications/form';
import type { Offer } from '@/domain/applications/records';
import { todayIn } from '@/domain/values/dates';
import { now } from '@/lib/services';

interface StepProps {
  control: Control<FinishedForm>;
  offer: Offer;
}

const TERMS = TERM_MONTHS.map((value) => ({ value, label: `${value} months` }));
const STAY_OPTIONS = STAYS.map((value) => ({ value, label: value }));
const ADD = { variant: 'secondary', icon: 'add-outline' } as const;
const REMOVE = { variant: 'ghost', icon: 'trash-outline', compact: true } as const;

const Identity = ({ control, offer }: StepProps) => (
  <>
    <TextField control={control} name="name" kind="name" label="Full legal name" />
    <TextField control={control} name="phone" kind="phone" label="Phone" optional />
    <DateField
      control={control}
      name="startDate"
      label="Preferred start date"
      min={todayIn(offer.timeZone, now())}
    />
    <ChoiceField control={control} name="termMonths" label="Preferred length" options={TERMS} />
  </>
);

const Income = ({ control, offer }: StepProps) => (
  <>
    <MoneyField
      control={control}
      name="income"
      currency={offer.currency}
      label="Monthly income before tax"
      hint="Count everything you would like considered, such as pay, pensions, benefits and vouchers."
    />
    <TextField control={control} name="incomeSource" label="Employer or other source" optional />
    <TextField
      control={control}
      name="incomeContact"
      label="Who can confirm it"
      hint="A name, with a phone number or e-mail address."
      optional
    />
  </>
);

function History({ control }: StepProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'addresses' });
  return (
    <>
      {fields.map(({ id }, at) => (
        <Card key={id} gap="lg">
          <TextField
            control={control}
            name={`addresses.${at}.address`}
            kind="address"
            label={at === 0 ? 'Current address' : 'Earlier address'}
          />
          <ChoiceField
            control={control}
            name={`addresses.${at}.stay`}
            label="Time there"
            options={STAY_OPTIONS}
          />
          <TextField
            control={control}
            name={`addresses.${at}.landlord`}
            label="Landlord and contact"
            optional
          />
          {at > 0 && <Button {...REMOVE} label="Remove address" onPress={() => remove(at)} />}
        </Card>
      ))}
      {fields.length < MAX_ADDRESSES && (
        <Button {...ADD} label="Add an earlier address" onPress={() => append(NO_ADDRESS)} />
      )}
    </>
  );
}

function References({ control }: StepProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'references' });
  return (
    <>
      {fields.map(({ id }, at) => (
        <Card key={id} gap="lg">
          <TextField control={control} name={`references.${at}.name`} kind="name" label="Reference’s name" />
          <TextField control={control} name={`references.${at}.contact`} label="Phone or e-mail" />
          <Button {...REMOVE} label="Remove reference" onPress={() => remove(at)} />
        </Card>
      ))}
      {fields.length < MAX_REFERENCES && (
        <Button {...ADD} label="Add a reference" onPress={() => append({ name: '', contact: '' })} />
      )}
      <TextField
        control={control}
        name="note"
        label="Anything to add"
        hint="Leave out your birth date and any id number. We never ask for them."
        optional
        multiline
        rows={3}
      />
    </>
  );
}

export const STEPS = [
  { title: 'About you', Fields: Identity, names: ['name', 'phone', 'startDate', 'termMonths'] },
  { title: 'Your income', Fields: Income, names: ['income', 'incomeSource', 'incomeContact'] },
  { title: 'Address history', Fields: History, names: ['addresses'] },
  { title: 'References', Fields: References, names: ['references', 'note'] },
] as const;
