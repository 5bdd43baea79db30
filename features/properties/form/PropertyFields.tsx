import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { ChoiceField, MoneyField, SelectField, TextField } from '@/components/forms';
import { Banner, Section, Stack } from '@/components/ui';
import { ASSET_TYPES } from '@/domain/assets/assetType';
import { checkIdentifier } from '@/domain/assets/identifiers';
import { ASSET_WORDS } from '@/domain/assets/words';
import { COUNTRIES } from '@/domain/places/place';
import type { PropertyDetails } from '@/domain/properties/records';
import { ASSET_ICONS } from '../assetIcons';
import { OwnerField } from '../owners/OwnerField';
import { PlaceFields } from './PlaceFields';

const TYPE_OPTIONS = ASSET_TYPES.map((type) => ({
  value: type,
  label: ASSET_WORDS[type].name,
  icon: ASSET_ICONS[type],
}));
const CURRENCY_OPTIONS = [...new Set(COUNTRIES.map(({ currency }) => currency))]
  .sort()
  .map((code) => ({ value: code, label: code }));
const FIXED = { disabled: true, hint: 'Fixed, because this property has leases.' };

interface Props {
  hasLeases?: boolean;
  /** The units of a new property. */
  children?: ReactNode;
}

export function PropertyFields({ hasLeases = false, children }: Props) {
  const { control } = useFormContext<PropertyDetails>();
  const { touchedFields } = useFormState({ control, name: 'identifier' });
  const [assetType, identifier, currency] = useWatch({
    control,
    name: ['assetType', 'identifier', 'currency'],
  });
  const words = ASSET_WORDS[assetType];
  const doubt = words.identifier && touchedFields.identifier && checkIdentifier(assetType, identifier).doubt;
  const typeField = { control, name: 'assetType', label: 'Asset type', options: TYPE_OPTIONS } as const;

  return (
    <>
      {hasLeases ? <SelectField {...typeField} {...FIXED} /> : <ChoiceField {...typeField} layout="tiles" />}
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        hint="What you call it in your lists."
      />
      {words.identifier && (
        <TextField control={control} name="identifier" kind="code" optional {...words.identifier} />
      )}
      {doubt ? <Banner tone="warning" message={doubt} /> : null}
      {words.hasAddress && (
        <TextField
          control={control}
          name="address"
          label="Address"
          kind="address"
          optional
          placeholder="Street, city and postal code"
        />
      )}
      <PlaceFields keepsCurrency={hasLeases} />
      {children}
      <Section title="Ownership">
        <Stack gap="lg">
          <OwnerField
            control={control}
            name="lessorId"
            label="Owner"
            hint="Named on new leases, and paid their rent."
          />
          <SelectField
            control={control}
            name="currency"
            label="Currency"
            options={CURRENCY_OPTIONS}
            {...(hasLeases && FIXED)}
          />
          <MoneyField
            control={control}
            name="purchasePrice"
            label="Purchase price"
            currency={currency}
            optional
            hint="Used for your return on investment."
          />
        </Stack>
      </Section>
    </>
  );
}
