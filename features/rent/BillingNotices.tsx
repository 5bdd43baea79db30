import { Banner } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import { TenancyNotices } from '../tenancy/TenancyNotices';
import { useLeaseView } from './useLeaseView';

/** Once `billing.stoppedOn` is set, scheduled changes no longer apply, so their notices are replaced. */
export function BillingNotices({ lease }: { lease: BilledLease }) {
  const { date } = useLeaseView(lease);
  const { stoppedOn } = lease.billing;
  if (!stoppedOn) return <TenancyNotices lease={lease} />;
  return (
    <Banner
      tone="warning"
      title={`Billing stopped on ${date(stoppedOn)}`}
      message="Your manager has left Leasemoor, so this balance is no longer kept up. Your lease is unchanged: ask them how to pay."
    />
  );
}
