import { EmptyState, Screen, type Action } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { ledgerOf } from '@/features/rent/links';

interface Props {
  title: string;
  lease: Lease;
  heading: string;
  reason: string;
  action?: Action;
}

/** Takes the place of a form that does not apply to a lease as it stands. */
export function NotNowScreen({ title, lease, heading, reason, action }: Props) {
  const ledger = ledgerOf(lease.id);
  return (
    <Screen title={title} subtitle={lease.title} back={ledger} width="form">
      <EmptyState
        icon="lock-closed-outline"
        title={heading}
        hint={reason}
        action={action ?? { label: 'Open ledger', href: ledger }}
      />
    </Screen>
  );
}
