import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Action } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { leasesByActivity } from '@/domain/leases/queries';
import { LEASE_STATUSES } from '@/domain/leases/records';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { LeaseCard } from './LeaseCard';
import { STATUS_LOOKS } from './LeaseStatusBadge';
import { Unfinished } from './wizard/Unfinished';

const FILTERS = [
  { value: 'all', label: 'All' },
  ...LEASE_STATUSES.map((value) => ({ value, label: STATUS_LOOKS[value].label })),
];
const ADD_EXISTING: Action = {
  label: 'Add an existing lease',
  icon: 'folder-open-outline',
  href: '/leases/existing',
};

export function LeasesScreen() {
  const params = useLocalSearchParams<{ status?: string }>();
  const status = LEASE_STATUSES.find((known) => known === params.status);
  const [search, setSearch] = useState('');
  const query = usePaged(
    leasesByActivity({
      managerId: useUser().id,
      status: status && [status],
      searchTerms: searchTermOf(search),
    }),
  );
  return (
    <ListScreen
      title="Leases"
      actions={[{ label: 'New lease', icon: 'add', href: '/leases/new' }]}
      menu={[ADD_EXISTING, { label: 'Templates', icon: 'copy-outline', href: '/templates' }]}
      query={query}
      header={<Unfinished />}
      search={{ label: 'Search by property or name', value: search, onSearch: setSearch }}
      filter={{
        label: 'Status',
        options: FILTERS,
        value: status ?? 'all',
        onChange: (value) => router.setParams({ status: value }),
      }}
      wideColumns={2}
      renderRow={(lease) => <LeaseCard lease={lease} />}
      empty={{
        icon: 'document-text-outline',
        title: 'No leases yet',
        hint: 'Answer a few questions and get a complete lease, ready to sign.',
        action: { label: 'Write your first lease', href: '/leases/new' },
        secondaryAction: ADD_EXISTING,
      }}
    />
  );
}
