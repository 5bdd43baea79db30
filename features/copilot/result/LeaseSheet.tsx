import { OptionSheet } from '@/components/forms';
import { toast } from '@/components/ui';
import type { LeaseStatus } from '@/domain/leases/records';
import { useLeaseOptions } from '../useLeaseOptions';

interface Props {
  title: string;
  status?: LeaseStatus[];
  onChoose: (leaseId: string) => Promise<unknown>;
  onClose: () => void;
}

export function LeaseSheet({ status, onChoose, ...sheet }: Props) {
  return (
    <OptionSheet
      {...sheet}
      {...useLeaseOptions(status)}
      onChange={(leaseId) => void onChoose(leaseId).catch(toast.error)}
    />
  );
}
