import type { User } from '@/domain/account/records';
import { placeOf } from '@/domain/places/place';
import { leasesByCurrency } from '@/domain/rent/queries';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRows } from '@/lib/records';

type Currencies = [string, ...string[]];

// A skip scan: one document read per currency, independent of the lease count.
async function scanCurrencies(managerId: string, above: string, to?: string): Promise<string[]> {
  if (above === to) return [];
  const [lease] = await readRows(leasesByCurrency({ managerId }, { above, to }), 1);
  return lease ? [lease.currency, ...(await scanCurrencies(managerId, lease.currency, to))] : [];
}

/** Returns the distinct currencies of the manager's leases, with the currency of `country` first. */
export async function readCurrencies({ id, country }: User): Promise<Currencies> {
  const homeCurrency = placeOf(country).currency;
  // Splitting the scan at `homeCurrency` takes a single-currency portfolio one round trip.
  const scans = await Promise.all([scanCurrencies(id, '', homeCurrency), scanCurrencies(id, homeCurrency)]);
  const [first = homeCurrency, ...others] = scans
    .flat()
    .sort((a, b) => Number(b === homeCurrency) - Number(a === homeCurrency));
  return [first, ...others];
}

export function useCurrencies(): Currencies {
  const user = useUser();
  const { data } = useRead(['leaseCurrencies', user.id], () => readCurrencies(user));
  return data ?? [placeOf(user.country).currency];
}
