import { Banner, Text, type Action } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { countdownTo, depositDeadline } from '@/domain/tenancy/depositDeadline';
import { daysBetween, type CalendarDate } from '@/domain/values/dates';
import { useLeaseView } from '@/features/rent/useLeaseView';

const URGENT_DAYS = 3;

interface Props {
  lease: Lease;
  lastDay: CalendarDate;
  action?: Action;
}

export function DepositCountdown({ lease, lastDay, action }: Props) {
  const { date, today } = useLeaseView(lease);
  const deadline = depositDeadline(lease, lastDay);
  if (!deadline) {
    const message = 'The deadline is not checked for this place. Look at the lease and your local rules.';
    return (
      <Banner
        tone="warning"
        icon="hourglass-outline"
        title="The deposit is still to be settled"
        {...{ message, action }}
      />
    );
  }
  return (
    <Banner
      tone={daysBetween(today, deadline.date) <= URGENT_DAYS ? 'danger' : 'warning'}
      icon="hourglass-outline"
      title={countdownTo(deadline.date, today)}
      message={`Return it or account for it by ${date(deadline.date)}. ${deadline.rule}`}
      action={action}
    >
      {!action &&
        deadline.exceptions.map((exception) => (
          <Text key={exception} variant="small">
            {exception}
          </Text>
        ))}
    </Banner>
  );
}
