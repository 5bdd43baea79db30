import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, Row, Screen, Stack, toast } from '@/components/ui';
import { calculate, CALCULATORS, inputsUsed } from '@/domain/calculators/calculators';
import {
  calcResults,
  CALCULATOR_KINDS,
  type CalculatorInputs,
  type CalculatorKind,
} from '@/domain/calculators/records';
import { placeOf } from '@/domain/places/place';
import { properties } from '@/domain/properties/records';
import { todayIn } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { createOwn } from '@/lib/records';
import { now } from '@/lib/services';
import { PropertyInput } from '../properties/PropertyField';
import { CalculatorInput } from './CalculatorInput';
import { LocalCap } from './LocalCap';
import { Result, Working } from './Outcome';

function Calculator({ kind, startPropertyId }: { kind: CalculatorKind; startPropertyId: string | null }) {
  const user = useUser();
  const { locale, timeZone } = useFormat();
  const { requestId, renewRequestId } = useRequestId();
  const [propertyId, setPropertyId] = useState(startPropertyId);
  const [typed, setTyped] = useState<CalculatorInputs>({});
  const { data: property, isLoading } = useRecord(properties, propertyId);

  const calculator = CALCULATORS[kind];
  const { currency } = property ?? placeOf(user.country);
  const inputs = {
    ...calculator.defaults?.(todayIn(timeZone, now())),
    purchasePrice: property?.purchasePrice,
    ...typed,
  };
  const calculation = { kind, currency, inputs: inputsUsed(kind, inputs) };
  const result = calculate(kind, inputs, currency, locale);

  const saving = useMutation({
    mutationFn: (value: number) =>
      createOwn(calcResults, {
        ...calculation,
        id: requestId,
        ownerId: user.id,
        propertyId,
        output: { value },
        createdAt: now(),
      }),
    onSuccess() {
      renewRequestId();
      toast.success(property ? `Saved to ${property.name}` : 'Saved');
    },
  });

  function change(edit: () => void) {
    saving.reset();
    edit();
  }

  return (
    <Screen
      title={calculator.title}
      back="/calculators"
      width="form"
      footer={
        <Row gap="md">
          <Stack grow>
            <Result {...calculation} />
          </Stack>
          <Button
            compact
            needsConnection
            label={saving.isSuccess ? 'Saved' : 'Save'}
            icon={saving.isSuccess ? 'checkmark' : 'bookmark-outline'}
            disabled={!result.ok || saving.isSuccess || isLoading}
            onPress={() => result.ok && saving.mutateAsync(result.value.value)}
          />
        </Row>
      }
    >
      <PropertyInput
        label="Property"
        noneLabel="No property"
        hint="Sets the currency and local rules, and keeps the saved result."
        value={propertyId}
        onChange={(id) => change(() => setPropertyId(id))}
      />
      {calculator.fields(inputs).map((field) => (
        <CalculatorInput
          key={field.name}
          field={field}
          currency={currency}
          value={inputs[field.name]}
          onChange={(value) => change(() => setTyped((others) => ({ ...others, [field.name]: value })))}
        />
      ))}
      <Working {...calculation} />
      {property && <LocalCap kind={kind} property={property} inputs={inputs} />}
    </Screen>
  );
}

export function CalculatorScreen() {
  const params = useLocalSearchParams<{ kind: string; propertyId?: string }>();
  const kind = CALCULATOR_KINDS.find((known) => known === params.kind);
  return kind ? (
    <Calculator key={kind} kind={kind} startPropertyId={params.propertyId ?? null} />
  ) : (
    <Redirect href="/calculators" />
  );
}
