import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/ui';
import { expenses } from '@/domain/reports/records';
import { todayIn } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { now } from '@/lib/services';
import { ExpenseForm } from './ExpenseForm';

export function NewExpenseScreen() {
  const { propertyId = null, note = '' } = useLocalSearchParams<{ propertyId?: string; note?: string }>();
  const date = todayIn(useFormat().timeZone, now());
  // A note arrives only from a resolved maintenance request.
  return (
    <ExpenseForm
      start={{ propertyId, date, note, category: note ? 'repairs' : null, amount: null, receiptKey: null }}
    />
  );
}

export function ExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Expense" back="/expenses" width="form" query={useRecord(expenses, id)}>
      {(expense) => <ExpenseForm start={expense} saved={expense} />}
    </QueryScreen>
  );
}
