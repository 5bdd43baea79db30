import * as operations from '@/domain/properties/operations';
import { lessors } from '@/domain/properties/records';
import { handle } from '../core/job';

export const updateLessor = handle(operations.updateLessor, ({ lessorId, ...details }, { store, uid }) =>
  store.transact(async (tx) => {
    await tx.owned(lessors, lessorId, uid);
    tx.update(lessors, lessorId, details);
  }),
);
