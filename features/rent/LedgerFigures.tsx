import { FigureStrip } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import { useLeaseView } from './useLeaseView';

export function LedgerFigures({ lease }: { lease: BilledLease }) {
  const { money, date } = useLeaseView(lease);
  const { balance, overdue, depositHeld, next } = lease.billing;
  return (
    <FigureStrip
      figures={[
        balance < 0
          ? { label: 'In credit', value: money(-balance), tone: 'success' }
          : { label: 'Balance', value: money(balance) },
        { label: 'Overdue', value: money(overdue), tone: overdue > 0 ? 'danger' : undefined },
        { label: 'Deposit held', value: money(depositHeld) },
        next
          ? { label: `Next rent, ${date(next.dueDate, 'dayAndMonth')}`, value: money(next.amount) }
          : { label: 'Next rent', value: 'None' },
      ]}
    />
  );
}
