import { useWatch } from 'react-hook-form';
import { DateField, MoneyField, TextField, useSchemaForm } from '@/components/forms';
import { Banner, Text } from '@/components/ui';
import { increasePercentOf } from '@/domain/calculators/renewal';
import { rulesFor } from '@/domain/places/residentialRules';
import type { Book } from '@/domain/rent/book';
import { rentWords } from '@/domain/rent/entryWords';
import { increaseLimits, suggestedChangeDate } from '@/domain/tenancy/increaseLimits';
import { changeRent, rentChangeFormSchema } from '@/domain/tenancy/operations';
import { changeDates, rentBefore } from '@/domain/tenancy/rentChange';
import { BookGate } from '@/features/rent/LeaseGate';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';
import { ChangeScreen } from './ChangeScreen';
import { IncreaseRules } from './IncreaseRules';
import { RentTimeline } from './RentTimeline';

const TITLE = 'Change the rent';
const AS_TYPED = { shouldDirty: true, shouldValidate: true };

function RentChange({ book }: { book: Book }) {
  const { lease } = book;
  const { money, date, number } = useLeaseView(lease);
  const { mutateAsync } = useOperation(changeRent);
  const rules = rulesFor(lease);
  const form = useSchemaForm(rentChangeFormSchema, {
    from: suggestedChangeDate(book, rules),
    amount: null,
    reason: '',
  });
  const { control, setValue } = form;
  const [from, typed] = useWatch({ control, name: ['from', 'amount'] });
  const current = rentBefore(book, from);
  const amount = typed > 0 ? typed : current;
  const limits = increaseLimits(book, { from, amount }, rules);
  const difference = `${money(Math.abs(amount - current))} ${amount > current ? 'more' : 'less'}`;
  const percent = number(Math.abs(increasePercentOf(current, amount)));

  return (
    <ChangeScreen
      title={TITLE}
      lease={lease}
      form={form}
      saveLabel="Change rent and give notice"
      done="Rent change scheduled"
      onSave={(values) =>
        mutateAsync({ ...values, leaseId: lease.id, reason: limits.objection ? values.reason : '' })
      }
    >
      <MoneyField
        control={control}
        name="amount"
        label="New rent"
        currency={lease.currency}
        hint={`Now ${rentWords(money(current), lease)}.${amount === current ? '' : ` That is ${difference}, or ${percent}%.`}`}
      />
      <DateField
        control={control}
        name="from"
        label="Takes effect"
        hint="Rent before this day stays as it is."
        {...changeDates(book)}
      />
      {lease.endDate && from <= lease.endDate && amount > current ? (
        <Banner
          tone="warning"
          title={`The fixed term runs to ${date(lease.endDate)}`}
          message="Until then, an increase needs a clause that allows it, or the tenant’s written agreement."
        />
      ) : null}
      <IncreaseRules
        lease={lease}
        limits={limits}
        fixDate={(earliest) => setValue('from', earliest, AS_TYPED)}
        fixAmount={(highest) => setValue('amount', highest, AS_TYPED)}
      />
      {limits.objection ? (
        <TextField
          control={control}
          name="reason"
          label="Why the limit does not apply"
          hint="To keep the change as it is, record your reason."
          placeholder="Written notice was served last month"
        />
      ) : null}
      <Text variant="small" tone="secondary">
        Tenants with an e-mail address are sent the notice at once. Your lease or local law may also ask for
        it on paper.
      </Text>
      <RentTimeline book={book} />
    </ChangeScreen>
  );
}

export const RentChangeScreen = () => (
  <BookGate title={TITLE}>{(book) => <RentChange book={book} />}</BookGate>
);
