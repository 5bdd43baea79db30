import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { FormFooter, submitWith, useLeaveGuard } from '@/components/forms';
import { goBack, Screen, toast } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { ledgerOf } from '@/features/rent/links';

interface Props<Values extends FieldValues, Output> {
  title: string;
  lease: Lease;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: (values: Output) => Promise<unknown>;
  /** The success toast. If set, the screen closes after saving. */
  done?: string;
  children: ReactNode;
}

/** A form that changes a tenancy. */
export function ChangeScreen<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { title, lease, form, saveLabel, onSave, done, children } = props;
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const saveChange = submitWith(form, async (values) => {
    await onSave(values);
    if (!done) return;
    toast.success(done);
    leave(() => goBack(ledgerOf(lease.id)));
  });
  const footer = <FormFooter form={form} label={saveLabel} onPress={saveChange} />;
  return (
    <Screen title={title} subtitle={lease.title} back={ledgerOf(lease.id)} width="form" footer={footer}>
      {children}
    </Screen>
  );
}
