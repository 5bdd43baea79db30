import { useState } from 'react';
import { LoadMore } from '@/components/ui';
import { leasesByActivity } from '@/domain/leases/queries';
import type { LeaseStatus } from '@/domain/leases/records';
import { searchTermOf } from '@/domain/values/search';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

/** The manager's leases, as the options of a select or an option sheet. */
export function useLeaseOptions(status?: LeaseStatus[]) {
  const format = useFormat();
  const [search, onSearch] = useState('');
  const query = usePaged(
    leasesByActivity({ managerId: useUser().id, status, searchTerms: searchTermOf(search) }),
  );
  const options = (query.data ?? []).map(({ id, title, parties, startDate }) => ({
    value: id,
    label: title,
    hint: [parties[0]?.name, format.date(startDate)].filter(Boolean).join(' · '),
  }));
  return { options, onSearch, listFooter: <LoadMore query={query} /> };
}
