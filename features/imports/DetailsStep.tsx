import { FormProvider } from 'react-hook-form';
import { ChoiceField, DateField, FormFooter, SelectField, submitWith, TextField } from '@/components/forms';
import { Heading, Screen, Section, Stack, Text } from '@/components/ui';
import { ASSET_TYPES } from '@/domain/assets/assetType';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Omissions } from '@/domain/imports/omissions';
import { DATE_ORDERS, meaningsOf } from '@/domain/imports/spelledDates';
import { addMonths } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { AFTER_END_OPTIONS } from '../leases/existing/ExistingTerms';
import { PlaceFields } from '../properties/form/PlaceFields';
import { OwnerField } from '../properties/owners/OwnerField';
import { IMPORT_PAGE, StepProgress } from './StepProgress';
import type { ImportDetails, useDetailsForm } from './useDetailsForm';

const ASSET_TYPE_OPTIONS = ASSET_TYPES.map((value) => ({ value, label: ASSET_WORDS[value].name }));
const DATE_ORDER_HINTS = { 'month-first': 'Month first', 'day-first': 'Day first' };

interface Props {
  fileName: string;
  omissions: Omissions;
  form: ReturnType<typeof useDetailsForm>;
  onBack: () => void;
  onNext: (details: ImportDetails) => void;
}

export function DetailsStep({ fileName, omissions, form, onBack, onNext }: Props) {
  const { control } = form;
  const format = useFormat();
  const today = useToday();
  const { ambiguousDate, omitsProperty, omitsStartDate } = omissions;

  const submitDetails = submitWith(form, (details) => {
    if (ambiguousDate && !details.dateOrder)
      form.setError('dateOrder', { message: 'Choose the day that it means.' }, { shouldFocus: true });
    else onNext(details);
  });

  return (
    <Screen
      {...IMPORT_PAGE}
      subtitle={fileName}
      onBack={onBack}
      top={<StepProgress step="Details" />}
      footer={<FormFooter form={form} label="Preview" needsConnection={false} onPress={submitDetails} />}
    >
      <Stack gap="xs">
        <Heading variant="title">A few details</Heading>
        <Text tone="secondary">These apply wherever your file does not say otherwise.</Text>
      </Stack>
      {ambiguousDate && (
        <ChoiceField
          control={control}
          name="dateOrder"
          label={`Which day is ${ambiguousDate}?`}
          hint="The other dates are read the same way."
          options={DATE_ORDERS.flatMap((order) => {
            const date = meaningsOf(ambiguousDate)[order];
            return date
              ? { value: order, label: format.date(date, 'long'), hint: DATE_ORDER_HINTS[order] }
              : [];
          })}
        />
      )}
      <Section title="Properties">
        <Stack gap="lg">
          {omitsProperty && (
            <TextField
              control={control}
              name="propertyName"
              kind="name"
              label="Property name"
              hint="For the rows that name none. Without it they are left out."
            />
          )}
          <SelectField control={control} name="assetType" label="Asset type" options={ASSET_TYPE_OPTIONS} />
          <FormProvider {...form}>
            <PlaceFields keepsCurrency />
          </FormProvider>
          <OwnerField control={control} name="lessorId" label="Owner" />
        </Stack>
      </Section>
      <Section title="Leases">
        <Stack gap="lg">
          {omitsStartDate && (
            <DateField
              control={control}
              name="startDate"
              label="Lease start"
              hint="For the rows that give none. Without it they are left out."
              optional
            />
          )}
          <DateField
            control={control}
            name="billFrom"
            label="Start billing on"
            hint="Anything that fell due before this day is not charged."
            min={addMonths(today, -12)}
            max={addMonths(today, 12)}
          />
          <ChoiceField
            control={control}
            name="afterEnd"
            label="After a lease’s end date"
            options={AFTER_END_OPTIONS}
          />
        </Stack>
      </Section>
    </Screen>
  );
}
