import { useState } from 'react';
import { ListCard } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { tenantsByName } from '@/domain/tenants/queries';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { TenantRow } from './TenantRow';

const FILTERS = [
  { value: false, label: 'All' },
  { value: true, label: 'Not joined' },
];

export function TenantsScreen() {
  const [search, setSearch] = useState('');
  const [notJoined, setNotJoined] = useState(false);
  const query = usePaged(
    tenantsByName({
      managerId: useUser().id,
      userId: notJoined ? null : undefined,
      searchTerms: searchTermOf(search),
    }),
  );
  return (
    <ListScreen
      title="Tenants"
      back="/more"
      search={{ label: 'Search tenants', value: search, onSearch: setSearch }}
      filter={{ label: 'Show', options: FILTERS, value: notJoined, onChange: setNotJoined }}
      query={query}
      wideColumns={2}
      renderRow={(tenant) => (
        <ListCard>
          <TenantRow tenant={tenant} />
        </ListCard>
      )}
      empty={{
        icon: 'people-outline',
        title: 'No tenants yet',
        hint: 'People appear here once their lease is signed.',
        action: { label: 'Write a lease', href: '/leases/new' },
        secondaryAction: { label: 'Add an existing lease', href: '/leases/existing' },
      }}
    />
  );
}
