import type { ReactNode } from 'react';
import * as v from 'valibot';
import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { nameSchema } from '@/domain/values/text';

const formSchema = v.object({ name: nameSchema });

interface Props {
  title: string;
  name: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function TemplateNameSheet({ name, onSave, children, ...sheet }: Props) {
  const form = useSchemaForm(formSchema, { name });
  return (
    <FormSheet {...sheet} form={form} submit={{ label: 'Save' }} onSubmit={(values) => onSave(values.name)}>
      <TextField control={form.control} name="name" label="Template name" autoFocus />
      {children}
    </FormSheet>
  );
}
