import { CheckboxInput } from '@/components/forms';
import { Badge, ListCard, ListRow, Row, Section, Stack, Text, toast } from '@/components/ui';
import { markReminder } from '@/domain/leases/operations';
import { remindersByDate } from '@/domain/leases/queries';
import type { LeaseReminder } from '@/domain/leases/records';
import { addDays, todayIn } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useOperation } from '@/hooks/useOperation';
import { useRows } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';

const UPCOMING_DAYS = 14;

function DueBadge({ dueDate, done }: LeaseReminder) {
  const { date, timeZone } = useFormat();
  const today = todayIn(timeZone, now());
  if (done) return <Badge label="Done" tone="success" />;
  if (dueDate < today) return <Badge label={`Was due ${date(dueDate)}`} tone="danger" />;
  return (
    <Badge
      label={`By ${date(dueDate)}`}
      tone={dueDate <= addDays(today, UPCOMING_DAYS) ? 'warning' : 'neutral'}
    />
  );
}

function ReminderRow({ reminder }: { reminder: LeaseReminder }) {
  const { mutate, isPending, variables } = useOperation(markReminder);
  return (
    <Stack gap="sm" padding="lg">
      <CheckboxInput
        label={reminder.title}
        hint={reminder.detail}
        disabled={!useOnline()}
        value={isPending ? variables.done : reminder.done}
        onChange={(done) => mutate({ reminderId: reminder.id, done }, { onError: toast.error })}
      />
      <Row wrap justify="between">
        <DueBadge {...reminder} />
        <Text variant="small" tone="gold">
          {reminder.cite}
        </Text>
      </Row>
    </Stack>
  );
}

export function LeaseReminders({ leaseId }: { leaseId: string }) {
  const { data } = useRows(remindersByDate({ managerId: useUser().id, leaseId }), { limit: 30 });
  if (!data?.length) return null;
  return (
    <Section title="Deadlines">
      <ListCard>
        {data.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListCard>
    </Section>
  );
}

/** What is due soon on any lease. */
export function UpcomingReminders() {
  const horizon = addDays(todayIn(useFormat().timeZone, now()), UPCOMING_DAYS);
  const { data } = useRows(remindersByDate({ managerId: useUser().id, done: false }, { to: horizon }), {
    limit: 5,
  });
  if (!data?.length) return null;
  return (
    <Section title="Lease deadlines">
      <ListCard>
        {data.map((reminder) => (
          <ListRow
            key={reminder.id}
            title={reminder.title}
            subtitle={reminder.leaseTitle}
            trailing={<DueBadge {...reminder} />}
            href={`/leases/${reminder.leaseId}`}
          />
        ))}
      </ListCard>
    </Section>
  );
}
