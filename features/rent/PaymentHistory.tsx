import { Section } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { Entries } from './Entries';
import { ledgerOf } from './links';

export function PaymentHistory({ lease }: { lease: Lease }) {
  if (!lease.billing) return null;
  return (
    <Section title="Payments and receipts" action={{ label: 'Full ledger', href: ledgerOf(lease.id) }}>
      <Entries lease={lease} paymentsOnly latest={4} />
    </Section>
  );
}
