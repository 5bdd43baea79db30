import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { OptionSheet } from '@/components/forms';
import type { Action } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { threadsOf } from '@/domain/messages/queries';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { PushPrompt } from '../notifications/PushPrompt';
import { QueuedItems } from '../offline/QueuedItems';
import { InboxSections } from './InboxSections';
import { ThreadCard } from './ThreadCard';
import { useTenancyChoice } from './useTenancyChoice';
import { useUnreadCount } from './useUnreadCount';

const openThread = (leaseId: string) => router.push(`/leases/${leaseId}/messages`);

export function InboxScreen() {
  const user = useUser();
  const manages = user.role === 'manager';
  const query = usePaged(threadsOf({ participantIds: user.id }));
  const { only, none, choices, isLoading } = useTenancyChoice();
  const [choosing, setChoosing] = useState(false);

  const unread = useUnreadCount();
  const { refetch } = query;
  useEffect(() => void refetch(), [unread, refetch]);

  const start: Action = {
    label: 'New message',
    icon: 'add',
    disabled: isLoading,
    onPress: () => (only ? openThread(only.id) : setChoosing(true)),
  };
  const hint = `Write to your ${manages ? 'tenants' : 'manager'} here, and everything said stays with the lease.`;

  return (
    <>
      <ListScreen
        title={manages ? 'Inbox' : 'Messages'}
        width="form"
        actions={[!none && start]}
        query={query}
        header={
          <>
            {manages && <InboxSections current="/inbox" />}
            <PushPrompt />
            <QueuedItems kind="message" />
          </>
        }
        renderRow={(thread) => <ThreadCard thread={thread} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No messages yet',
          hint: none ? 'Each lease gets its own conversation once it is signed.' : hint,
          action: none
            ? {
                label: manages ? 'Go to Leases' : 'Enter an invite code',
                href: manages ? '/leases' : '/welcome',
              }
            : start,
        }}
      />
      {choosing && (
        <OptionSheet title="Write to" {...choices} onChange={openThread} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
