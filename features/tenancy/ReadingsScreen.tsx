import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { DateField, MoneyField, NumberField, useSchemaForm } from '@/components/forms';
import { Card, DetailRows, Divider, Heading, Text, toast } from '@/components/ui';
import type { MeteredCharge } from '@/domain/leases/terms';
import type { Book } from '@/domain/rent/book';
import { figureProblem, lastFigure, quoteReading, readingDates } from '@/domain/tenancy/meters';
import { readingFormSchema, recordReading } from '@/domain/tenancy/operations';
import { BookGate } from '@/features/rent/LeaseGate';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { ChangeScreen } from './ChangeScreen';
import { METER_WORDS } from './meterWords';
import { NotNowScreen } from './NotNowScreen';
import { ReadingHistory } from './ReadingHistory';

function Readings({ book, meter }: { book: Book; meter: MeteredCharge }) {
  const { lease } = book;
  const { kind } = meter;
  const words = METER_WORDS[kind];
  const { money, number } = useLeaseView(lease);
  const { requestId, renewRequestId } = useRequestId();
  const { mutateAsync } = useOperation(recordReading);
  const figureSchema = v.pipe(
    readingFormSchema.entries.value,
    v.check(
      (figure) => !figureProblem(book, kind, figure),
      ({ input }) => figureProblem(book, kind, input) ?? '',
    ),
  );
  const form = useSchemaForm(v.object({ ...readingFormSchema.entries, value: figureSchema }), {
    date: book.today,
    value: null,
  });
  const { control } = form;
  const [date, value] = useWatch({ control, name: ['date', 'value'] });
  const quotes = v.is(figureSchema, value) ? quoteReading(book, { kind, date, value }) : [];

  return (
    <ChangeScreen
      title={words.row.title}
      lease={lease}
      form={form}
      saveLabel={quotes.some(({ amount }) => amount > 0) ? 'Save and post charge' : 'Save'}
      onSave={async (values) => {
        await mutateAsync({ ...values, kind, requestId, leaseId: lease.id });
        renewRequestId();
        form.reset();
        toast.success('Saved');
      }}
    >
      {meter.kind === 'sales' ? (
        <MoneyField control={control} name="value" label={words.figure} currency={lease.currency} />
      ) : (
        <NumberField
          control={control}
          name="value"
          label={words.figure}
          decimals={1}
          suffix={meter.kind === 'mileage' ? meter.unit : 'hours'}
          hint={`It last read ${number(lastFigure(book, kind) ?? 0)}.`}
        />
      )}
      <DateField control={control} name="date" label={words.date} {...readingDates(book, kind)} />
      {quotes.map(({ meter: position, label, amount, working }) => (
        <Card key={position} label={label}>
          <Heading level={2} variant="subheading">
            {label}
          </Heading>
          <Text tone="secondary" numeric>
            {working}
          </Text>
          <Divider />
          <DetailRows rows={[{ label: 'To charge now', value: money(amount), strong: true }]} />
        </Card>
      ))}
      <ReadingHistory book={book} kind={kind} />
    </ChangeScreen>
  );
}

export const ReadingsScreen = () => (
  <BookGate title="Readings">
    {(book) => {
      const [meter] = book.lease.metered;
      if (meter) return <Readings book={book} meter={meter} />;
      const reason = 'This lease has no mileage, hourly or percentage rent. Add any other cost as a charge.';
      return (
        <NotNowScreen title="Readings" lease={book.lease} heading="Nothing is metered" reason={reason} />
      );
    }}
  </BookGate>
);
