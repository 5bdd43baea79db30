import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FilterPills, type Action } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { managedRequests, requestsOnLease } from '@/domain/maintenance/queries';
import type { MaintenanceStatus } from '@/domain/maintenance/records';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { InboxSections } from '../messages/InboxSections';
import { QueuedItems } from '../offline/QueuedItems';
import { useHeldLeases } from '../tenants/renting/useHeldLeases';
import { STATUS_OPTIONS } from './looks';
import { RequestCard } from './RequestCard';

const FILTERS = [{ value: 'all' as const, label: 'All' }, ...STATUS_OPTIONS];

/** Stands in place of a lease's id for everything that the user manages. */
const MANAGED = '';

export function MaintenanceScreen() {
  const user = useUser();
  const manages = user.role === 'manager';
  const held = useHeldLeases();
  const scopes = [
    ...(manages ? [{ value: MANAGED, label: 'My properties' }] : []),
    ...(held.data ?? []).map(({ id, title }) => ({ value: id, label: title })),
  ];
  const { leaseId = scopes[0]?.value ?? MANAGED } = useLocalSearchParams<{ leaseId?: string }>();

  const [shown, setShown] = useState<MaintenanceStatus | 'all'>('all');
  const status = shown === 'all' ? undefined : [shown];
  const requests = leaseId
    ? requestsOnLease({ leaseId, status })
    : managedRequests({ managerId: user.id, status });
  const query = usePaged(manages || !held.isPending ? requests : null);
  const report: Action = { label: 'New request', icon: 'add', href: `/maintenance/new?leaseId=${leaseId}` };

  return (
    <ListScreen
      title={manages ? 'Inbox' : 'Maintenance'}
      width="form"
      actions={[report]}
      query={query}
      header={
        <>
          {manages && <InboxSections current="/maintenance" />}
          {scopes.length > 1 && (
            <FilterPills
              label="Lease"
              options={scopes}
              value={leaseId}
              onChange={(id) => router.setParams({ leaseId: id })}
            />
          )}
          <QueuedItems kind="maintenance" />
        </>
      }
      filter={
        shown !== 'all' || query.data?.length
          ? { label: 'Status', options: FILTERS, value: shown, onChange: setShown }
          : undefined
      }
      renderRow={(request) => <RequestCard request={request} />}
      empty={{
        icon: 'construct-outline',
        title: 'No requests sent yet',
        hint: leaseId
          ? 'When something needs fixing, report it here and follow the repair.'
          : 'What your tenants report arrives here, emergencies first.',
        action: report,
      }}
    />
  );
}
