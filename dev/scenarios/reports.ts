import { randomUUID } from 'node:crypto';
import { propertiesByName } from '@/domain/properties/queries';
import type { Property } from '@/domain/properties/records';
import { expenses, type Expense } from '@/domain/reports/records';
import { searchTermOf } from '@/domain/values/search';
import type { Actor, World } from '../world/world';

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

export async function findSampleProperty({ store }: World, { uid }: Actor, name: string) {
  const [property] = await store.list(propertiesByName({ ownerId: uid, searchTerms: searchTermOf(name) }));
  if (!property) throw new Error(`No property matches name "${name}".`);
  return property;
}
