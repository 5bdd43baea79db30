import { Banner } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import { earlier } from '@/domain/values/dates';
import { ledgerOf } from '@/features/rent/links';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { DepositCountdown } from './DepositCountdown';

/** What is changing in a tenancy, for its manager and its tenants alike. */
export function TenancyNotices({ lease }: { lease: BilledLease }) {
  const { money, date, today, manages } = useLeaseView(lease);
  const { lastDay, movingOut, depositHeld, depositSettledOn, takesOverFrom, rentChanges } = lease.billing;
  const renewal = lease.renewedByLeaseId;
  const isOver = lease.status === 'voided' || (lastDay !== null && lastDay <= today);
  const coming = rentChanges.filter(({ from }) => from > today && from <= (lastDay ?? from));
  const deposit = `/leases/${lease.id}/deposit`;
  return (
    <>
      {coming.map(({ from, amount }) => (
        <Banner
          key={from}
          icon="trending-up-outline"
          message={`Rent becomes ${money(amount)} on ${date(from)}.`}
        />
      ))}
      {movingOut && lastDay && !isOver ? (
        <Banner icon="exit-outline" message={`Moving out on ${date(lastDay)}. Rent stops after that day.`} />
      ) : null}
      {renewal ? (
        <Banner
          icon="refresh-outline"
          message="Renewed. The balance and deposit move to the new lease when it starts."
          action={{ label: 'Open its ledger', href: ledgerOf(renewal) }}
        />
      ) : null}
      {takesOverFrom ? (
        <Banner
          icon="refresh-outline"
          message={`The current lease’s balance and deposit move here on ${date(lease.startDate)}.`}
          action={{ label: 'Open its ledger', href: ledgerOf(takesOverFrom) }}
        />
      ) : null}
      {manages && lastDay && isOver && depositHeld > 0 && !renewal ? (
        <DepositCountdown
          lease={lease}
          lastDay={earlier(lastDay, today)}
          action={{ label: 'Settle deposit', href: deposit }}
        />
      ) : null}
      {depositSettledOn ? (
        <Banner
          tone="success"
          message={`The deposit was settled on ${date(depositSettledOn)}.`}
          action={{ label: 'View statement', href: deposit }}
        />
      ) : null}
    </>
  );
}
