import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Card,
  DetailRows,
  Heading,
  IconButton,
  ListCard,
  ListRow,
  QueryScreen,
  Screen,
  Section,
  Text,
  Timeline,
} from '@/components/ui';
import { CATEGORY_LABELS } from '@/domain/maintenance/categories';
import { detailOf, headlineOf } from '@/domain/maintenance/progress';
import { maintenanceRequests, type MaintenanceRequest } from '@/domain/maintenance/records';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { openLink } from '@/lib/openLink';
import { useWhen } from '../messages/useWhen';
import { PhotoStrip } from '../photos/PhotoStrip';
import { STATUS_LOOKS, URGENCY_WORDS } from './looks';
import { StatusBanner } from './StatusBanner';
import { UpdateSheet } from './UpdateSheet';

function Contractor({ name, phone }: MaintenanceRequest['contractor']) {
  if (!name && !phone) return null;
  const call = () => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`);
  return (
    <Section title="Contractor">
      <ListCard>
        <ListRow
          icon="hammer-outline"
          title={name || phone}
          subtitle={name && phone}
          action={
            phone && <IconButton icon="call-outline" label="Call the contractor" tone="info" onPress={call} />
          }
        />
      </ListCard>
    </Section>
  );
}

function History({ request }: { request: MaintenanceRequest }) {
  const when = useWhen();
  const reporter = request.requesterId === request.managerId ? 'manager' : 'tenant';
  const updates = request.updates.map((update) => ({
    key: update.id,
    title: headlineOf(update),
    detail: detailOf(update),
    when: when.exactly(update.at),
    icon: update.assignedTo === null ? ('chatbox-outline' as const) : ('hammer-outline' as const),
    ...(update.status && STATUS_LOOKS[update.status]),
  }));
  const reported = {
    key: 'reported',
    title: `Reported by the ${reporter}`,
    when: when.exactly(request.createdAt),
  };
  return <Timeline events={[{ ...reported, ...STATUS_LOOKS.open }, ...updates]} />;
}

function RequestDetail({ request }: { request: MaintenanceRequest }) {
  const manages = useUser().id === request.managerId;
  const [updating, setUpdating] = useState(false);
  return (
    <Screen
      title="Maintenance"
      subtitle={request.leaseTitle}
      back="/maintenance"
      width="form"
      actions={[
        { label: 'Messages', icon: 'chatbubble-outline', href: `/leases/${request.leaseId}/messages` },
      ]}
    >
      <StatusBanner request={request} manages={manages} />
      <Card>
        <Heading variant="heading">{request.title}</Heading>
        {request.description ? <Text selectable>{request.description}</Text> : null}
        <PhotoStrip photoKeys={request.photoKeys} />
        <DetailRows
          rows={[
            { label: 'Category', value: CATEGORY_LABELS[request.category] },
            {
              label: 'Urgency',
              value: URGENCY_WORDS[request.urgency].label,
              tone: request.urgency === 'emergency' ? 'danger' : undefined,
            },
          ]}
        />
      </Card>
      <Contractor {...request.contractor} />
      <Section
        title="History"
        action={{
          label: manages ? 'Update' : 'Add a note',
          needsConnection: true,
          onPress: () => setUpdating(true),
        }}
      >
        <Card>
          <History request={request} />
        </Card>
      </Section>
      {updating && <UpdateSheet request={request} manages={manages} onClose={() => setUpdating(false)} />}
    </Screen>
  );
}

export function RequestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      title="Maintenance"
      back="/maintenance"
      width="form"
      query={useRecord(maintenanceRequests, id, { live: true })}
    >
      {(request) => <RequestDetail request={request} />}
    </QueryScreen>
  );
}
