import { Badge, ListCard, ListRow, LoadMore, QueryBoundary, Section, Skeleton } from '@/components/ui';
import { versionsOf } from '@/domain/leases/queries';
import type { Lease } from '@/domain/leases/records';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';

export function VersionHistory({ lease }: { lease: Lease }) {
  const { day } = useFormat();
  // Each version carries its whole text, so a page is short.
  const query = usePaged(versionsOf({ managerId: lease.managerId, leaseId: lease.id }), { pageSize: 4 });
  return (
    <Section
      title="Versions"
      action={
        lease.latestVersionNumber > 1 && {
          label: 'Compare',
          icon: 'git-compare-outline',
          href: `/leases/${lease.id}/compare`,
        }
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton rows={1} />}>
        {(versions) => (
          <ListCard label="Versions">
            {versions.map(({ id, number, summary, frozen, createdAt }) => (
              <ListRow
                key={id}
                title={`v${number} · ${day(createdAt)}`}
                subtitle={summary}
                trailing={
                  id === lease.signedVersionId ? (
                    <Badge label="Signed" tone="success" />
                  ) : (
                    frozen && <Badge label="Frozen" tone="info" icon="lock-closed-outline" />
                  )
                }
                href={`/leases/${lease.id}/document?version=${number}`}
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
      <LoadMore query={query} />
    </Section>
  );
}
