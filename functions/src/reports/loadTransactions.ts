import { AppError } from '@/domain/errors/AppError';
import { incomeReceived, paymentsReceived } from '@/domain/rent/queries';
import { expensesPaid } from '@/domain/reports/queries';
import { transactionsTable } from '@/domain/reports/transactions';
import type { Scope } from './scope';

/** Keeps the file within what one reply can carry. */
const MOST_TRANSACTIONS = 30_000;

export async function loadTransactions({ store, where, range, propertiesQuery }: Scope) {
  const [received, paid] = [incomeReceived(where, range), expensesPaid(where, range)];
  const [incomeDays, expenseLines] = await Promise.all([store.totals(received), store.totals(paid)]);
  if (incomeDays.count + expenseLines.count > MOST_TRANSACTIONS) {
    throw new AppError('too_many_transactions', { most: MOST_TRANSACTIONS.toLocaleString('en-US') });
  }
  const [income, expenses, payments, properties] = await Promise.all([
    store.list(received),
    store.list(paid),
    store.list(paymentsReceived(where, range)),
    store.list(propertiesQuery),
  ]);
  const propertyNames = new Map(properties.map(({ id, name }) => [id, name]));
  return transactionsTable({ income, payments, expenses, propertyNames });
}
