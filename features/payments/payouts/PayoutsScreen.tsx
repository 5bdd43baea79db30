import { Avatar, Badge, ListCard, ListRow } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { PAYOUT_WORDS, payoutStateOf } from '@/domain/payments/payoutStates';
import { payoutAccounts } from '@/domain/payments/records';
import { lessorsByName } from '@/domain/properties/queries';
import type { Lessor } from '@/domain/properties/records';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { PAYOUT_LOOKS } from '../looks';
import { OwnerPayouts } from './OwnerPayoutsScreen';

function OwnerRow({ owner }: { owner: Lessor }) {
  const account = useRecord(payoutAccounts, owner.id).data;
  const state = account !== undefined && payoutStateOf(account, owner);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={owner.name} />}
        title={owner.name}
        subtitle={owner.id === owner.managerId ? 'You' : null}
        trailing={state && <Badge label={PAYOUT_WORDS[state].label} tone={PAYOUT_LOOKS[state].tone} />}
        href={`/payouts/${owner.id}`}
      />
    </ListCard>
  );
}

export function PayoutsScreen() {
  const owners = usePaged(lessorsByName({ managerId: useUser().id }));
  const [first, second] = owners.data ?? [];
  if (first && !second) return <OwnerPayouts owner={first} />;
  return (
    <ListScreen
      title="Payouts"
      subtitle="Rent goes to each owner’s own bank"
      back="/settings"
      width="form"
      query={owners}
      renderRow={(owner) => <OwnerRow owner={owner} />}
      empty={{
        icon: 'wallet-outline',
        title: 'No owners yet',
        hint: 'Payouts are for people who manage property.',
      }}
    />
  );
}
