import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Lease, LeaseStatus } from '@/domain/leases/records';

export const STATUS_LOOKS: Record<LeaseStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'gold' },
  out_for_signature: { label: 'Out for signature', tone: 'warning' },
  signed: { label: 'Signed', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
  voided: { label: 'Voided', tone: 'neutral' },
};

export const LeaseStatusBadge = ({ lease }: { lease: Lease }) => <Badge {...STATUS_LOOKS[lease.status]} />;
