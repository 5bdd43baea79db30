import { ASSET_WORDS } from '@/domain/assets/words';
import { rentAtProperty } from '@/domain/properties/queries';
import type { Property } from '@/domain/properties/records';
import { useTotals } from '@/hooks/useRecords';

/** How many of a property's units have an active lease, and what those bring in a month. */
export function useOccupancy({ id, ownerId, currency }: Property) {
  const { data } = useTotals(
    rentAtProperty({ managerId: ownerId, propertyId: id, currency, status: 'active' }),
  );
  return data && { leased: data.count, monthlyRent: data['billing.monthlyRent'] };
}

export const vacancyWord = ({ assetType }: Property) =>
  ASSET_WORDS[assetType].unit ? 'Vacant' : 'Available';
