import { review } from '../scenarios/copilot';
import { NO_DEPOSIT_LEASE, ONE_SIDED_LEASE } from '../scenarios/leaseTexts';
import type { SampleStep } from './addSampleData';

const addReviews: SampleStep = async (world, manager) => {
  await review(world, manager, NO_DEPOSIT_LEASE);
  const upload = { text: ONE_SIDED_LEASE, fileName: 'Fig Avenue lease.pdf', pagesWithoutText: [] };
  await review(world, manager, upload, { useAi: true });
};

export default addReviews;
