import { AppError } from '@/domain/errors/AppError';
import { payoutAccounts } from '@/domain/payments/records';
import * as operations from '@/domain/properties/operations';
import { leasesWith, propertiesOfLessor } from '@/domain/properties/queries';
import { lessors } from '@/domain/properties/records';
import { handle } from '../core/job';
import { requireUnused } from './requireUnused';

export const deleteLessor = handle(operations.deleteLessor, ({ lessorId }, { store, uid }) =>
  store.transact(async (tx) => {
    const { name } = await tx.owned(lessors, lessorId, uid);
    if (lessorId === uid) throw new AppError('own_lessor');
    await requireUnused(tx, name, {
      properties: propertiesOfLessor({ ownerId: uid, lessorId }),
      leases: leasesWith({ managerId: uid, lessorId }),
    });
    tx.delete(lessors, lessorId);
    tx.delete(payoutAccounts, lessorId);
  }),
);
