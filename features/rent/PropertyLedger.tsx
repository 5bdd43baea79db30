import { ListCard, ListRow, LoadMore, QueryBoundary, Section } from '@/components/ui';
import type { Property } from '@/domain/properties/records';
import { METHOD_WORDS } from '@/domain/rent/entryWords';
import { billedLeasesOfProperty, paymentsReceived } from '@/domain/rent/queries';
import { useFormat } from '@/hooks/useFormat';
import { usePaged, useRows } from '@/hooks/useRecords';
import { LeaseRow } from './LeaseRow';
import { ledgerOf } from './links';
import { PortfolioFigures } from './PortfolioFigures';

const CAPTIONS = {
  pending: 'Processing',
  succeeded: undefined,
  failed: 'Not received',
  refunded: 'Refunded',
};

const NO_LEDGER = {
  compact: true,
  icon: 'receipt-outline',
  title: 'No rent yet',
  hint: 'Charges and payments show here once a lease is signed.',
} as const;

export function PropertyLedger({ property }: { property: Property }) {
  const { money, date } = useFormat();
  const scope = { managerId: property.ownerId, propertyId: property.id, currency: property.currency };
  const billed = usePaged(billedLeasesOfProperty(scope), { pageSize: 10 });
  const recent = useRows(paymentsReceived(scope), { limit: 5 }).data ?? [];
  return (
    <>
      <Section title="Ledger">
        <QueryBoundary query={billed} empty={NO_LEDGER}>
          {(rows) => (
            <>
              <PortfolioFigures scope={scope} />
              <ListCard label="Balances">
                {rows.map((lease) => (
                  <LeaseRow key={lease.id} lease={lease} />
                ))}
              </ListCard>
              <LoadMore query={billed} />
            </>
          )}
        </QueryBoundary>
      </Section>
      {recent.length > 0 && (
        <Section title="Latest payments">
          <ListCard>
            {recent.map((payment) => (
              <ListRow
                key={payment.id}
                title={payment.payerName}
                subtitle={`${date(payment.date)} · ${METHOD_WORDS[payment.method]}`}
                value={money(payment.amount, payment.currency)}
                valueTone={payment.status === 'succeeded' ? 'success' : 'secondary'}
                caption={CAPTIONS[payment.status]}
                href={ledgerOf(payment.leaseId)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
