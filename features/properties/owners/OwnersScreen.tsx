import { useState } from 'react';
import { Avatar, Badge, ListCard, ListRow } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { lessorsByName } from '@/domain/properties/queries';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { OwnerSheet } from './OwnerSheet';

export function OwnersScreen() {
  const managerId = useUser().id;
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ListScreen
        title="Owners"
        subtitle="The people and companies you manage for"
        width="form"
        back="/properties"
        actions={[{ label: 'Add owner', icon: 'add', onPress: () => setAdding(true) }]}
        query={usePaged(lessorsByName({ managerId }))}
        empty={{ icon: 'person-outline', title: 'No owners yet' }}
        renderRow={({ id, name, email }) => (
          <ListCard>
            <ListRow
              title={name}
              subtitle={email}
              leading={<Avatar name={name} />}
              trailing={id === managerId && <Badge label="You" tone="info" />}
              href={`/owners/${id}`}
            />
          </ListCard>
        )}
      />
      {adding && <OwnerSheet onClose={() => setAdding(false)} />}
    </>
  );
}
