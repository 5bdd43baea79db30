import { useState } from 'react';
import { LoadMore } from '@/components/ui';
import { leasesByActivity } from '@/domain/leases/queries';
import type { LeaseStatus } from '@/domain/leases/records';
import { searchTermOf } from '@/domain/values/search';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

/** Queries the manager's leases with `status`. `optionProps` fits `SelectInput` and `OptionSheet`. */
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
  const hasNoLeases = search === '' && !query.isPlaceholderData && query.data?.length === 0;
  return { hasNoLeases, optionProps: { options, onSearch, listFooter: <LoadMore query={query} /> } };
}
