import { ActionMenu, Badge, ListRow, toast } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Lease } from '@/domain/leases/records';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { deleteUnit } from '@/domain/properties/operations';
import type { Property, Unit } from '@/domain/properties/records';
import { capitalized } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { LeaseStatusBadge } from '../../leases/LeaseStatusBadge';
import { confirmDeletion } from '../confirmDeletion';
import { vacancyWord } from '../useOccupancy';

interface Props {
  property: Property;
  unit: Unit;
  /** The active lease, or else the upcoming one. Null if there is neither; undefined while loading. */
  lease: Lease | null | undefined;
  onEdit: () => void;
}

function OccupancyBadge({ property, lease }: Pick<Props, 'property' | 'lease'>) {
  if (lease === undefined) return null;
  if (lease === null) return <Badge label={vacancyWord(property)} />;
  return lease.status === 'active' ? (
    <Badge label="Leased" tone="success" />
  ) : (
    <LeaseStatusBadge lease={lease} />
  );
}

export function UnitRow({ property, unit, lease, onEdit }: Props) {
  const format = useFormat();
  const deletion = useOperation(deleteUnit);
  const words = ASSET_WORDS[property.assetType];
  const name = unit.label || (words.unit ? `Whole ${words.asset}` : capitalized(words.asset));
  const forUnit = `propertyId=${property.id}&unitId=${unit.id}`;
  const asking = unit.marketRent ? `Market rent ${format.money(unit.marketRent, property.currency)}` : null;

  async function remove() {
    if (!(await confirmDeletion(name))) return;
    await deletion.mutateAsync({ unitId: unit.id });
    toast.success(`${name} deleted`);
  }

  return (
    <ListRow
      title={name}
      subtitle={lease ? formatPartyNames(lease, 'tenant') : asking}
      href={lease ? `/leases/${lease.id}` : undefined}
      trailing={<OccupancyBadge property={property} lease={lease} />}
      action={
        <ActionMenu
          label={`Actions for ${name}`}
          items={[
            { label: 'Write a lease', icon: 'document-text-outline', href: `/leases/new?${forUnit}` },
            !lease && {
              label: 'Add an existing lease',
              icon: 'download-outline',
              href: `/leases/existing?${forUnit}`,
            },
            { label: `Edit ${words.unit ?? 'market rent'}`, icon: 'create-outline', onPress: onEdit },
            !lease &&
              property.unitCount > 1 && {
                label: `Delete ${words.unit}`,
                icon: 'trash-outline',
                destructive: true,
                needsConnection: true,
                onPress: remove,
              },
          ]}
        />
      }
    />
  );
}
