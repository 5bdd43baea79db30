import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Review, Severity } from '@/domain/copilot/records';
import { plural } from '@/domain/values/text';

interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const SEVERITY_LOOKS: Record<Severity, Look> = {
  high: { label: 'High', tone: 'danger', icon: 'alert-circle-outline' },
  medium: { label: 'Medium', tone: 'warning', icon: 'warning-outline' },
  low: { label: 'Low', tone: 'info', icon: 'information-circle-outline' },
};

/** The one thing to say about a review at a glance. */
export function verdictOf({ risks, missing }: Review): Look {
  const high = risks.filter(({ severity }) => severity === 'high').length;
  const points = risks.length + missing.length;
  if (high > 0) return { ...SEVERITY_LOOKS.high, label: plural(high, 'high risk') };
  if (points === 0) return { label: 'Nothing flagged', tone: 'success', icon: 'checkmark-circle-outline' };
  const minor = missing.length === 0 && risks.every(({ severity }) => severity === 'low');
  return { ...SEVERITY_LOOKS[minor ? 'low' : 'medium'], label: `${plural(points, 'point')} to check` };
}
