import { expenses, type Expense } from '@/domain/reports/records';
import { storePhotos } from '@/lib/photos/storePhotos';
import { createOwn, deleteOwn } from '@/lib/records';
import { services } from '@/lib/services';

async function removeReceipt(key: string | null | undefined) {
  if (key) await services().media?.remove(key);
}

/** Writes the whole record under its id, so a repeat after a lost reply adds nothing. */
export async function saveExpense(expense: Expense, before?: Expense) {
  const receiptChanged = expense.receiptKey !== before?.receiptKey;
  if (receiptChanged && expense.receiptKey) await storePhotos([expense.receiptKey]);
  await createOwn(expenses, expense);
  if (receiptChanged) await removeReceipt(before?.receiptKey);
}

export async function deleteExpense({ id, receiptKey }: Expense) {
  await deleteOwn(expenses, id);
  await removeReceipt(receiptKey);
}
