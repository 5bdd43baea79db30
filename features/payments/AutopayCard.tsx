import { Badge, ListCard, ListRow } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { useFormat } from '@/hooks/useFormat';
import { useAutopay, usePayOptions } from './usePaying';

/** A running autopay is always shown, so that it can be stopped even while the owner cannot be paid. */
export function AutopayCard({ lease }: { lease: Lease }) {
  const { date } = useFormat();
  const autopay = useAutopay(lease.id).data;
  const offered = usePayOptions(lease).data && lease.billing?.next;
  if (autopay === undefined || (!autopay?.saved && !offered)) return null;

  const row = { icon: 'repeat-outline', href: `/leases/${lease.id}/autopay` } as const;
  const next = autopay?.next ? ` · next on ${date(autopay.next.dueDate, 'dayAndMonth')}` : '';
  return (
    <ListCard>
      {autopay?.saved ? (
        <ListRow
          {...row}
          tone="success"
          title="Autopay"
          subtitle={autopay.saved.source + next}
          trailing={<Badge label="On" tone="success" />}
        />
      ) : (
        <ListRow
          {...row}
          tone={autopay?.stoppedBecause ? 'warning' : 'gold'}
          title={autopay?.stoppedBecause ? 'Autopay has stopped' : 'Set up autopay'}
          subtitle={autopay?.stoppedBecause ?? 'Pay on the due date without thinking about it'}
        />
      )}
    </ListCard>
  );
}
