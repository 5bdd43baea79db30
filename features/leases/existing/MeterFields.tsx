import { ChoiceField, MoneyField, NumberField, TextField } from '@/components/forms';
import type { MeteredCharge } from '@/domain/leases/terms';
import type { ExistingProps } from './existingForm';

const DISTANCE_UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

interface Props extends Pick<ExistingProps, 'control'> {
  index: number;
  kind: MeteredCharge['kind'];
  currency: string;
}

export function MeterFields({ control, index, kind, currency }: Props) {
  const path = `metered.${index}` as const;
  const numberProps = { control, decimals: 1, whenEmpty: 0 };
  const rateProps = { control, name: `${path}.rate`, currency, whenEmpty: 0 } as const;
  const billedProps = { control, name: `${path}.previouslyBilled`, currency, optional: true } as const;
  switch (kind) {
    case 'mileage':
      return (
        <>
          <ChoiceField
            control={control}
            name={`${path}.unit`}
            label="Distance is in"
            options={DISTANCE_UNITS}
          />
          <NumberField {...numberProps} name={`${path}.startReading`} label="Odometer when the lease began" />
          <NumberField
            {...numberProps}
            name={`${path}.allowancePerYear`}
            label="Distance allowed each year"
          />
          <MoneyField {...rateProps} label="Charge for each mile or kilometer over" />
          <MoneyField
            {...billedProps}
            label="Excess mileage already billed"
            hint="It will not be charged again."
          />
        </>
      );
    case 'hours':
      return (
        <>
          <TextField control={control} name={`${path}.label`} label="What it is for" />
          <MoneyField {...rateProps} label="Charge for each hour" />
          <NumberField
            {...numberProps}
            name={`${path}.startReading`}
            label="Hour meter today"
            hint="Earlier hours are not charged."
          />
          <NumberField
            {...numberProps}
            name={`${path}.includedPerMonth`}
            label="Hours included each month"
            optional
          />
          <NumberField
            {...numberProps}
            name={`${path}.minimumPerMonth`}
            label="Minimum hours each month"
            optional
          />
        </>
      );
    case 'sales':
      return (
        <>
          <NumberField
            {...numberProps}
            name={`${path}.percent`}
            label="Share of gross sales"
            decimals={2}
            suffix="%"
          />
          <MoneyField
            control={control}
            name={`${path}.breakpoint`}
            label="On yearly sales above"
            hint="Left empty, it is a year’s rent divided by the share."
            currency={currency}
            optional
          />
          <MoneyField
            {...billedProps}
            label="Percentage rent already billed this lease year"
            hint="It will not be charged again. In your first sales report, enter all sales since the lease year began."
          />
        </>
      );
  }
}
