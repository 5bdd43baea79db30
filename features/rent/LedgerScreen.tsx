import { useState } from 'react';
import { Button, ButtonRow, Screen, Section, type MenuItem } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import { formatPartyNames } from '@/domain/leases/partyNames';
import type { BalanceAdjustment } from '@/domain/rent/manualEntries';
import { QueuedItems } from '@/features/offline/QueuedItems';
import { AutopayNote } from '@/features/payments/AutopayNote';
import { PayoutPrompt } from '@/features/payments/PayoutPrompt';
import { PayRentButton } from '@/features/payments/PayRentButton';
import { TenancyPanel } from '@/features/tenancy/TenancyPanel';
import { queryClient } from '@/lib/queryClient';
import { AdjustmentSheet } from './AdjustmentSheet';
import { BillingNotices } from './BillingNotices';
import { ChargeSheet } from './ChargeSheet';
import { Entries } from './Entries';
import { LeaseGate } from './LeaseGate';
import { LedgerFigures } from './LedgerFigures';
import { recordPaymentOn } from './links';
import { ProcessingBanner } from './ProcessingBanner';
import { useLeaseView } from './useLeaseView';

function Ledger({ lease }: { lease: BilledLease }) {
  const { manages } = useLeaseView(lease);
  const [sheet, setSheet] = useState<'charge' | BalanceAdjustment | null>(null);
  const { balance } = lease.billing;
  const opens = (which: typeof sheet) => ({ needsConnection: true, onPress: () => setSheet(which) });
  const menu: (MenuItem | false)[] = [
    { label: 'Open the lease', icon: 'document-text-outline', href: `/leases/${lease.id}` },
    balance > 0 && { label: 'Write off a debt', icon: 'close-circle-outline', ...opens('write_off') },
    balance < 0 && { label: 'Pay back credit', icon: 'return-up-back-outline', ...opens('refund') },
  ];
  return (
    <Screen
      title="Ledger"
      subtitle={`${lease.title} · ${formatPartyNames(lease, 'tenant')}`}
      back={manages ? '/payments' : '/'}
      menu={manages ? menu : []}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <LedgerFigures lease={lease} />
      {manages && (
        <ButtonRow>
          <Button variant="secondary" label="Add charge" {...opens('charge')} />
          <Button variant="secondary" label="Add credit" {...opens('credit')} />
          <Button {...recordPaymentOn(lease.id)} />
        </ButtonRow>
      )}
      {manages ? <AutopayNote lease={lease} /> : <PayRentButton lease={lease} />}
      <BillingNotices lease={lease} />
      <ProcessingBanner lease={lease} />
      <QueuedItems kind="payment" leaseId={lease.id} />
      <Section title="History">
        <Entries lease={lease} />
      </Section>
      {manages && lease.billing.onlinePayments !== 'off' && <PayoutPrompt lessorId={lease.lessorId} />}
      <TenancyPanel lease={lease} />
      {sheet === 'charge' && <ChargeSheet lease={lease} onClose={() => setSheet(null)} />}
      {sheet && sheet !== 'charge' && (
        <AdjustmentSheet lease={lease} type={sheet} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

export const LedgerScreen = () => (
  <LeaseGate title="Ledger" tenantsToo>
    {(lease) => <Ledger lease={lease} />}
  </LeaseGate>
);
