import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { FormFooter, submitWith, useLeaveGuard, useSchemaForm } from '@/components/forms';
import { Banner, confirm, goBack, QueryScreen, Screen, toast } from '@/components/ui';
import { updateProperty } from '@/domain/properties/operations';
import { leasesWith } from '@/domain/properties/queries';
import { properties, propertyDetailsSchema, type Property } from '@/domain/properties/records';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useRows } from '@/hooks/useRecords';
import { confirmIdentifier } from './confirmIdentifier';
import { PropertyFields } from './PropertyFields';

const PAGE = { title: 'Edit property', width: 'form', back: '/properties' } as const;

const confirmCurrency = (currency: string) =>
  confirm({
    title: `Change the currency to ${currency}?`,
    message: 'Market rents are cleared, since they were in the old currency.',
    confirmLabel: 'Change currency',
  });

function EditProperty({ property }: { property: Property }) {
  const { id: propertyId, ownerId: managerId } = property;
  const hasLeases = Boolean(useRows(leasesWith({ managerId, propertyId }), { limit: 1 }).data?.length);
  const update = useOperation(updateProperty);
  const form = useSchemaForm(propertyDetailsSchema, property);
  const leave = useLeaveGuard(form.formState.isDirty);

  const save = submitWith(form, async (details) => {
    if (details.identifier !== property.identifier && !(await confirmIdentifier(details))) return;
    if (details.currency !== property.currency && !(await confirmCurrency(details.currency))) return;
    await update.mutateAsync({ ...details, propertyId });
    toast.success('Property saved');
    leave(() => goBack(`/properties/${propertyId}`));
  });

  return (
    <Screen {...PAGE} footer={<FormFooter form={form} label="Save property" onPress={save} />}>
      {hasLeases && (
        <Banner message="Leases already written keep the address, place and owner that they name." />
      )}
      <FormProvider {...form}>
        <PropertyFields hasLeases={hasLeases} />
      </FormProvider>
    </Screen>
  );
}

export function EditPropertyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...PAGE} query={useRecord(properties, id)}>
      {(property) => <EditProperty property={property} />}
    </QueryScreen>
  );
}
