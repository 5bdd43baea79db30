import { FormSheet, MoneyField, TextField, useSchemaForm } from '@/components/forms';
import { ASSET_WORDS } from '@/domain/assets/words';
import { addUnit, updateUnit } from '@/domain/properties/operations';
import { unitDetailsSchema, type Property, type UnitDetails } from '@/domain/properties/records';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';

/** A unit to edit or, with no id, what to suggest for a new one. */
export type UnitDraft = UnitDetails & { id?: string };

interface Props {
  property: Property;
  unit: UnitDraft;
  onClose: () => void;
}

export function UnitSheet({ property, unit: { id: unitId, label, marketRent }, onClose }: Props) {
  const { requestId } = useRequestId();
  const add = useOperation(addUnit);
  const update = useOperation(updateUnit);
  const form = useSchemaForm(unitDetailsSchema, { label, marketRent });
  const word = ASSET_WORDS[property.assetType].unit;
  return (
    <FormSheet
      title={`${unitId ? 'Edit' : 'New'} ${word ?? 'market rent'}`}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
      onSubmit={(details) =>
        unitId
          ? update.mutateAsync({ ...details, unitId })
          : add.mutateAsync({ ...details, requestId, propertyId: property.id })
      }
    >
      {word || label ? <TextField control={form.control} name="label" label="Name" kind="name" /> : null}
      <MoneyField
        control={form.control}
        name="marketRent"
        label="Market rent"
        currency={property.currency}
        suffix="a month"
        optional
        hint="A new lease starts from this. It changes no existing lease."
      />
    </FormSheet>
  );
}
