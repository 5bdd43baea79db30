import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Action } from '../ui/action';
import { Button, ButtonRow } from '../ui/Button';
import { FormError } from './FormError';

/** A form screen's footer: its one button, under the reason that the last save failed. */
export function FormFooter<Values extends FieldValues, Output>({
  form,
  ...action
}: Action & { form: UseFormReturn<Values, unknown, Output> }) {
  return (
    <>
      <FormError form={form} />
      <ButtonRow>
        <Button needsConnection {...action} />
      </ButtonRow>
    </>
  );
}
