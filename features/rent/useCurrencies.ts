import { placeOf } from '@/domain/places/place';
import { leasesByCurrency } from '@/domain/rent/queries';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRows } from '@/lib/records';

// One read per currency, however many leases use each.
async function currenciesAfter(managerId: string, above: string): Promise<string[]> {
  const [lease] = await readRows(leasesByCurrency({ managerId }, { above }), 1);
  return lease ? [lease.currency, ...(await currenciesAfter(managerId, lease.currency))] : [];
}

/** The currencies of the manager's leases, their own country's first. */
export function useCurrencies(): [string, ...string[]] {
  const { id, country } = useUser();
  const home = placeOf(country).currency;
  const used = useRead(['leaseCurrencies', id], () => currenciesAfter(id, '')).data ?? [];
  const [first = home, ...others] = [...used].sort((a, b) => Number(b === home) - Number(a === home));
  return [first, ...others];
}
