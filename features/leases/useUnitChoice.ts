import { useLocalSearchParams } from 'expo-router';
import { propertiesByName, unitsOfProperty } from '@/domain/properties/queries';
import { lessors, properties } from '@/domain/properties/records';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRecord, readRows } from '@/lib/records';

const MOST_UNITS = 1000;

const onlyOne = <Row>(rows: Row[]) => (rows.length === 1 ? rows[0] : undefined);

async function readChoices(ownerId: string, propertyId?: string) {
  const candidates = propertyId
    ? [await readRecord(properties, propertyId)]
    : await readRows(propertiesByName({ ownerId }), 2);
  const property = onlyOne(candidates);
  const [units, lessor] = property
    ? await Promise.all([
        readRows(unitsOfProperty({ ownerId, propertyId: property.id }), MOST_UNITS),
        readRecord(lessors, property.lessorId),
      ])
    : [[], null];
  return { hasProperties: candidates.length > 0, property, units, lessor };
}

/** The property and unit in the address. Where there is only one of either, it needs no choosing. */
export function useUnitChoice() {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId?: string; unitId?: string }>();
  const ownerId = useUser().id;
  const query = useRead(['unitChoice', propertyId], () => readChoices(ownerId, propertyId));
  const { property, lessor, units = [] } = query.data ?? {};
  const unit = units.find(({ id }) => id === unitId) ?? onlyOne(units);
  return { query, leased: property && unit && lessor ? { property, unit, lessor } : null };
}
