import { Avatar, Card, CountBadge, Row, Stack, Text } from '@/components/ui';
import type { Thread } from '@/domain/messages/records';
import { counterpartIn, unreadIn } from '@/domain/messages/thread';
import { useUser } from '@/hooks/useUser';
import { useWhen } from './useWhen';

export function ThreadCard({ thread }: { thread: Thread }) {
  const { id: userId } = useUser();
  const when = useWhen().briefly(thread.lastSentAt);
  const name = counterpartIn(thread, userId);
  const unread = unreadIn(thread, userId);
  const preview = thread.lastSenderId === userId ? `You: ${thread.preview}` : thread.preview;
  const label = [name, thread.title, unread > 0 && `${unread} unread`, preview, when]
    .filter(Boolean)
    .join(', ');

  return (
    <Card href={`/leases/${thread.leaseId}/messages`} label={label}>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Stack gap="none" grow>
          <Row>
            <Text weight={unread > 0 ? 'bold' : 'semibold'} numberOfLines={1} grow>
              {name}
            </Text>
            <Text variant="small" tone="secondary" numeric>
              {when}
            </Text>
          </Row>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {thread.title}
          </Text>
          <Row>
            <Text
              weight={unread > 0 ? 'semibold' : 'regular'}
              tone={unread > 0 ? undefined : 'secondary'}
              numberOfLines={1}
              grow
            >
              {preview}
            </Text>
            <CountBadge count={unread} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
