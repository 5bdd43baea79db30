import { useState } from 'react';
import { Button, ListCard, PagedRows } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { leasesAtProperty, leasesWith, unitsOfProperty } from '@/domain/properties/queries';
import type { Property } from '@/domain/properties/records';
import { labelAfter } from '@/domain/properties/unitLabels';
import { usePaged, useRows } from '@/hooks/useRecords';
import { useRowsAmong } from '@/hooks/useRowsAmong';
import { UnitRow } from './UnitRow';
import { UnitSheet, type UnitDraft } from './UnitSheet';

const MAX_UPCOMING_LEASES = 50;

export function Units({ property }: { property: Property }) {
  const { id: propertyId, ownerId, assetType } = property;
  const [editing, setEditing] = useState<UnitDraft | null>(null);
  const units = usePaged(unitsOfProperty({ ownerId, propertyId }));
  const { data: active } = useRowsAmong(units.data?.map(({ id }) => id) ?? [], (unitId) =>
    leasesWith({ managerId: ownerId, unitId, status: 'active' }),
  );
  const { data: upcoming } = useRows(
    leasesAtProperty({ managerId: ownerId, propertyId, status: ['out_for_signature', 'signed'] }),
    { limit: MAX_UPCOMING_LEASES },
  );
  const leases = active && upcoming && [...active, ...upcoming];
  const word = ASSET_WORDS[assetType].unit;
  const last = units.hasNextPage ? undefined : units.data?.at(-1);
  const suggestion = { label: labelAfter(last?.label ?? ''), marketRent: last?.marketRent ?? null };

  return (
    <>
      <PagedRows query={units} empty={{ icon: 'key-outline', title: 'No units' }}>
        {(rows) => (
          <ListCard>
            {rows.map((unit) => (
              <UnitRow
                key={unit.id}
                property={property}
                unit={unit}
                lease={leases && (leases.find(({ unitId }) => unitId === unit.id) ?? null)}
                onEdit={() => setEditing(unit)}
              />
            ))}
          </ListCard>
        )}
      </PagedRows>
      {word ? (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={`Add ${word}`}
          onPress={() => setEditing(suggestion)}
        />
      ) : null}
      {editing && <UnitSheet property={property} unit={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
