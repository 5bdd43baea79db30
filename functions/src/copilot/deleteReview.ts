import * as operations from '@/domain/copilot/operations';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import { handle } from '../core/job';

export const deleteReview = handle(operations.deleteReview, ({ reviewId }, { store, uid }) =>
  store.transact(async (tx) => {
    await tx.owned(reviews, reviewId, uid);
    tx.delete(reviews, reviewId);
    tx.delete(reviewTexts, reviewId);
  }),
);
