import type { Tone } from '@/constants/colors';
import type { Billing } from '@/domain/rent/billing';
import type { EntryStatus } from '@/domain/rent/entryStatus';
import type { Formats } from '@/domain/rent/leaseFormats';
import { daysBetween, type CalendarDate } from '@/domain/values/dates';
import { plural } from '@/domain/values/text';

const TONES: Partial<Record<EntryStatus, Tone>> = {
  Due: 'warning',
  'Part paid': 'warning',
  Overdue: 'danger',
  Failed: 'danger',
  Returned: 'danger',
  Paid: 'success',
  Processing: 'info',
};

interface Look {
  label: string;
  tone: Tone;
}

export const entryLook = (label: EntryStatus): Look => ({ label, tone: TONES[label] ?? 'neutral' });

export function balanceLook(
  { balance, dueDate, processing }: Billing,
  view: Formats & { today: CalendarDate },
): Look {
  if (dueDate) {
    const days = daysBetween(dueDate, view.today);
    if (days > 0) return { label: `${plural(days, 'day')} overdue`, tone: 'danger' };
    return { label: days === 0 ? 'Due today' : `Due ${view.date(dueDate, 'dayAndMonth')}`, tone: 'warning' };
  }
  if (processing > 0) return { label: 'Processing', tone: 'info' };
  return { label: balance < 0 ? 'In credit' : 'Paid up', tone: 'success' };
}
