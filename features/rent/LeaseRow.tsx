import { Avatar, Badge, ListRow, type Action } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { useScreenSize } from '@/hooks/useScreenSize';
import { ledgerOf } from './links';
import { balanceLook } from './statusLooks';
import { useLeaseView } from './useLeaseView';

interface Props extends Pick<Action, 'href' | 'onPress'> {
  lease: Lease;
  figure?: 'balance' | 'overdue' | 'depositHeld';
}

/** Who owes what on one lease. It opens the ledger unless told otherwise. */
export function LeaseRow({ lease, figure = 'balance', href = ledgerOf(lease.id), onPress }: Props) {
  const view = useLeaseView(lease);
  const { isWide } = useScreenSize();
  if (!lease.billing) return null;
  const names = formatPartyNames(lease, 'tenant');
  const phases: Partial<Record<Lease['status'], string>> = {
    signed: `Starts ${view.date(lease.startDate, 'dayAndMonth')}`,
    ended: lease.renewedByLeaseId ? 'Renewed' : 'Ended',
    voided: 'Called off',
  };
  return (
    <ListRow
      leading={isWide ? <Avatar name={names} /> : undefined}
      title={names}
      subtitle={[lease.title, phases[lease.status]].filter(Boolean).join(' · ')}
      value={view.money(lease.billing[figure])}
      trailing={figure !== 'depositHeld' && <Badge {...balanceLook(lease.billing, view)} />}
      {...(onPress ? { onPress } : { href })}
    />
  );
}
