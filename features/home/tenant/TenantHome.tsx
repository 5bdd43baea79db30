import { useState } from 'react';
import { SelectInput } from '@/components/forms';
import { ListCard, ListRow, LoadMore, QueryBoundary, Screen } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { mostRelevant } from '@/domain/tenants/mostRelevant';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { queryClient } from '@/lib/queryClient';
import { PushPrompt } from '../../notifications/PushPrompt';
import { useNotificationsAction } from '../../notifications/useNotificationsAction';
import { AutopayCard } from '../../payments/AutopayCard';
import { PayRentButton } from '../../payments/PayRentButton';
import { BalanceCard } from '../../rent/BalanceCard';
import { PaymentHistory } from '../../rent/PaymentHistory';
import { NO_HELD_LEASE, useHeldLeases } from '../../tenants/renting/useHeldLeases';

function Tenancy({ lease }: { lease: Lease }) {
  return (
    <>
      <BalanceCard lease={lease}>
        <PayRentButton lease={lease} />
      </BalanceCard>
      <AutopayCard lease={lease} />
      <ListCard>
        {lease.status !== 'ended' && (
          <ListRow
            icon="construct-outline"
            tone="warning"
            title="Request maintenance"
            href={`/maintenance/new?leaseId=${lease.id}`}
          />
        )}
        <ListRow
          icon="chatbubble-outline"
          title="Message your manager"
          href={`/leases/${lease.id}/messages`}
        />
        <ListRow icon="document-text-outline" tone="gold" title="Lease documents" href="/my-lease" />
      </ListCard>
      <PushPrompt />
      <PaymentHistory lease={lease} />
    </>
  );
}

/** A tenant's Home, and "My rentals" for a manager who rents somewhere else. */
export function TenantHome() {
  const { role } = useUser();
  const format = useFormat();
  const query = useHeldLeases();
  const [chosenId, setChosenId] = useState<string>();
  const held = query.data ?? [];
  const lease = held.find(({ id }) => id === chosenId) ?? mostRelevant(held);
  const options = held.map(({ id, title, startDate }) => ({
    value: id,
    label: `${title}, from ${format.date(startDate)}`,
  }));
  return (
    <Screen
      title={role === 'tenant' ? 'Home' : 'My rentals'}
      subtitle={lease?.title}
      width="form"
      actions={[useNotificationsAction()]}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {held.length > 1 && (
        <SelectInput
          label="Lease"
          options={options}
          value={lease?.id}
          onChange={setChosenId}
          listFooter={<LoadMore query={query} />}
        />
      )}
      <QueryBoundary query={query} empty={NO_HELD_LEASE}>
        {() => lease && <Tenancy key={lease.id} lease={lease} />}
      </QueryBoundary>
    </Screen>
  );
}
