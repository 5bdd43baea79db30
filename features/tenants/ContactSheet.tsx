import { useMutation } from '@tanstack/react-query';
import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { contactFields } from '@/domain/tenants/contactFields';
import { contactSchema, tenants, type Contact, type Tenant } from '@/domain/tenants/records';
import { updateOwn } from '@/lib/records';

export function ContactSheet({ tenant, onClose }: { tenant: Tenant; onClose: () => void }) {
  const form = useSchemaForm(contactSchema, tenant);
  const save = useMutation({
    mutationFn: (contact: Contact) => updateOwn(tenants, tenant.id, contactFields(contact)),
  });
  const emailField = tenant.userId
    ? { disabled: true, hint: 'They have joined, so mail goes to their own account.' }
    : { optional: true, hint: 'Reminders, receipts and the invitation go here.' };
  return (
    <FormSheet
      title="Edit tenant"
      form={form}
      submit={{ label: 'Save' }}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        hint="A signed lease keeps the name it was signed with."
      />
      <TextField control={form.control} name="email" label="E-mail" kind="email" {...emailField} />
      <TextField control={form.control} name="phone" label="Phone" kind="phone" optional />
    </FormSheet>
  );
}
