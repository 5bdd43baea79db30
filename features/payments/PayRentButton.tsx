import { Button } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { owedToward } from '@/domain/payments/payable';
import { usePayOptions } from './usePaying';

export function PayRentButton({ lease }: { lease: Lease }) {
  const { billing } = lease;
  if (!usePayOptions(lease).data || !billing || owedToward(billing, 'next') === 0) return null;
  const owes = billing.balance > 0;
  return (
    <Button
      needsConnection
      icon="card-outline"
      variant={owes ? 'gold' : 'secondary'}
      label={owes ? 'Pay rent' : 'Pay early'}
      href={`/leases/${lease.id}/pay`}
    />
  );
}
