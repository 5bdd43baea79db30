import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack, QueryScreen, Screen, SegmentedControl, toast, type Option } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { deleteProperty } from '@/domain/properties/operations';
import { properties, type Property } from '@/domain/properties/records';
import { capitalized } from '@/domain/values/text';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useRecords';
import { SavedCalculations } from '../../calculators/SavedCalculations';
import { PropertyLedger } from '../../rent/PropertyLedger';
import { confirmDeletion } from '../confirmDeletion';
import { PropertyLeases, PropertyTenants } from './PropertyLeases';
import { PropertySummary } from './PropertySummary';
import { Units } from './Units';

const PARTS = { units: Units, leases: PropertyLeases, tenants: PropertyTenants, ledger: PropertyLedger };
type PartName = keyof typeof PARTS;

function partOptions({ assetType }: Property): Option<PartName>[] {
  const { unit, lease, lessee } = ASSET_WORDS[assetType];
  return [
    { value: 'units', label: unit ? `${capitalized(unit)}s` : 'Status' },
    { value: 'leases', label: `${capitalized(lease)}s` },
    { value: 'tenants', label: `${capitalized(lessee)}s` },
    { value: 'ledger', label: 'Ledger' },
  ];
}

function PropertyDetail({ property }: { property: Property }) {
  const { id: propertyId, name } = property;
  const [part, setPart] = useState<PartName>('units');
  const deletion = useOperation(deleteProperty);
  const Part = PARTS[part];
  const forIt = `?propertyId=${propertyId}`;

  async function removeProperty() {
    const { unit } = ASSET_WORDS[property.assetType];
    const message = `Its ${unit ? `${unit}s and ` : ''}saved calculations go with it. This cannot be undone.`;
    if (!(await confirmDeletion(name, message))) return;
    await deletion.mutateAsync({ propertyId });
    toast.success('Property deleted');
    goBack('/properties');
  }

  return (
    <Screen
      title={name}
      back="/properties"
      actions={[{ label: 'New lease', icon: 'add', href: `/leases/new${forIt}` }]}
      menu={[
        { label: 'Edit property', icon: 'create-outline', href: `/properties/${propertyId}/edit` },
        { label: 'Owner', icon: 'person-outline', href: `/owners/${property.lessorId}` },
        { label: 'Applications', icon: 'id-card-outline', href: `/applications${forIt}` },
        { label: 'Expenses', icon: 'receipt-outline', href: `/expenses${forIt}` },
        { label: 'Reports', icon: 'bar-chart-outline', href: `/reports${forIt}` },
        {
          label: 'Delete property',
          icon: 'trash-outline',
          destructive: true,
          needsConnection: true,
          onPress: removeProperty,
        },
      ]}
    >
      <PropertySummary property={property} />
      <SegmentedControl label="Show" options={partOptions(property)} value={part} onChange={setPart} />
      <Part property={property} />
      <SavedCalculations propertyId={propertyId} />
    </Screen>
  );
}

export function PropertyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Property" back="/properties" query={useRecord(properties, id)}>
      {(property) => <PropertyDetail property={property} />}
    </QueryScreen>
  );
}
