import { router, useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import * as v from 'valibot';
import { FormFooter, submitWith, useLeaveGuard, useSchemaForm } from '@/components/forms';
import { Screen, toast } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { createProperty } from '@/domain/properties/operations';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { useUpgrade } from '../../plan/useUpgrade';
import { confirmIdentifier } from './confirmIdentifier';
import { defaultsIn } from './placeDefaults';
import { PropertyFields } from './PropertyFields';
import { UnitFields } from './UnitFields';

const propertySchema = v.omit(createProperty.input, ['requestId']);
type Typed = v.InferInput<typeof propertySchema>;

/** Units typed before the type was changed to one that has none are out of sight, so they must not count. */
const withoutHiddenUnits = (typed: Typed): Typed =>
  ASSET_WORDS[typed.assetType].unit
    ? typed
    : { ...typed, units: typed.units.slice(0, 1).map((unit) => ({ ...unit, label: '' })) };

const schema = v.pipe(v.custom<Typed>(Boolean), v.transform(withoutHiddenUnits), propertySchema);

/** The screens that send people here for a property, and expect them back with it. */
const SENDERS = new Map([
  ['lease', '/leases/new'],
  ['existing', '/leases/existing'],
]);

export function NewPropertyScreen() {
  const { then = '', ...carried } = useLocalSearchParams<{ then?: string }>();
  const user = useUser();
  const { requestId } = useRequestId();
  const create = useOperation(createProperty);
  const { withUpgrade, upgradeSheet } = useUpgrade();
  const form = useSchemaForm(schema, {
    ...defaultsIn(user.country, useFormat().timeZone),
    assetType: 'home',
    name: '',
    address: '',
    identifier: '',
    purchasePrice: null,
    lessorId: user.id,
    units: [{ label: '', marketRent: null }],
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  const save = submitWith(form, async (details) => {
    if (!(await confirmIdentifier(details))) return;
    const { propertyId } = await withUpgrade(() => create.mutateAsync({ ...details, requestId }));
    toast.success('Property added');
    const pathname = SENDERS.get(then);
    if (pathname) leave(() => router.dismissTo({ pathname, params: { ...carried, propertyId } }));
    else leave(() => router.replace(`/properties/${propertyId}`));
  });

  return (
    <Screen
      title="New property"
      width="form"
      back="/properties"
      footer={<FormFooter form={form} label="Save property" onPress={save} />}
    >
      <FormProvider {...form}>
        <PropertyFields>
          <UnitFields />
        </PropertyFields>
      </FormProvider>
      {upgradeSheet}
    </Screen>
  );
}
