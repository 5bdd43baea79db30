import type { Job } from '../core/job';
import { correctReview } from './correctReview';
import { deleteReview } from './deleteReview';
import { readLeaseFile } from './readLeaseFile';
import { reviewLease } from './reviewLease';
import { saveReviewToLease } from './saveReviewToLease';

export const copilotJob: Job = {
  handlers: [readLeaseFile, reviewLease, correctReview, saveReviewToLease, deleteReview],
};
