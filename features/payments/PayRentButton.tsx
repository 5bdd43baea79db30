import { Banner, Button, Text } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { owedToward } from '@/domain/payments/payable';
import { usePayOptions } from './usePaying';

/** Links to Pay rent. If a balance cannot be paid online, it says why instead. */
export function PayRentButton({ lease }: { lease: Lease }) {
  const { billing } = lease;
  const { data: payOptions, isError, refetch } = usePayOptions(lease);
  if (!billing || billing.stoppedOn || owedToward(billing, 'next') === 0) return null;
  const hasBalance = billing.balance > 0;

  if (payOptions) {
    return (
      <Button
        needsConnection
        icon="card-outline"
        variant={hasBalance ? 'gold' : 'secondary'}
        label={hasBalance ? 'Pay rent' : 'Pay early'}
        href={`/leases/${lease.id}/pay`}
      />
    );
  }
  if (hasBalance && payOptions === null) {
    return (
      <Text>
        This lease cannot be paid online right now. Pay your manager directly, and they record it here.
      </Text>
    );
  }
  if (hasBalance && isError) {
    return (
      <Banner
        tone="warning"
        message="We could not load the ways to pay."
        secondaryAction={{ label: 'Retry', onPress: () => refetch() }}
      />
    );
  }
  return null;
}
