import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormSheet, MoneyField, SelectField, useSchemaForm } from '@/components/forms';
import { LoadMore } from '@/components/ui';
import { openApplications } from '@/domain/applications/operations';
import { unitsOfProperty } from '@/domain/properties/queries';
import { properties } from '@/domain/properties/records';
import { amountSchema } from '@/domain/values/money';
import { useOperation } from '@/hooks/useOperation';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { PropertyField } from '../../properties/PropertyField';

const schema = v.object({
  propertyId: v.string('Choose a property.'),
  unitId: v.string('Choose a unit.'),
  rent: amountSchema,
});

export function NewLinkSheet({
  initialPropertyId,
  onClose,
}: {
  initialPropertyId: string | null;
  onClose: () => void;
}) {
  const ownerId = useUser().id;
  const { requestId } = useRequestId();
  const opening = useOperation(openApplications);
  const form = useSchemaForm(schema, { propertyId: initialPropertyId, unitId: null, rent: null });
  const { control, setValue, resetField } = form;
  const { propertyId, unitId } = useWatch({ control });
  const property = useRecord(properties, propertyId).data;
  const paged = usePaged(propertyId ? unitsOfProperty({ ownerId, propertyId }) : null);
  const units = paged.data?.filter((unit) => unit.propertyId === propertyId) ?? [];
  const { id: chosenId, marketRent } = units.find(({ id }) => id === unitId || units.length === 1) ?? {};

  useEffect(() => {
    if (chosenId) setValue('unitId', chosenId);
    if (marketRent) setValue('rent', marketRent);
  }, [chosenId, marketRent, setValue]);

  async function open({ unitId, rent }: v.InferOutput<typeof schema>) {
    const { linkId } = await opening.mutateAsync({ requestId, unitId, rent });
    router.push(`/applications/links/${linkId}`);
  }

  return (
    <FormSheet
      title="New application link"
      form={form}
      submit={{ label: 'Create link' }}
      onSubmit={open}
      onClose={onClose}
    >
      <PropertyField
        control={control}
        name="propertyId"
        label="Property"
        onChange={() => resetField('unitId')}
      />
      {units.length > 1 && (
        <SelectField
          control={control}
          name="unitId"
          label="Unit"
          options={units.map(({ id, label }) => ({ value: id, label }))}
          listFooter={<LoadMore query={paged} />}
        />
      )}
      {property && (
        <MoneyField
          control={control}
          name="rent"
          currency={property.currency}
          label="Monthly rent"
          hint="Applicants see it, and their income is compared with it."
        />
      )}
    </FormSheet>
  );
}
