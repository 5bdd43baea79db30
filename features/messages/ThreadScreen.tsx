import { useLocalSearchParams } from 'expo-router';
import { Banner, EmptyState, QueryScreen, Screen } from '@/components/ui';
import { leases, type Lease } from '@/domain/leases/records';
import { threads } from '@/domain/messages/records';
import { counterpartIn, isTenancy, tenantNamesOf } from '@/domain/messages/thread';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

function Thread({ lease }: { lease: Lease }) {
  const user = useUser();
  const manages = lease.managerId === user.id;
  const { data: thread } = useRecord(threads, lease.id, { live: true });
  const counterpart = manages ? tenantNamesOf(lease) : thread && counterpartIn(thread, user.id);

  return (
    <Screen
      title={counterpart || 'Messages'}
      subtitle={lease.title}
      back="/inbox"
      width="form"
      scroll={false}
      actions={[
        manages && { label: 'Open lease', icon: 'document-text-outline', href: `/leases/${lease.id}` },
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
      footer={isTenancy(lease) && <Composer lease={lease} />}
    >
      {isTenancy(lease) ? (
        <Conversation leaseId={lease.id} thread={thread} />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title="Not signed yet"
          hint="Messages open once everyone has signed the lease."
        />
      )}
    </Screen>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Messages" back="/inbox" width="form" query={useRecord(leases, id)}>
      {(lease) => <Thread key={lease.id} lease={lease} />}
    </QueryScreen>
  );
}
