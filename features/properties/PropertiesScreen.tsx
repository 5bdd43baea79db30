import { useState } from 'react';
import { ListScreen } from '@/components/ui/ListScreen';
import type { AssetType } from '@/domain/assets/assetType';
import { propertiesByName } from '@/domain/properties/queries';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { FIRST_PROPERTY_PROMPT } from './firstProperty';
import { PropertyCard } from './PropertyCard';

const KINDS: Record<string, AssetType[] | undefined> = {
  All: undefined,
  Residential: ['home', 'apartment', 'condo'],
  Commercial: ['office', 'retail'],
  Vehicles: ['vehicle'],
  Boats: ['boat'],
  Aircraft: ['aircraft'],
  Equipment: ['equipment'],
  Other: ['other'],
};
const KIND_OPTIONS = Object.keys(KINDS).map((label) => ({ value: label, label }));

export function PropertiesScreen() {
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState('All');
  const query = usePaged(
    propertiesByName({ ownerId: useUser().id, assetType: KINDS[kind], searchTerms: searchTermOf(search) }),
  );
  return (
    <ListScreen
      title="Properties"
      actions={[{ label: 'Add property', icon: 'add', href: '/properties/new' }]}
      menu={[
        { label: 'Owners', icon: 'person-outline', href: '/owners' },
        { label: 'Import from a spreadsheet', icon: 'cloud-upload-outline', href: '/import' },
      ]}
      search={{ label: 'Search properties', value: search, onSearch: setSearch }}
      filter={{ label: 'Kind of asset', options: KIND_OPTIONS, value: kind, onChange: setKind }}
      query={query}
      wideColumns={2}
      renderRow={(property) => <PropertyCard property={property} />}
      empty={FIRST_PROPERTY_PROMPT}
    />
  );
}
