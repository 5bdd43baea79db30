import { ActionMenu, Badge, Card, confirm, Row, Stack, Text } from '@/components/ui';
import type { Queued } from '@/state/outbox';
import { PhotoStrip } from '../photos/PhotoStrip';
import { discardQueued, retryQueued, useQueued } from './queue';

const editorOf = ({ kind, id, leaseId }: Queued) =>
  ({
    message: `/leases/${leaseId}/messages`,
    maintenance: `/maintenance/new?queued=${id}`,
    payment: `/leases/${leaseId}/record-payment?queued=${id}`,
  })[kind];

async function discard({ id, summary, refusal }: Queued) {
  const caveat = refusal ? '' : ' If it has already reached Leasemoor, it stays there.';
  const message = `“${summary}” will be removed from this device.${caveat}`;
  if (await confirm({ title: 'Discard this?', message, confirmLabel: 'Discard', destructive: true }))
    discardQueued(id);
}

export function QueuedMenu({ item, onEdit }: { item: Queued; onEdit?: () => void }) {
  const refused = item.refusal !== null;
  return (
    <ActionMenu
      label={refused ? 'Fix or discard' : 'Queued item'}
      items={[
        refused && {
          label: 'Edit',
          icon: 'create-outline',
          ...(onEdit ? { onPress: onEdit } : { href: editorOf(item) }),
        },
        refused && { label: 'Try again', icon: 'refresh-outline', onPress: () => retryQueued(item.id) },
        { label: 'Discard', icon: 'trash-outline', destructive: true, onPress: () => discard(item) },
      ]}
    />
  );
}

/** The items of one kind that are still on this device. It draws nothing when there are none. */
export function QueuedItems({ kind, leaseId }: { kind: Queued['kind']; leaseId?: string }) {
  const items = useQueued(kind, leaseId);
  if (items.length === 0) return null;
  return (
    <Stack role="group" aria-label="Not sent yet">
      {items.map((item) => (
        <Card key={item.id} tone={item.refusal ? 'danger' : undefined}>
          <Row align="start">
            <Stack gap="xs" grow>
              {item.refusal ? (
                <Badge label="Not sent" tone="danger" icon="alert-circle-outline" />
              ) : (
                <Badge label="Queued" tone="warning" icon="time-outline" />
              )}
              <Text weight="semibold">{item.summary}</Text>
              <Text variant="small" tone="secondary">
                {item.refusal ?? 'Saved on this device. It will be sent automatically.'}
              </Text>
            </Stack>
            <QueuedMenu item={item} />
          </Row>
          <PhotoStrip photoKeys={item.photoKeys} />
        </Card>
      ))}
    </Stack>
  );
}
