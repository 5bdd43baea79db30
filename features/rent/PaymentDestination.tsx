import { useWatch, type Control } from 'react-hook-form';
import type * as v from 'valibot';
import { SelectField } from '@/components/forms';
import { DetailRows } from '@/components/ui';
import type { Book } from '@/domain/rent/book';
import { titleOf } from '@/domain/rent/entryWords';
import { previewPayment } from '@/domain/rent/paymentPreview';
import { standingOf } from '@/domain/rent/standing';
import { amountProblem } from '@/domain/values/money';
import { Destinations } from './EntryDetails';
import type { paymentForm } from './paymentForm';
import { useLeaseView } from './useLeaseView';

type Schema = ReturnType<typeof paymentForm>;

interface Props {
  book: Book;
  control: Control<v.InferInput<Schema>, unknown, v.InferOutput<Schema>>;
}

/** Lets a payment name a charge, and shows where the money will go. */
export function PaymentDestination({ book, control }: Props) {
  const view = useLeaseView(book.lease);
  const [amount, date, chargeId] = useWatch({ control, name: ['amount', 'date', 'chargeId'] });
  const charges = standingOf(book.entries).open.filter(({ entry }) => entry.kind === 'charge');
  const options = charges.map(({ entry, unpaid, dueDate }) => ({
    value: entry.id,
    label: titleOf(entry, view),
    hint: `${view.money(unpaid)} due ${view.date(dueDate)}`,
  }));
  const isSound = amount > 0 && !amountProblem(amount, book.lease.currency);
  const preview = isSound && previewPayment(book, { amount, date, chargeId: chargeId || null });
  return (
    <>
      {options.length > 1 && (
        <SelectField
          control={control}
          name="chargeId"
          label="Apply to"
          options={[{ value: '', label: 'Oldest rent first' }, ...options]}
        />
      )}
      {preview && (
        <Destinations title="Where it will go" parts={preview.parts} formats={view}>
          <DetailRows
            rows={[
              preview.withdrawn > 0 && {
                label: 'Late fee withdrawn, as this was on time',
                value: view.money(preview.withdrawn),
                tone: 'success',
              },
              { label: 'Left to pay', value: view.money(Math.max(0, preview.balance)), strong: true },
            ]}
          />
        </Destinations>
      )}
    </>
  );
}
