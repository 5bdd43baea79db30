import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { confirm, ContactCard, PagedRows, QueryScreen, Screen, Section } from '@/components/ui';
import { revokeAccess } from '@/domain/tenants/operations';
import { leasesOfTenant } from '@/domain/tenants/queries';
import { tenants, type Tenant } from '@/domain/tenants/records';
import { useOperation } from '@/hooks/useOperation';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { AccessBanner } from './AccessBanner';
import { ContactSheet } from './ContactSheet';
import { TenantLeaseCard } from './TenantLeaseCard';

const PAGE = { title: 'Tenant', width: 'form', back: '/tenants' } as const;

function TenantDetail({ tenant }: { tenant: Tenant }) {
  const { id: tenantId, managerId, userId, invitation } = tenant;
  const [editing, setEditing] = useState(false);
  const leases = usePaged(leasesOfTenant({ managerId, tenantIds: tenantId }));
  const revocation = useOperation(revokeAccess);
  const latest = leases.data?.[0];
  const revokeLabel = userId ? 'Remove app access' : 'Withdraw invitation';

  async function revoke() {
    const message = `${tenant.name} will need a new invitation to see their lease here. The lease and its billing carry on.`;
    if (await confirm({ title: `${revokeLabel}?`, message, confirmLabel: revokeLabel, destructive: true })) {
      await revocation.mutateAsync({ tenantId });
    }
  }

  return (
    <Screen
      {...PAGE}
      actions={[
        userId !== null &&
          latest && { label: 'Message', icon: 'chatbubble-outline', href: `/leases/${latest.id}/messages` },
      ]}
      menu={[
        { label: 'Edit contact details', icon: 'create-outline', onPress: () => setEditing(true) },
        Boolean(userId ?? invitation) && {
          label: revokeLabel,
          icon: 'person-remove-outline',
          destructive: true,
          needsConnection: true,
          onPress: revoke,
        },
      ]}
    >
      <ContactCard person={tenant} />
      <AccessBanner tenant={tenant} />
      <Section title="Leases">
        <PagedRows query={leases} empty={{ icon: 'document-text-outline', title: 'No signed lease yet' }}>
          {(rows) => rows.map((lease) => <TenantLeaseCard key={lease.id} lease={lease} />)}
        </PagedRows>
      </Section>
      {editing && <ContactSheet tenant={tenant} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function TenantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...PAGE} query={useRecord(tenants, id)}>
      {(tenant) => <TenantDetail tenant={tenant} />}
    </QueryScreen>
  );
}
