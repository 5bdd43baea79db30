import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Badge, ListCard, ListRow } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { linksOfManager } from '@/domain/applications/queries';
import { plural } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { NewLinkSheet } from './NewLinkSheet';

export function ApplicationLinksScreen() {
  const format = useFormat();
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  const query = usePaged(linksOfManager({ managerId: useUser().id, propertyId }));
  const [adding, setAdding] = useState(false);
  const add = { label: 'New application link', icon: 'add-outline', onPress: () => setAdding(true) } as const;

  return (
    <>
      <ListScreen
        title="Applications"
        back="/more"
        actions={[add]}
        query={query}
        empty={{
          icon: 'people-outline',
          title: 'Find your next tenant',
          hint: 'Make a link for a unit and share it anywhere. Applicants need no account.',
          action: { ...add, label: 'Make a link' },
        }}
        renderRow={({ id, offer, open, received }) => (
          <ListCard>
            <ListRow
              icon="people-outline"
              tone={open ? 'gold' : 'neutral'}
              title={offer.title}
              subtitle={`${plural(received, 'application')}\n${format.money(offer.rent, offer.currency)} a month`}
              trailing={<Badge label={open ? 'Open' : 'Closed'} tone={open ? 'success' : 'neutral'} />}
              href={`/applications/links/${id}`}
            />
          </ListCard>
        )}
      />
      {adding && <NewLinkSheet initialPropertyId={propertyId ?? null} onClose={() => setAdding(false)} />}
    </>
  );
}
