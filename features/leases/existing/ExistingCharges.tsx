import { useFieldArray } from 'react-hook-form';
import { MoneyField, TextField } from '@/components/forms';
import { Button, Card, Section } from '@/components/ui';
import type { AssetType } from '@/domain/assets/assetType';
import type { MeteredCharge } from '@/domain/leases/terms';
import type { ExistingProps } from './existingForm';
import { MeterFields } from './MeterFields';

const MAX_EXTRAS = 20;

interface MeterOption {
  addLabel: string;
  maxCount: number;
  defaults: MeteredCharge;
}

const HOURS_OPTION: MeterOption = {
  addLabel: 'Add an hourly charge',
  maxCount: 5,
  defaults: {
    kind: 'hours',
    label: 'Hourly rent',
    startReading: 0,
    includedPerMonth: 0,
    minimumPerMonth: 0,
    rate: 0,
  },
};

const METER_OPTIONS: Partial<Record<AssetType, MeterOption>> = {
  vehicle: {
    addLabel: 'Add a mileage limit',
    maxCount: 1,
    defaults: { kind: 'mileage', unit: 'mi', startReading: 0, allowancePerYear: 12_000, rate: 0 },
  },
  retail: {
    addLabel: 'Add percentage rent',
    maxCount: 1,
    defaults: { kind: 'sales', percent: 0, breakpoint: null },
  },
  boat: HOURS_OPTION,
  aircraft: HOURS_OPTION,
  equipment: HOURS_OPTION,
};

/** The recurring and metered charges that the lease bills in addition to rent. */
export function ExistingCharges({ control, leased }: ExistingProps) {
  const { currency, assetType } = leased.property;
  const extras = useFieldArray({ control, name: 'extras' });
  const meters = useFieldArray({ control, name: 'metered' });
  const meterOption = METER_OPTIONS[assetType];
  return (
    <Section title="Other charges" hint="Only those that the lease provides for.">
      {extras.fields.map(({ id }, index) => (
        <Card key={id} label={`Regular charge ${index + 1}`} gap="lg">
          <TextField
            control={control}
            name={`extras.${index}.label`}
            label="What it is for"
            placeholder="Parking"
          />
          <MoneyField
            control={control}
            name={`extras.${index}.amount`}
            label="Amount"
            hint="Billed with each payment."
            currency={currency}
            whenEmpty={0}
          />
          <Button compact variant="ghost" icon="close" label="Remove" onPress={() => extras.remove(index)} />
        </Card>
      ))}
      {meters.fields.map(({ id, kind }, index) => (
        <Card key={id} label={`Metered charge ${index + 1}`} gap="lg">
          <MeterFields control={control} index={index} kind={kind} currency={currency} />
          <Button compact variant="ghost" icon="close" label="Remove" onPress={() => meters.remove(index)} />
        </Card>
      ))}
      {extras.fields.length < MAX_EXTRAS && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a regular charge"
          onPress={() => extras.append({ label: '', amount: 0 })}
        />
      )}
      {meterOption && meters.fields.length < meterOption.maxCount && (
        <Button
          variant="secondary"
          icon="add"
          label={meterOption.addLabel}
          onPress={() => meters.append(meterOption.defaults)}
        />
      )}
    </Section>
  );
}
