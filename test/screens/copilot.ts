import { reviewsByDate } from '@/domain/copilot/queries';
import type { ScreenCase } from '../support/screens';

const getReviewPath: ScreenCase['path'] = async (world, manager) => {
  const reviews = await world.store.list(reviewsByDate({ managerId: manager.uid }));
  return `/copilot/${reviews.find(({ title }) => title === 'Fig Avenue lease.pdf')?.id}`;
};

export default [
  { name: 'copilot-paste', as: 'manager', path: '/copilot', shows: 'Fig Avenue lease.pdf' },
  {
    name: 'copilot-upload',
    as: 'newcomer',
    path: '/copilot',
    open: (page) => page.getByRole('radio', { name: 'Upload' }).click(),
    shows: 'Choose a file',
  },
  { name: 'copilot-review', as: 'manager', path: getReviewPath, shows: 'Summary by AI' },
  {
    name: 'copilot-passage',
    as: 'manager',
    path: getReviewPath,
    open: (page) => page.getByRole('button', { name: /Entry without notice/ }).click(),
    shows: 'What to do',
  },
] satisfies ScreenCase[];
