import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/colors';

const TONES: Record<string, Tone> = { Occupied: 'success', Vacant: 'warning', Upcoming: 'info' };

export function UnitStatusBadge({ status }: { status: string }) {
  return <Badge label={status} tone={TONES[status]} />;
}
