import { router } from 'expo-router';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  confirm,
  DetailRows,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
  toast,
} from '@/components/ui';
import { NOTICE_DAYS } from '@/domain/payments/autopay';
import { stopAutopay } from '@/domain/payments/operations';
import type { Autopay } from '@/domain/payments/records';
import type { BilledLease } from '@/domain/rent/closing';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { usePayOptions } from '../usePaying';
import { LimitSheet } from './LimitSheet';

interface Props {
  lease: BilledLease;
  autopay: Autopay;
  source: string;
}

export function AutopayStatus({ lease, autopay: { agreement, next }, source }: Props) {
  const { money, date, day } = useFormat();
  const options = usePayOptions(lease).data;
  const stopping = useOperation(stopAutopay);
  const [changingLimit, setChangingLimit] = useState(false);
  const { id: leaseId, currency, billing } = lease;

  async function stop() {
    const message = `${source} will be removed, and you will need to pay rent yourself. A payment already sent to your bank still goes through.`;
    if (
      !(await confirm({ title: 'Stop autopay?', message, confirmLabel: 'Stop autopay', destructive: true }))
    )
      return;
    await stopping.mutateAsync({ leaseId });
    toast.success('Autopay is off');
    router.dismissTo('/');
  }

  return (
    <Screen
      title="Autopay"
      subtitle={lease.title}
      back="/"
      width="form"
      offlineNote="Changes need a connection."
    >
      {options === null ? (
        <Banner
          tone="warning"
          title="Autopay cannot run right now"
          message="This lease is not taking online payments. Ask your manager how to pay."
        />
      ) : (
        <Banner
          tone="success"
          title="Autopay is on"
          message={`We tell you the amount ${NOTICE_DAYS} days before each payment, and take only what is still owed.`}
        />
      )}
      {options && billing.balance > 0 && (
        <Banner
          tone="warning"
          title={`${money(billing.balance, currency)} is owed now`}
          message="Autopay runs only on due dates."
          action={{ label: 'Pay now', href: `/leases/${leaseId}/pay` }}
        />
      )}
      <Card>
        <DetailRows
          rows={[
            { label: 'Next payment', value: next ? date(next.dueDate) : 'None scheduled', strong: true },
            { label: 'Amount', value: next && next.announced !== null && money(next.announced, currency) },
            { label: 'Limit', value: money(agreement.limit, currency) },
            { label: 'From', value: source },
          ]}
        />
      </Card>
      {options && (
        <ListCard>
          <ListRow icon="speedometer-outline" title="Change limit" onPress={() => setChangingLimit(true)} />
          <ListRow
            icon="card-outline"
            title="Change payment method"
            onPress={() => router.push(`/leases/${leaseId}/autopay?change=1`)}
          />
        </ListCard>
      )}
      <Section title="Your authorization" hint={`Agreed on ${day(agreement.agreedAt)}`}>
        <Text tone="secondary">{agreement.wording}</Text>
      </Section>
      <Button needsConnection variant="secondary" label="Stop autopay" onPress={stop} />
      {options && changingLimit && (
        <LimitSheet
          lease={lease}
          ownerName={options.ownerName}
          agreement={agreement}
          onClose={() => setChangingLimit(false)}
        />
      )}
    </Screen>
  );
}
