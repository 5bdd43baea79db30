import * as operations from '@/domain/copilot/operations';
import { reviews } from '@/domain/copilot/records';
import { leases } from '@/domain/leases/records';
import { handle } from '../core/job';

export const saveReviewToLease = handle(
  operations.saveReviewToLease,
  ({ reviewId, leaseId }, { store, uid }) =>
    store.transact(async (tx) => {
      await tx.owned(reviews, reviewId, uid);
      await tx.owned(leases, leaseId, uid);
      tx.update(reviews, reviewId, { leaseId });
    }),
);
