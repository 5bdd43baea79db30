import { useLocalSearchParams } from 'expo-router';
import { Banner, EmptyState, QueryScreen, Screen } from '@/components/ui';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { leases, type Lease } from '@/domain/leases/records';
import { threads, type Thread } from '@/domain/messages/records';
import { counterpartIn, hasManagerLeft, isTenancy } from '@/domain/messages/thread';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { ManagerLeftNotice } from './ManagerLeftNotice';

function ThreadBody({ lease, thread }: { lease: Lease; thread: Thread | null | undefined }) {
  if (!isTenancy(lease))
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="Not signed yet"
        hint="Messages open once everyone has signed the lease."
      />
    );
  return hasManagerLeft(lease) ? <ManagerLeftNotice /> : <Conversation leaseId={lease.id} thread={thread} />;
}

function LeaseThread({ lease }: { lease: Lease }) {
  const user = useUser();
  const isManager = lease.managerId === user.id;
  const { data: thread } = useRecord(threads, lease.id, { live: true });
  const counterpart = isManager
    ? formatPartyNames(lease, 'tenant')
    : thread && counterpartIn(thread, user.id);

  return (
    <Screen
      title={counterpart || 'Messages'}
      subtitle={lease.title}
      back="/inbox"
      width="form"
      scroll={false}
      actions={[
        isManager && { label: 'Open lease', icon: 'document-text-outline', href: `/leases/${lease.id}` },
      ]}
      offlineNote="What you write will be sent when you reconnect."
      top={
        isTenancy(lease) &&
        lease.memberIds.length === 0 && (
          <Banner
            message="Nobody on this lease has joined yet. They will see your messages once they do."
            action={{ label: 'Invite', href: '/tenants' }}
          />
        )
      }
      footer={isTenancy(lease) && !hasManagerLeft(lease) && <Composer lease={lease} />}
    >
      <ThreadBody lease={lease} thread={thread} />
    </Screen>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Messages" back="/inbox" width="form" query={useRecord(leases, id)}>
      {(lease) => <LeaseThread key={lease.id} lease={lease} />}
    </QueryScreen>
  );
}
