import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FormError,
  MoneyField,
  SelectField,
  submitWith,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/forms';
import { Button, confirm, goBack, Screen, toast } from '@/components/ui';
import { AppError } from '@/domain/errors/AppError';
import { placeOf } from '@/domain/places/place';
import { properties } from '@/domain/properties/records';
import { CATEGORIES, EXPENSE_CATEGORIES } from '@/domain/reports/categories';
import { expenseDetailsSchema, MAX_NOTE_CHARACTERS, type Expense } from '@/domain/reports/records';
import { amountProblem } from '@/domain/values/money';
import { useRecord } from '@/hooks/useRecords';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { PhotoField } from '../../photos/PhotoField';
import { PropertyField } from '../../properties/PropertyField';
import { CATEGORY_ICONS } from './categoryIcons';
import { deleteExpense, saveExpense } from './expenseWrites';

interface Props {
  start: { [Field in keyof typeof expenseDetailsSchema.entries]: Expense[Field] | null };
  saved?: Expense;
}

const categoryOptions = (country: string) =>
  EXPENSE_CATEGORIES.map((value) => {
    const { label, taxLine } = CATEGORIES[value];
    return {
      value,
      label,
      icon: CATEGORY_ICONS[value],
      hint: country === 'US' && taxLine ? `Schedule E, line ${taxLine}` : undefined,
    };
  });

export function ExpenseForm({ start, saved }: Props) {
  const user = useUser();
  const { requestId } = useRequestId();
  const form = useSchemaForm(expenseDetailsSchema, start);
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const [propertyId, receiptKey] = useWatch({ control, name: ['propertyId', 'receiptKey'] });
  const property = useRecord(properties, propertyId);
  // An expense stays with the owner and currency that its property had when it was recorded.
  const booked = saved?.propertyId === propertyId ? saved : property.data;

  function finish(message: string) {
    toast.success(message);
    leave(() => goBack('/expenses'));
  }
  const saving = useMutation({ mutationFn: (expense: Expense) => saveExpense(expense, saved) });
  const deleting = useMutation({
    mutationFn: (expense: Expense) => deleteExpense(expense).then(() => finish('Expense deleted')),
  });

  const save = submitWith(form, async (details) => {
    const { lessorId, currency } = booked ?? (await property.refetch({ throwOnError: true })).data ?? {};
    if (!lessorId || !currency) throw new AppError('not_found');
    const message = amountProblem(details.amount, currency);
    if (message) return form.setError('amount', { message }, { shouldFocus: true });
    await saving.mutateAsync({
      ...details,
      id: saved?.id ?? requestId,
      ownerId: user.id,
      lessorId,
      currency,
    });
    finish('Expense saved');
  });

  async function remove(expense: Expense) {
    const question = { title: 'Delete this expense?', message: 'It will no longer count in your reports.' };
    if (await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))
      await deleting.mutateAsync(expense);
  }

  return (
    <Screen
      title={saved ? 'Edit expense' : 'New expense'}
      back="/expenses"
      width="form"
      menu={[
        saved && {
          label: 'Delete',
          icon: 'trash-outline',
          destructive: true,
          needsConnection: true,
          onPress: () => remove(saved),
        },
      ]}
      footer={
        <>
          <FormError form={form} />
          <Button label="Save expense" needsConnection onPress={save} />
        </>
      }
    >
      <PropertyField control={control} name="propertyId" label="Property" />
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        currency={(booked ?? placeOf(user.country)).currency}
      />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={categoryOptions(user.country)}
      />
      <DateField control={control} name="date" label="Date paid" />
      <TextField
        control={control}
        name="note"
        label="Note"
        optional
        multiline
        rows={2}
        limit={MAX_NOTE_CHARACTERS}
      />
      <PhotoField
        label="Receipt"
        max={1}
        value={receiptKey ? [receiptKey] : []}
        onChange={([key = null]) => form.setValue('receiptKey', key, { shouldDirty: true })}
      />
    </Screen>
  );
}
