import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, MoneyField, NumberField } from '@/components/forms';
import { Section } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { RENT_FREQUENCIES } from '@/domain/leases/terms';
import { capitalized } from '@/domain/values/text';
import type { ExistingProps } from './existingForm';

const FREQUENCIES = RENT_FREQUENCIES.map((value) => ({ value, label: capitalized(value) }));
export const AFTER_END_OPTIONS = [
  { value: 'month_to_month', label: 'Month to month' },
  { value: 'ends', label: 'It ends' },
];
const FEE_TYPES = [
  { value: 'flat', label: 'Flat amount' },
  { value: 'percent', label: 'Percentage' },
];

export function ExistingTerms({
  control,
  leased,
  onLateFeeType,
}: ExistingProps & { onLateFeeType: () => void }) {
  const { currency, assetType } = leased.property;
  const rent = capitalized(ASSET_WORDS[assetType].rent);
  const [endDate, frequency, lateFeeType] = useWatch({
    control,
    name: ['endDate', 'frequency', 'lateFeeType'],
  });
  const lateFee = {
    control,
    name: 'lateFeeValue',
    label: 'Late fee',
    hint: 'Only if the lease has one.',
    whenEmpty: 0,
    optional: true,
  } as const;
  return (
    <>
      <Section title="Term">
        <DateField control={control} name="startDate" label="Start date" />
        <DateField control={control} name="endDate" label="End date" optional />
        {endDate ? (
          <ChoiceField
            control={control}
            name="afterEnd"
            label="After the end date"
            options={AFTER_END_OPTIONS}
          />
        ) : null}
      </Section>
      <Section title="Payments">
        <MoneyField
          control={control}
          name="rentAmount"
          label={rent}
          hint="The amount of each payment today."
          currency={currency}
        />
        <ChoiceField control={control} name="frequency" label="How often is it paid?" options={FREQUENCIES} />
        {frequency === 'monthly' && (
          <NumberField control={control} name="dueDay" label="Due day of the month" />
        )}
        <NumberField control={control} name="graceDays" label="Grace period" suffix="days" whenEmpty={0} />
        <ChoiceField
          control={control}
          name="lateFeeType"
          label="Kind of late fee"
          options={FEE_TYPES}
          onChange={onLateFeeType}
        />
        {lateFeeType === 'flat' ? (
          <MoneyField {...lateFee} currency={currency} />
        ) : (
          <>
            <NumberField {...lateFee} suffix="%" decimals={2} />
            <MoneyField
              control={control}
              name="lateFeeCap"
              label="Most that one late fee can be"
              currency={currency}
              optional
            />
          </>
        )}
      </Section>
    </>
  );
}
