import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { DateField, useSchemaForm } from '@/components/forms';
import { Banner, Button, Card, DetailRows, Divider, goBack, Heading, toast } from '@/components/ui';
import type { Book } from '@/domain/rent/book';
import { titleOf } from '@/domain/rent/entryWords';
import { depositDeadline } from '@/domain/tenancy/depositDeadline';
import { lastDays, moveOutObstacle, previewMoveOut } from '@/domain/tenancy/moveOut';
import { recordMoveOut } from '@/domain/tenancy/operations';
import { dateSchema, earlier, later } from '@/domain/values/dates';
import { BookGate } from '@/features/rent/LeaseGate';
import { ledgerOf } from '@/features/rent/links';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';
import { ChangeScreen } from './ChangeScreen';
import { NotNowScreen } from './NotNowScreen';

const TITLE = 'Move-out';
const schema = v.object({ lastDay: dateSchema });

function MoveOut({ book }: { book: Book }) {
  const { lease, arrangement, today } = book;
  const { endDate } = lease;
  const view = useLeaseView(lease);
  const { money, date } = view;
  const { mutateAsync } = useOperation(recordMoveOut);
  const range = lastDays(book);
  const plannedLastDay = arrangement.movingOut ? arrangement.lastDay : null;
  const form = useSchemaForm(schema, {
    lastDay: plannedLastDay ?? later(range.min, earlier(today, range.max)),
  });
  const lastDay = useWatch({ control: form.control, name: 'lastDay' });
  const { lastRent, credited, balance, depositHeld } = previewMoveOut(book, lastDay);
  const deadline = depositDeadline(lease, lastDay);

  async function cancelMoveOut() {
    await mutateAsync({ leaseId: lease.id, lastDay: null });
    toast.success('Move-out canceled');
    goBack(ledgerOf(lease.id));
  }

  return (
    <ChangeScreen
      title={TITLE}
      lease={lease}
      form={form}
      saveLabel="Record move-out"
      done="Move-out recorded"
      onSave={(values) => mutateAsync({ ...values, leaseId: lease.id })}
    >
      <DateField
        control={form.control}
        name="lastDay"
        label="Last day"
        hint={`Rent is charged through this day.${endDate ? ` The term ends on ${date(endDate)}.` : ''}`}
        {...range}
      />
      <Card label="On the last day">
        <Heading variant="subheading">On the last day</Heading>
        <DetailRows
          rows={[
            lastRent && { label: titleOf(lastRent, view), value: money(lastRent.amount) },
            credited > 0 && { label: 'Credited for unused days', value: money(credited), tone: 'success' },
            {
              label: balance < 0 ? 'Tenant is in credit' : 'Tenant owes',
              value: money(Math.abs(balance)),
              strong: true,
            },
          ]}
        />
        <Divider />
        <DetailRows
          rows={[
            { label: 'Deposit held', value: money(depositHeld) },
            depositHeld > 0 && {
              label: 'Settle it by',
              value: deadline ? date(deadline.date) : 'Not checked for this place',
            },
          ]}
        />
      </Card>
      {endDate && lastDay < endDate ? (
        <Banner
          message="This ends the lease early. If it sets a fee for that, add the fee as a charge on the ledger."
          secondaryAction={{
            label: 'Use the end of the term',
            onPress: () => form.setValue('lastDay', endDate),
          }}
        />
      ) : null}
      {plannedLastDay ? (
        <Button variant="secondary" label="Cancel the move-out" needsConnection onPress={cancelMoveOut} />
      ) : null}
    </ChangeScreen>
  );
}

export const MoveOutScreen = () => (
  <BookGate title={TITLE}>
    {(book) => {
      const obstacle = moveOutObstacle(book);
      if (!obstacle) return <MoveOut book={book} />;
      return (
        <NotNowScreen
          title={TITLE}
          lease={book.lease}
          heading="The last day is fixed"
          reason={obstacle.message}
        />
      );
    }}
  </BookGate>
);
