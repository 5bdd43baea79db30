import { Card, DetailRows, Divider, Heading, IconBadge, Stack, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { FAILURE_WORDS } from '@/domain/payments/failures';
import { DEBITS } from '@/domain/payments/rails';
import type { Attempt } from '@/domain/payments/records';
import { allocate } from '@/domain/rent/allocation';
import { findEntry } from '@/domain/rent/book';
import type { BilledLease } from '@/domain/rent/closing';
import { ledgers } from '@/domain/rent/records';
import { destinationsOf } from '@/domain/rent/statement';
import { useRecord } from '@/hooks/useRecords';
import { Destinations } from '../../rent/EntryDetails';
import { ReceiptButton } from '../../rent/ReceiptButton';
import { useLeaseView } from '../../rent/useLeaseView';
import { AutopayCard } from '../AutopayCard';

interface OutcomeDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function describeOutcome({ status, rail, failure }: Attempt): OutcomeDescription {
  switch (status) {
    case 'succeeded':
      return {
        icon: 'checkmark',
        tone: 'success',
        title: 'Payment received',
        message: 'Thank you. We have e-mailed you this receipt.',
      };
    case 'pending':
      return {
        icon: 'time-outline',
        tone: 'info',
        title: 'Payment processing',
        message:
          rail === 'card'
            ? 'It counts as paid from today. Your receipt follows once it is confirmed.'
            : `It counts as paid from today, and takes about ${DEBITS[rail].businessDays} business days to clear. Your receipt follows then.`,
      };
    case 'failed':
      return {
        icon: 'close',
        tone: 'danger',
        title: 'Payment failed',
        message: `${FAILURE_WORDS[failure ?? 'declined']} Nothing was paid.`,
      };
    default:
      return {
        icon: 'arrow-undo-outline',
        tone: 'neutral',
        title: 'Payment canceled',
        message: 'Nothing was charged.',
      };
  }
}

/** The receipt, processing state or failure of an attempt that is no longer open. */
export function PaymentOutcome({ lease, attempt }: { lease: BilledLease; attempt: Attempt }) {
  const formats = useLeaseView(lease);
  const entries = useRecord(ledgers, lease.id, { live: true }).data?.entries ?? [];
  const entry = findEntry({ entries }, attempt.paymentId);
  const payment = entry?.kind === 'payment' ? entry : undefined;
  const { icon, tone, title, message } = describeOutcome(attempt);
  const { balance } = lease.billing;
  const isAccepted = attempt.status === 'succeeded' || attempt.status === 'pending';

  return (
    <>
      <Card gap="lg">
        <Stack align="center" gap="sm" aria-live="polite">
          <IconBadge round size={56} icon={icon} tone={tone} />
          <Heading align="center">{title}</Heading>
          <Text variant="display" tone={isAccepted ? undefined : 'secondary'} numeric>
            {formats.money(attempt.amount)}
          </Text>
          <Text tone="secondary" align="center">
            {message}
          </Text>
        </Stack>
        <Divider />
        <DetailRows
          rows={[
            { label: 'Receipt', value: payment?.receiptNumber },
            { label: 'Date', value: payment && formats.date(payment.date) },
            { label: 'Method', value: payment?.memo },
            {
              label: balance < 0 ? 'Credit now' : 'Balance now',
              value: formats.money(Math.abs(balance)),
              strong: true,
            },
          ]}
        />
        {payment && attempt.status === 'succeeded' && (
          <ReceiptButton leaseId={lease.id} paymentId={payment.id} />
        )}
      </Card>
      {payment && (
        <Destinations
          title="Applied to"
          parts={destinationsOf(allocate(entries), payment.id)}
          formats={formats}
        />
      )}
      {isAccepted && <AutopayCard lease={lease} />}
    </>
  );
}
