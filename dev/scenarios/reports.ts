import { randomUUID } from 'node:crypto';
import type { Property } from '@/domain/properties/records';
import { expenses, type Expense } from '@/domain/reports/records';
import type { World } from '../world/world';

type Cost = Pick<Expense, 'date' | 'amount'> & Partial<Pick<Expense, 'category' | 'note'>>;

export const addExpenses = (
  { store }: World,
  { id: propertyId, ownerId, lessorId, currency }: Property,
  costs: Cost[],
) =>
  store.transact((tx) => {
    const booked = { ownerId, propertyId, lessorId, currency, receiptKey: null };
    for (const cost of costs)
      tx.create(expenses, { id: randomUUID(), category: 'repairs', note: '', ...booked, ...cost });
  });
