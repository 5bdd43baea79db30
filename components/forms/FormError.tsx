import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Banner } from '../ui/Banner';

/** Why the last save failed. */
export function FormError<Values extends FieldValues, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
