import { ListCard, QueryBoundary, Section, Skeleton } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { tenantsAmong } from '@/domain/tenants/queries';
import { useRowsAmong } from '@/hooks/useRowsAmong';
import { useUser } from '@/hooks/useUser';
import { TenantRow } from './TenantRow';

export function TenantList({ tenantIds }: { tenantIds: string[] }) {
  const managerId = useUser().id;
  const query = useRowsAmong(tenantIds, (id) => tenantsAmong({ managerId, id }));
  return (
    <QueryBoundary query={query} skeleton={<Skeleton rows={1} />}>
      {(tenants) => (
        <ListCard>
          {[...tenants]
            .sort((a, b) => a.sortName.localeCompare(b.sortName))
            .map((tenant) => (
              <TenantRow key={tenant.id} tenant={tenant} />
            ))}
        </ListCard>
      )}
    </QueryBoundary>
  );
}

/** A signed lease's tenants, each leading to their invitation. */
export function LeaseTenants({ lease: { tenantIds, memberIds } }: { lease: Lease }) {
  if (tenantIds.length === 0) return null;
  const hint =
    memberIds.length < tenantIds.length
      ? 'Open a name to invite them to pay and message you here.'
      : undefined;
  return (
    <Section title="In the app" hint={hint}>
      <TenantList tenantIds={tenantIds} />
    </Section>
  );
}
