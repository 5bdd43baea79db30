import { Banner } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import { useLeaseView } from './useLeaseView';

/** Renders only while the lease has a pending bank debit. */
export function ProcessingBanner({ lease }: { lease: BilledLease }) {
  const { money } = useLeaseView(lease);
  const { processing } = lease.billing;
  if (processing === 0) return null;
  return (
    <Banner
      icon="time-outline"
      title={`${money(processing)} is processing`}
      message="It already counts toward the balance, and holds off any late fee, unless the bank returns it."
    />
  );
}
