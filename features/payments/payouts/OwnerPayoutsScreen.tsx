import { useLocalSearchParams } from 'expo-router';
import { Banner, ListCard, ListRow, QueryBoundary, QueryScreen, Screen } from '@/components/ui';
import { getPayoutStatus } from '@/domain/payments/operations';
import { awaitsOwner, DASHBOARD_URL, PAYOUT_WORDS } from '@/domain/payments/payoutStates';
import { DEBITS } from '@/domain/payments/rails';
import { lessors, type Lessor } from '@/domain/properties/records';
import { useRead, useRecord } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { openLink } from '@/lib/openLink';
import { PAYOUT_LOOKS } from '../looks';
import { PayoutHistory } from './PayoutHistory';
import { SetupActions } from './SetupActions';

const NO_SERVICE = {
  icon: 'wallet-outline',
  tone: 'neutral',
  title: 'Online payment is not available',
  hint: 'You can still record cash and checks, and tenants get a receipt for each.',
  action: { label: 'Go to Payments', href: '/payments' },
} as const;

export function OwnerPayouts({ owner }: { owner: Lessor }) {
  const lessorId = owner.id;
  const status = useRead(['payoutStatus', lessorId], () => call(getPayoutStatus, { lessorId }));
  return (
    <Screen
      title="Payouts"
      subtitle={owner.name}
      back="/settings"
      width="form"
      onRefresh={status.refetch}
      offlineNote="Setting up payouts needs a connection."
    >
      <QueryBoundary query={status} empty={NO_SERVICE}>
        {({ state, debit, invitation }) => (
          <>
            <Banner
              {...PAYOUT_LOOKS[state]}
              title={PAYOUT_WORDS[state].label}
              message={PAYOUT_WORDS[state].meaning}
            />
            {awaitsOwner(state) && (
              <SetupActions owner={owner} state={state} invitation={invitation} onBack={status.refetch} />
            )}
            {(state === 'ready' || state === 'restricted') && (
              <ListCard>
                {state === 'ready' && (
                  <ListRow
                    icon="card-outline"
                    title="Tenants can pay by"
                    subtitle={debit ? `Card or bank transfer (${DEBITS[debit].name})` : 'Card'}
                  />
                )}
                {state === 'ready' && (
                  <ListRow
                    icon="person-add-outline"
                    title="Invite your tenants"
                    subtitle="They pay from an account of their own"
                    href="/tenants"
                  />
                )}
                <ListRow
                  icon="open-outline"
                  title="Open Stripe"
                  subtitle="The owner signs in for bank details, fees, refunds and disputes"
                  onPress={() => openLink(DASHBOARD_URL)}
                />
              </ListCard>
            )}
            {state !== 'not_started' && state !== 'not_served' && <PayoutHistory lessorId={lessorId} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function OwnerPayoutsScreen() {
  const { lessorId } = useLocalSearchParams<{ lessorId: string }>();
  return (
    <QueryScreen title="Payouts" back="/settings" width="form" query={useRecord(lessors, lessorId)}>
      {(owner) => <OwnerPayouts owner={owner} />}
    </QueryScreen>
  );
}
