import { router } from 'expo-router';
import { useState } from 'react';
import { ListCard, LoadMore, QueryBoundary, SearchBar, Sheet } from '@/components/ui';
import { billedLeases } from '@/domain/rent/queries';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { LeaseRow } from './LeaseRow';
import { recordPaymentOn } from './links';

const NONE = {
  compact: true,
  icon: 'search-outline',
  title: 'No lease found',
  hint: 'A payment is recorded on a lease that has been signed or added.',
} as const;

export function ChooseLeaseSheet({ onClose }: { onClose: () => void }) {
  const [search, setSearch] = useState('');
  const found = usePaged(billedLeases({ managerId: useUser().id, searchTerms: searchTermOf(search) }));

  function choose(leaseId: string) {
    onClose();
    router.navigate(recordPaymentOn(leaseId).href);
  }

  return (
    <Sheet title="Who paid?" onClose={onClose}>
      <SearchBar label="Search tenants and properties" onSearch={setSearch} />
      <QueryBoundary query={found} empty={NONE}>
        {(rows) => (
          <>
            <ListCard>
              {rows.map((lease) => (
                <LeaseRow key={lease.id} lease={lease} onPress={() => choose(lease.id)} />
              ))}
            </ListCard>
            <LoadMore query={found} />
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
