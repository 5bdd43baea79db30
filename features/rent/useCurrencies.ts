import type { User } from '@/domain/account/records';
import { placeOf } from '@/domain/places/place';
import { leasesByCurrency } from '@/domain/rent/queries';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRows } from '@/lib/records';

type Currencies = [string, ...string[]];

// A skip scan: one document read per currency, independent of the lease count.
async function readCurrenciesAfter(managerId: string, above: string): Promise<string[]> {
  const [lease] = await readRows(leasesByCurrency({ managerId }, { above }), 1);
  return lease ? [lease.currency, ...(await readCurrenciesAfter(managerId, lease.currency))] : [];
}

/** Returns the distinct currencies of the manager's leases, with the currency of `country` first. */
export async function readCurrencies({ id, country }: User): Promise<Currencies> {
  const homeCurrency = placeOf(country).currency;
  const currencies = await readCurrenciesAfter(id, '');
  const [first = homeCurrency, ...others] = currencies.sort(
    (a, b) => Number(b === homeCurrency) - Number(a === homeCurrency),
  );
  return [first, ...others];
}

export function useCurrencies(): Currencies {
  const user = useUser();
  const { data } = useRead(['leaseCurrencies', user.id], () => readCurrencies(user));
  return data ?? [placeOf(user.country).currency];
}
