import { Redirect, useLocalSearchParams } from 'expo-router';
import { QueryScreen, Screen } from '@/components/ui';
import { leases, type Lease } from '@/domain/leases/records';
import { isEditable, isRenewable } from '@/domain/leases/status';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { LeaseReviews } from '../../copilot/LeaseReviews';
import { LedgerPanel } from '../../rent/LedgerPanel';
import { SigningPanel } from '../../signing/panel/SigningPanel';
import { useSaveTemplate } from '../../templates/useSaveTemplate';
import { TenancyPanel } from '../../tenancy/TenancyPanel';
import { LeaseTenants } from '../../tenants/LeaseTenants';
import { BeforeYouSend } from '../checklist/BeforeYouSend';
import { LeaseReminders } from '../Reminders';
import { useLeaseText } from '../useLeaseText';
import { LeaseFigures } from './LeaseFigures';
import { LeaseLinks } from './LeaseLinks';
import { Parties } from './Parties';
import { StatusBanner } from './StatusBanner';
import { useDiscard } from './useDiscard';
import { VersionHistory } from './VersionHistory';

function LeaseDetail({ lease, onRefresh }: { lease: Lease; onRefresh: () => unknown }) {
  const text = useLeaseText(lease.id).data;
  const { saveTemplate, templateSheet } = useSaveTemplate(text);
  const discard = useDiscard(lease);
  const hasUnsent = lease.status === 'draft' || (isEditable(lease) && text?.version.frozen === false);
  return (
    <Screen
      title={lease.title}
      subtitle={formatPartyNames(lease, 'tenant')}
      back="/leases"
      onRefresh={onRefresh}
      actions={[
        lease.latestVersionId !== null && {
          label: 'Read',
          icon: 'document-text-outline',
          href: `/leases/${lease.id}/document`,
        },
      ]}
      menu={[
        isRenewable(lease) && {
          label: 'Renew',
          icon: 'refresh-outline',
          href: `/leases/new?renews=${lease.id}`,
        },
        saveTemplate,
        { label: 'Open property', icon: 'business-outline', href: `/properties/${lease.propertyId}` },
        lease.status === 'draft' && discard,
      ]}
    >
      <StatusBanner lease={lease} hasUnsent={hasUnsent} />
      <LeaseFigures lease={lease} />
      {isEditable(lease) && <SigningPanel lease={lease} />}
      {hasUnsent && <BeforeYouSend lease={lease} />}
      {lease.signedAt ? <LeaseReminders leaseId={lease.id} /> : null}
      <LedgerPanel lease={lease} />
      <LeaseLinks lease={lease} />
      <TenancyPanel lease={lease} />
      <LeaseTenants lease={lease} />
      <Parties lease={lease} />
      {!isEditable(lease) && <SigningPanel lease={lease} />}
      {!lease.signedElsewhere && <VersionHistory lease={lease} />}
      {lease.latestVersionId ? <LeaseReviews lease={lease} /> : null}
      {templateSheet}
    </Screen>
  );
}

export function LeaseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const beingSigned = useRecord(leases, id).data?.status === 'out_for_signature';
  const query = useRecord(leases, id, { live: beingSigned });
  return (
    <QueryScreen title="Lease" back="/leases" query={query}>
      {(lease) =>
        lease.managerId === user.id ? (
          <LeaseDetail lease={lease} onRefresh={query.refetch} />
        ) : (
          <Redirect href="/my-lease" />
        )
      }
    </QueryScreen>
  );
}
