import type { User } from '@/domain/account/records';
import { placeOf } from '@/domain/places/place';
import { propertiesByCurrency } from '@/domain/reports/queries';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRows } from '@/lib/records';

// A skip scan: one document read per currency, independent of the property count.
async function readCurrenciesAfter(ownerId: string, above: string): Promise<string[]> {
  const [property] = await readRows(propertiesByCurrency({ ownerId }, { above }), 1);
  return property ? [property.currency, ...(await readCurrenciesAfter(ownerId, property.currency))] : [];
}

async function readReportCurrencies({ id, country }: User) {
  const homeCurrency = placeOf(country).currency;
  const currencies = await readCurrenciesAfter(id, '');
  return currencies.sort((a, b) => Number(b === homeCurrency) - Number(a === homeCurrency));
}

/**
 * Queries the distinct currencies of the manager's properties, home currency first.
 * It reads properties rather than leases because a property without a lease can have expenses.
 */
export function useReportCurrencies() {
  const user = useUser();
  return useRead(['reportCurrencies', user.id], () => readReportCurrencies(user));
}
