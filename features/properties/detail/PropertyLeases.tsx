import { useState } from 'react';
import { Button, Grid, PagedRows } from '@/components/ui';
import { LEASE_STATUSES, type LeaseStatus } from '@/domain/leases/records';
import { leasesAtProperty } from '@/domain/properties/queries';
import type { Property } from '@/domain/properties/records';
import { usePaged } from '@/hooks/useRecords';
import { LeaseCard } from '../../leases/LeaseCard';
import { TenantList } from '../../tenants/LeaseTenants';

const IN_FORCE: LeaseStatus[] = ['signed', 'active'];
const CURRENT: LeaseStatus[] = ['draft', 'out_for_signature', ...IN_FORCE];

const useLeasesAt = ({ id, ownerId }: Property, status: readonly LeaseStatus[]) =>
  usePaged(leasesAtProperty({ managerId: ownerId, propertyId: id, status }));

export function PropertyLeases({ property }: { property: Property }) {
  const [withPast, setWithPast] = useState(false);
  return (
    <>
      <PagedRows
        query={useLeasesAt(property, withPast ? LEASE_STATUSES : CURRENT)}
        empty={{
          icon: 'document-text-outline',
          title: withPast ? 'No leases' : 'No current leases',
          hint: 'Write one, or add one that is already signed.',
        }}
      >
        {(leases) => (
          <Grid>
            {leases.map((lease) => (
              <LeaseCard key={lease.id} lease={lease} />
            ))}
          </Grid>
        )}
      </PagedRows>
      <Button
        variant="ghost"
        label={withPast ? 'Hide past leases' : 'Show past leases'}
        onPress={() => setWithPast(!withPast)}
      />
    </>
  );
}

export function PropertyTenants({ property }: { property: Property }) {
  return (
    <PagedRows
      query={useLeasesAt(property, IN_FORCE)}
      empty={{
        icon: 'people-outline',
        title: 'Nobody yet',
        hint: 'People appear here once their lease is signed.',
      }}
    >
      {(leases) => <TenantList tenantIds={leases.flatMap(({ tenantIds }) => tenantIds)} />}
    </PagedRows>
  );
}
