import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  ContactCard,
  goBack,
  ListCard,
  ListRow,
  PagedRows,
  QueryScreen,
  Screen,
  Section,
  toast,
} from '@/components/ui';
import { deleteLessor } from '@/domain/properties/operations';
import { propertiesOfLessor } from '@/domain/properties/queries';
import { lessors, type Lessor } from '@/domain/properties/records';
import { useOperation } from '@/hooks/useOperation';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { confirmDeletion } from '../confirmDeletion';
import { PropertyCard } from '../PropertyCard';
import { OwnerSheet } from './OwnerSheet';

const PAGE = { title: 'Owner', width: 'form', back: '/owners' } as const;

function Owner({ lessor }: { lessor: Lessor }) {
  const { id: lessorId, managerId } = lessor;
  const [editing, setEditing] = useState(false);
  const owned = usePaged(propertiesOfLessor({ ownerId: managerId, lessorId }));
  const deletion = useOperation(deleteLessor);

  async function remove() {
    if (!(await confirmDeletion(lessor.name))) return;
    await deletion.mutateAsync({ lessorId });
    toast.success('Owner deleted');
    goBack(PAGE.back);
  }

  return (
    <Screen
      {...PAGE}
      actions={[{ label: 'Edit', icon: 'create-outline', onPress: () => setEditing(true) }]}
      menu={[
        lessorId !== managerId && {
          label: 'Delete owner',
          icon: 'trash-outline',
          destructive: true,
          needsConnection: true,
          onPress: remove,
        },
      ]}
    >
      <ContactCard person={lessor} address={lessor.noticeAddress} />
      <ListCard>
        <ListRow
          icon="card-outline"
          title="Payout account"
          subtitle="Where online rent for this owner goes"
          href={`/payouts/${lessorId}`}
        />
      </ListCard>
      <Section title="Properties">
        <PagedRows
          query={owned}
          empty={{
            icon: 'business-outline',
            title: 'No properties yet',
            hint: 'Choose this owner when you add or edit one.',
          }}
        >
          {(rows) => rows.map((property) => <PropertyCard key={property.id} property={property} />)}
        </PagedRows>
      </Section>
      {editing && <OwnerSheet lessor={lessor} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function OwnerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...PAGE} query={useRecord(lessors, id)}>
      {(lessor) => <Owner lessor={lessor} />}
    </QueryScreen>
  );
}
