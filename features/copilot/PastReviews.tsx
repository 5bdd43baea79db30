import { ListCard, ListRow, LoadMore, QueryBoundary, Skeleton } from '@/components/ui';
import { reviewsByDate } from '@/domain/copilot/queries';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { verdictOf } from './severity';

const NONE = {
  compact: true,
  icon: 'sparkles-outline',
  title: 'No reviews yet',
  hint: 'Each review is kept here, with its risks and suggestions.',
} as const;

export function PastReviews({ leaseId }: { leaseId?: string }) {
  const format = useFormat();
  const query = usePaged(reviewsByDate({ managerId: useUser().id, leaseId }), { pageSize: 10 });
  return (
    <>
      <QueryBoundary query={query} empty={NONE} skeleton={<Skeleton rows={1} />}>
        {(rows) => (
          <ListCard>
            {rows.map((review) => {
              const { label, ...look } = verdictOf(review);
              return (
                <ListRow
                  key={review.id}
                  {...look}
                  title={review.title}
                  subtitle={`${label} · ${format.day(review.createdAt)}`}
                  href={`/copilot/${review.id}`}
                />
              );
            })}
          </ListCard>
        )}
      </QueryBoundary>
      <LoadMore query={query} />
    </>
  );
}
