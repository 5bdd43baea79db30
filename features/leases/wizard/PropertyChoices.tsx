import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { Button, ListCard, ListRow, PagedRows, SearchBar, Stack } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { propertiesByName } from '@/domain/properties/queries';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { ASSET_ICONS } from '../../properties/assetIcons';

const PAGE_SIZE = 8;

/** The wizard's first choice. Pressing a row sets the `propertyId` route parameter. */
export function PropertyChoices({ addHref }: { addHref: Href }) {
  const [search, setSearch] = useState('');
  const query = usePaged(propertiesByName({ ownerId: useUser().id, searchTerms: searchTermOf(search) }), {
    pageSize: PAGE_SIZE,
  });
  return (
    <Stack>
      <SearchBar label="Search properties" onSearch={setSearch} />
      <PagedRows query={query} empty={{ icon: 'search-outline', title: 'Nothing matches' }}>
        {(properties) => (
          <ListCard label="Properties">
            {properties.map(({ id, name, assetType, address, identifier }) => (
              <ListRow
                key={id}
                icon={ASSET_ICONS[assetType]}
                title={name}
                subtitle={address || identifier || ASSET_WORDS[assetType].name}
                onPress={() => router.setParams({ propertyId: id, unitId: undefined })}
              />
            ))}
          </ListCard>
        )}
      </PagedRows>
      <Button compact variant="secondary" label="Add a property" icon="add" href={addHref} />
    </Stack>
  );
}
