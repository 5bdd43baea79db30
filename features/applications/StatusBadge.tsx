import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Application } from '@/domain/applications/records';

const BADGES = {
  invited: ['Invited', 'neutral'],
  submitted: ['Submitted', 'info'],
  screening: ['Screening', 'warning'],
  waiting: ['Screening', 'warning'],
  delayed: ['Delayed', 'warning'],
  failed: ['Check failed', 'danger'],
  complete: ['Report ready', 'gold'],
  approved: ['Approved', 'success'],
  conditional: ['Conditional', 'success'],
  declined: ['Declined', 'neutral'],
} satisfies Record<string, [string, Tone]>;

export function StatusBadge({
  application: { status, screening, decision, undelivered },
}: {
  application: Application;
}) {
  if (undelivered && status === 'invited') return <Badge label="Not delivered" tone="danger" />;
  const [label, tone] = BADGES[decision?.outcome ?? screening?.state ?? status];
  return <Badge label={label} tone={tone} />;
}
