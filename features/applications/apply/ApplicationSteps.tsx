import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormError, submitWith, useLeaveGuard, useSchemaForm } from '@/components/forms';
import { Button, ButtonRow, ProgressBar, PublicPage, Row, Text } from '@/components/ui';
import { finishedFormSchema, type ApplicationForm } from '@/domain/applications/form';
import { submitApplication } from '@/domain/applications/operations';
import type { Offer } from '@/domain/applications/records';
import { useOperation } from '@/hooks/useOperation';
import { STEPS } from './steps';
import { useAutosave } from './useAutosave';

const LAST = STEPS.length - 1;

const firstOpenStep = (saved: ApplicationForm) =>
  STEPS.findIndex(
    ({ names }, at) =>
      at === LAST || names.some((name) => !v.is(finishedFormSchema.entries[name], saved[name])),
  );

interface Props {
  token: string;
  offer: Offer;
  saved: ApplicationForm;
}

export function ApplicationSteps({ token, offer, saved }: Props) {
  const form = useSchemaForm(finishedFormSchema, saved);
  const [position, setPosition] = useState(() => firstOpenStep(saved));
  const allSaved = useAutosave(token, useWatch({ control: form.control }));
  useLeaveGuard(!allSaved);
  const submitting = useOperation(submitApplication);
  const submit = submitWith(form, (answers) => submitting.mutateAsync({ token, form: answers }));
  const { title, Fields, names } = STEPS[position] ?? STEPS[0];

  function advance() {
    form.reset(undefined, { keepValues: true });
    setPosition(position + 1);
  }
  // Submitting a step, unlike validating it, makes its errors clear as they are fixed.
  const next = form.handleSubmit(advance, (errors) => names.some((name) => errors[name]) || advance());

  const top = (
    <>
      <Row justify="between">
        <Text variant="small" weight="semibold">
          Step {position + 1} of {STEPS.length}
        </Text>
        <Text variant="small" tone="secondary">
          {allSaved ? 'Saved' : 'Not saved yet'}
        </Text>
      </Row>
      <ProgressBar label="Progress" value={(position + 1) / STEPS.length} />
    </>
  );
  const footer = (
    <>
      <FormError form={form} />
      <ButtonRow>
        {position > 0 && (
          <Button variant="secondary" label="Back" onPress={() => setPosition(position - 1)} />
        )}
        {position < LAST && <Button label="Next" onPress={next} />}
        {position === LAST && (
          <Button variant="gold" label="Submit application" needsConnection onPress={submit} />
        )}
      </ButtonRow>
    </>
  );
  return (
    <PublicPage
      key={position}
      title={title}
      subtitle={`Application for ${offer.title}`}
      width="form"
      top={top}
      footer={footer}
    >
      <Fields control={form.control} offer={offer} />
    </PublicPage>
  );
}
