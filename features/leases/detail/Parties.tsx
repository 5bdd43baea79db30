import { Avatar, ListCard, ListRow, Section } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Lease } from '@/domain/leases/records';
import { capitalized } from '@/domain/values/text';

export function Parties({ lease }: { lease: Lease }) {
  const { lessee, lessor } = ASSET_WORDS[lease.assetType];
  const roles = { tenant: lessee, guarantor: 'guarantor', lessor };
  // Tenants who have records are listed by `LeaseTenants`.
  const hasTenantRecords = lease.tenantIds.length > 0;
  const parties = lease.parties.filter(({ role }) => role !== 'tenant' || !hasTenantRecords);
  if (parties.length === 0) return null;
  return (
    <Section title={hasTenantRecords ? 'Other parties' : 'Parties'}>
      <ListCard>
        {parties.map(({ role, name, email }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={email}
            caption={capitalized(roles[role])}
          />
        ))}
      </ListCard>
    </Section>
  );
}
