import { router } from 'expo-router';
import { ChoiceField, FormError, submitWith, useLeaveGuard } from '@/components/forms';
import { Banner, Button, Card, EmptyState, Screen, Timeline } from '@/components/ui';
import { NOTICE_DAYS } from '@/domain/payments/autopay';
import { startAutopay } from '@/domain/payments/operations';
import type { Autopay } from '@/domain/payments/records';
import { useFormat } from '@/hooks/useFormat';
import { call } from '@/lib/call';
import { returnTo, visitHostedPage } from '@/lib/hostedPage';
import { railOption } from '../looks';
import { SecureNote } from '../SecureNote';
import type { Payable } from '../WithPayOptions';
import { AgreementFields, useAgreementForm } from './AgreementFields';

const howItWorks = (firstDay: string) =>
  [
    {
      key: 'notice',
      icon: 'notifications-outline',
      title: `We tell you the amount ${NOTICE_DAYS} days ahead`,
    },
    {
      key: 'debit',
      icon: 'calendar-outline',
      title: 'What you owe is paid on the due date',
      when: `Starting ${firstDay}`,
    },
    { key: 'stop', icon: 'hand-left-outline', title: 'Stop whenever you like' },
  ] as const;

export function AutopayForm({ lease, rails, ownerName, earlier }: Payable & { earlier: Autopay | null }) {
  const { date } = useFormat();
  const { next, rent } = lease.billing;
  const form = useAgreementForm(rails[0], earlier?.agreement.limit ?? Math.max(rent, next?.amount ?? 0));
  const { dirtyFields, isSubmitting } = form.formState;
  useLeaveGuard(Boolean(dirtyFields.limit) && !isSubmitting);

  const start = submitWith(form, async (agreement) => {
    const { url } = await call(startAutopay, { ...agreement, leaseId: lease.id, returnTo });
    await visitHostedPage(url, () => router.setParams({ returned: '1' }));
  });

  const frame = { title: 'Autopay', subtitle: lease.title, back: '/', width: 'form' } as const;
  if (!next) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="repeat-outline"
          title="No more rent to come"
          hint="This lease has no due dates left for autopay."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <FormError form={form} />
      <Button needsConnection variant="gold" label="Agree and continue" onPress={start} />
    </>
  );
  return (
    <Screen {...frame} footer={footer} offlineNote="Setting up autopay needs a connection.">
      {earlier?.stoppedBecause ? (
        <Banner tone="warning" title="Autopay has stopped" message={earlier.stoppedBecause} />
      ) : null}
      <Card>
        <Timeline events={howItWorks(date(next.dueDate))} />
      </Card>
      <ChoiceField
        control={form.control}
        name="rail"
        label="Pay with"
        options={rails.map(railOption)}
        onChange={() => form.setValue('agreed', false)}
      />
      <AgreementFields form={form} lease={lease} ownerName={ownerName} />
      <SecureNote ownerName={ownerName} />
    </Screen>
  );
}
