import { linksOfManager } from '@/domain/applications/queries';
import { calcResultsByDate } from '@/domain/calculators/queries';
import type { Query } from '@/domain/data/query';
import * as operations from '@/domain/properties/operations';
import { leasesWith, unitsOfProperty } from '@/domain/properties/queries';
import { properties } from '@/domain/properties/records';
import { expensesByDate } from '@/domain/reports/queries';
import { handle } from '../core/job';
import { requireUnused } from './requireUnused';

export const deleteProperty = handle(operations.deleteProperty, ({ propertyId }, { store, uid }) =>
  store.transact(async (tx) => {
    const { name } = await tx.owned(properties, propertyId, uid);
    const scope = { managerId: uid, ownerId: uid, propertyId };
    await requireUnused(tx, name, {
      leases: leasesWith(scope),
      applications: linksOfManager(scope),
      expenses: expensesByDate(scope),
    });
    const parts: Query[] = [unitsOfProperty(scope), calcResultsByDate(scope)];
    for (const part of parts) {
      for (const { id } of await tx.list(part)) tx.delete(part.collection, id);
    }
    tx.delete(properties, propertyId);
  }),
);
