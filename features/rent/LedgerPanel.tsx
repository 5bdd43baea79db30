import { Button, ButtonRow, Section } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { isBilled } from '@/domain/rent/closing';
import { QueuedItems } from '@/features/offline/QueuedItems';
import { AutopayNote } from '@/features/payments/AutopayNote';
import { TenancyNotices } from '@/features/tenancy/TenancyNotices';
import { Entries } from './Entries';
import { LedgerFigures } from './LedgerFigures';
import { ledgerOf, recordPaymentOn } from './links';

/** The ledger in brief, for its manager. */
export function LedgerPanel({ lease }: { lease: Lease }) {
  if (!isBilled(lease)) return null;
  return (
    <Section title="Ledger" action={{ label: 'Open ledger', href: ledgerOf(lease.id) }}>
      <LedgerFigures lease={lease} />
      <AutopayNote lease={lease} />
      <TenancyNotices lease={lease} />
      <QueuedItems kind="payment" leaseId={lease.id} />
      <Entries lease={lease} latest={4} />
      <ButtonRow>
        <Button variant="secondary" {...recordPaymentOn(lease.id)} />
      </ButtonRow>
    </Section>
  );
}
