import { Banner } from '@/components/ui';
import { continuesAfterEnd, endDate, startDate } from '@/domain/drafting/questions/term';
import { withStartMoved } from '@/domain/leases/termLength';
import { leasesWith } from '@/domain/properties/queries';
import { lastDayOf } from '@/domain/rent/lastDay';
import { signingErrors } from '@/domain/signing/errors';
import { describeOverlap, findOverlap, OCCUPYING_STATUSES } from '@/domain/signing/overlap';
import { addDays } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useRows } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import type { WizardState } from './useWizard';

const MAX_LEASES_CHECKED = 50;

export interface LeaseIdentity {
  unitId: string;
  /** Undefined until the draft has been created. */
  id?: string;
  renewsLeaseId?: string | null;
}

/** Warns of an overlap while the dates are being chosen. The server enforces the rule on sending. */
export function OverlapWarning({ wizard, lease }: { wizard: WizardState; lease: LeaseIdentity }) {
  const { answers } = wizard;
  const { unitId, id = '', renewsLeaseId = null } = lease;
  const format = useFormat();
  const { data: unitLeases = [] } = useRows(leasesWith({ managerId: useUser().id, unitId: [unitId] }), {
    limit: MAX_LEASES_CHECKED,
  });
  if (!startDate(answers)) return null;

  const overlapping = findOverlap(
    {
      id,
      renewsLeaseId,
      startDate: startDate(answers),
      endDate: endDate(answers) || null,
      afterEnd: continuesAfterEnd(answers) ? 'month_to_month' : 'ends',
      billing: null,
      parties: [],
    },
    unitLeases.filter(({ status }) => OCCUPYING_STATUSES.includes(status)),
  );
  if (!overlapping) return null;

  const lastOccupiedDay = lastDayOf(overlapping);
  const firstFreeDay = lastOccupiedDay === null ? null : addDays(lastOccupiedDay, 1);
  return (
    <Banner
      tone="warning"
      message={`${signingErrors.unit_taken(describeOverlap(overlapping))} It can’t be sent while the two overlap.`}
      secondaryAction={
        firstFreeDay !== null && {
          label: `Start on ${format.date(firstFreeDay)}`,
          onPress: () => wizard.answer(withStartMoved(answers, firstFreeDay)),
        }
      }
    />
  );
}
