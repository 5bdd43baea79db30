import { useState } from 'react';
import { LoadMore } from '@/components/ui';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { leasesByActivity } from '@/domain/leases/queries';
import { TENANCY_STATUSES } from '@/domain/messages/thread';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { useHeldLeases } from '../tenants/renting/useHeldLeases';

/** The signed leases that the user rents or manages, as the choices of a select. */
export function useTenancyChoice() {
  const { id, role } = useUser();
  const [search, setSearch] = useState('');
  const searchTerms = searchTermOf(search);
  const held = useHeldLeases();
  const managed = usePaged(
    role === 'manager' ? leasesByActivity({ managerId: id, status: TENANCY_STATUSES, searchTerms }) : null,
  );

  const rented = held.data?.filter(
    (lease) => lease.managerId !== id && (!searchTerms || lease.searchTerms.includes(searchTerms)),
  );
  const found = [...(rented ?? []), ...(managed.data ?? [])];
  const seesAll =
    !search && held.data && (role !== 'manager' || (managed.data && !managed.isPlaceholderData));

  return {
    isLoading: held.isLoading || managed.isLoading,
    none: Boolean(seesAll) && found.length === 0,
    /** With one lease there is nothing to choose. */
    only: seesAll && found.length === 1 ? found[0] : undefined,
    choices: {
      options: found.map((lease) => ({
        value: lease.id,
        label: lease.title,
        hint: formatPartyNames(lease, 'tenant') + (lease.status === 'ended' ? ' · Ended' : ''),
      })),
      onSearch: setSearch,
      listFooter: <LoadMore query={managed} />,
    },
  };
}
