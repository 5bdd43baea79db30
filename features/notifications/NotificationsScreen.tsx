import { useMutation } from '@tanstack/react-query';
import { Badge, Card, IconBadge, Row, Stack, Text } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { notificationsOf } from '@/domain/notifications/queries';
import { notifications, type AppNotification } from '@/domain/notifications/records';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRows, updateOwn } from '@/lib/records';
import { useWhen } from '../messages/useWhen';
import { TOPICS } from './topics';
import { useNotificationsAction } from './useNotificationsAction';

const MARKED_AT_ONCE = 50;

const markRead = ({ id }: AppNotification) => updateOwn(notifications, id, { read: true });

async function markAllRead(userId: string) {
  const unread = await readRows(notificationsOf({ userId, read: false }), MARKED_AT_ONCE);
  await Promise.all(unread.map(markRead));
  if (unread.length === MARKED_AT_ONCE) await markAllRead(userId);
}

function NotificationCard({ notification }: { notification: AppNotification }) {
  const { topic, title, body, path, read, createdAt } = notification;
  const when = useWhen();
  const reading = useMutation({ mutationFn: markRead });
  return (
    <Card href={path} onPress={() => read || reading.mutate(notification)}>
      <Row gap="md" align="start">
        <IconBadge icon={TOPICS[topic].icon} tone={TOPICS[topic].tone} />
        <Stack gap="xs" grow>
          <Text weight={read ? 'medium' : 'bold'}>{title}</Text>
          <Text variant="small" tone={read ? 'secondary' : undefined}>
            {body}
          </Text>
          <Row justify="between">
            <Text variant="small" tone="secondary">
              {when.exactly(createdAt)}
            </Text>
            {!read && <Badge label="New" tone="gold" />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export function NotificationsScreen() {
  const { id: userId } = useUser();
  const { count: unread } = useNotificationsAction();
  const clearing = useMutation({ mutationFn: markAllRead });
  return (
    <ListScreen
      title="Notifications"
      back="/"
      width="form"
      actions={[
        unread > 0 && {
          label: 'Mark all read',
          icon: 'checkmark-done-outline',
          needsConnection: true,
          onPress: () => clearing.mutateAsync(userId),
        },
        { label: 'Choices', icon: 'options-outline', href: '/settings/notifications' },
      ]}
      query={usePaged(notificationsOf({ userId }))}
      renderRow={(notification) => <NotificationCard notification={notification} />}
      empty={{
        icon: 'notifications-outline',
        title: 'Nothing new',
        hint: 'Messages, repairs, signatures and payments will be listed here.',
      }}
    />
  );
}
