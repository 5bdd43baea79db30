import { Badge, ListCard, ListRow } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { LeaseStatusBadge } from '../leases/LeaseStatusBadge';
import { ledgerOf } from '../rent/links';
import { balanceLook } from '../rent/statusLooks';
import { useLeaseView } from '../rent/useLeaseView';

export function TenantLeaseCard({ lease }: { lease: Lease }) {
  const view = useLeaseView(lease);
  const { id, title, startDate, billing } = lease;
  return (
    <ListCard label={title}>
      <ListRow
        title={title}
        subtitle={`From ${view.date(startDate)}`}
        trailing={<LeaseStatusBadge lease={lease} />}
        href={`/leases/${id}`}
      />
      {billing && (
        <ListRow
          title={view.money(Math.abs(billing.balance))}
          subtitle={billing.balance < 0 ? 'Credit' : 'Balance'}
          trailing={<Badge {...balanceLook(billing, view)} />}
          href={ledgerOf(id)}
        />
      )}
    </ListCard>
  );
}
