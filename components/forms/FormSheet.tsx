import type { ComponentProps, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FormError } from './FormError';
import { submitWith } from './useSchemaForm';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submit: ComponentProps<typeof Button>;
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which closes once it has been saved. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submit,
  onSubmit,
  ...sheet
}: Props<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const save = submitWith(form, async (values) => {
    await onSubmit(values);
    sheet.onClose();
  });
  const footer = (
    <>
      <FormError form={form} />
      <Button needsConnection {...submit} onPress={save} />
    </>
  );
  return <Sheet {...sheet} dirty={isDirty} footer={footer} />;
}
