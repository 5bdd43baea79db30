import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormError, MoneyField, submitWith, useSchemaForm } from '@/components/forms';
import { Button, EmptyState, Screen, type Option } from '@/components/ui';
import { startPayment } from '@/domain/payments/operations';
import { owedToward } from '@/domain/payments/payable';
import {
  createPayFormSchema,
  getSelectedAmount,
  listAmountOptions,
  type AmountOption,
} from '@/domain/payments/payForm';
import type { Billing } from '@/domain/rent/billing';
import type { Formats } from '@/domain/rent/leaseFormats';
import { call } from '@/lib/call';
import { returnTo, visitHostedPage } from '@/lib/hostedPage';
import { ledgerOf } from '../../rent/links';
import { ProcessingBanner } from '../../rent/ProcessingBanner';
import { useLeaseView } from '../../rent/useLeaseView';
import { railOption } from '../looks';
import { SecureNote } from '../SecureNote';
import type { Payable } from '../WithPayOptions';
import { OpenCharges } from './OpenCharges';

const SCREEN_PROPS = { title: 'Pay rent', back: '/', width: 'form' } as const;

function describeOption(
  value: AmountOption,
  billing: Billing,
  { money, date }: Formats,
): Option<AmountOption> {
  if (value === 'custom') return { value, label: 'Another amount' };
  const amount = money(owedToward(billing, value));
  if (value === 'balance' || !billing.next) return { value, label: amount, hint: 'Your full balance' };

  const nextRent = `rent due ${date(billing.next.dueDate, 'dayAndMonth')}`;
  if (billing.balance > 0) return { value, label: amount, hint: `Your balance and the ${nextRent}` };
  return { value, label: amount, hint: `The ${nextRent}${billing.balance < 0 ? ', less your credit' : ''}` };
}

function CheckoutForm({ lease, rails, ownerName, options }: Payable & { options: AmountOption[] }) {
  const { id: leaseId, billing, currency } = lease;
  const formats = useLeaseView(lease);
  const form = useSchemaForm(createPayFormSchema(billing, currency), {
    option: options[0],
    customAmount: null,
    rail: rails[0],
  });
  const { control } = form;
  const [option, customAmount] = useWatch({ control, name: ['option', 'customAmount'] });
  const amount = getSelectedAmount(billing, { option, customAmount });

  const startCheckout = submitWith(form, async (payment) => {
    // A reused `requestId` would reopen the previous amount and rail. With a new one, the server
    // cancels this payer's earlier checkout first.
    const { url, attemptId } = await call(startPayment, {
      ...payment,
      leaseId,
      requestId: randomUUID(),
      returnTo,
    });
    await visitHostedPage(url, () => router.setParams({ attempt: attemptId }));
  });

  return (
    <Screen
      {...SCREEN_PROPS}
      subtitle={lease.title}
      offlineNote="Paying needs a connection."
      footer={
        <>
          <FormError form={form} />
          <Button
            needsConnection
            variant="gold"
            label={amount > 0 ? `Continue to pay ${formats.money(amount)}` : 'Continue to pay'}
            onPress={startCheckout}
          />
        </>
      }
    >
      <ProcessingBanner lease={lease} />
      {billing.balance > 0 && <OpenCharges lease={lease} />}
      <ChoiceField
        control={control}
        name="option"
        label="Amount"
        layout="cards"
        hint={billing.onlinePayments === 'full' ? 'This lease takes only the full amount online.' : undefined}
        options={options.map((value) => describeOption(value, billing, formats))}
      />
      {option === 'custom' && (
        <MoneyField control={control} name="customAmount" label="Amount to pay" currency={currency} />
      )}
      <ChoiceField control={control} name="rail" label="Pay with" options={rails.map(railOption)} />
      <SecureNote ownerName={ownerName} />
    </Screen>
  );
}

export function PayForm(payable: Payable) {
  const { lease } = payable;
  const options = listAmountOptions(lease.billing);
  // A roommate's payment can remove the selected option; the key then resets the form.
  if (options.length > 0) return <CheckoutForm key={options.join()} {...payable} options={options} />;
  return (
    <Screen {...SCREEN_PROPS} subtitle={lease.title}>
      <ProcessingBanner lease={lease} />
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title="Nothing to pay"
        hint="You are all paid up."
        action={{ label: 'See your ledger', href: ledgerOf(lease.id) }}
      />
    </Screen>
  );
}
