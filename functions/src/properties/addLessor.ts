import * as operations from '@/domain/properties/operations';
import { lessors } from '@/domain/properties/records';
import { derivedId } from '../core/hashes';
import { handle } from '../core/job';

export const addLessor = handle(operations.addLessor, ({ requestId, ...details }, { store, uid, now }) =>
  store.transact(async (tx) => {
    const id = derivedId('lessor', uid, requestId);
    if (!(await tx.get(lessors, id))) tx.create(lessors, { ...details, id, managerId: uid, createdAt: now });
    return { lessorId: id };
  }),
);
