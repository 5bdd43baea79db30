import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { messageOf } from '@/domain/errors/AppError';

/** A form starts with some answers missing, which its schema would refuse. */
type Unfinished<Values> = { [Key in keyof Values]?: Unfinished<Values[Key]> | null };

export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  defaults: NoInfer<Unfinished<Values>>,
) {
  return useForm<Values, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaults as DefaultValues<Values>,
  });
}

const submitting = new WeakSet<object>();

/** Validates, then saves, one submission at a time. A failed save keeps the answers and shows in `FormError`. */
export function submitWith<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
) {
  return async () => {
    if (submitting.has(form.control)) return;
    submitting.add(form.control);
    try {
      await form.handleSubmit((values) => save(values))();
    } catch (error) {
      form.setError('root', { message: messageOf(error) });
    } finally {
      submitting.delete(form.control);
    }
  };
}
