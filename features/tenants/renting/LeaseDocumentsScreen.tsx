import { Button, Card, DetailRows, Divider, Heading, PagedRows, Row, Screen, Text } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Lease } from '@/domain/leases/records';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { capitalized } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { LeaseStatusBadge } from '../../leases/LeaseStatusBadge';
import { currentEnd, currentRent, PER_PERIOD } from '../../leases/leaseWords';
import { SignedPdfButton } from '../../signing/SignedPdfButton';
import { NO_HELD_LEASE, useHeldLeases } from './useHeldLeases';

function HeldLease({ lease }: { lease: Lease }) {
  const { id, currency, billing } = lease;
  const format = useFormat();
  const words = ASSET_WORDS[lease.assetType];
  const lastDay = currentEnd(lease);
  return (
    <Card gap="lg">
      <Row align="start">
        <Heading grow>{lease.title}</Heading>
        <LeaseStatusBadge lease={lease} />
      </Row>
      <DetailRows
        rows={[
          {
            label: capitalized(words.lessor),
            value: lease.parties.find(({ role }) => role === 'lessor')?.name,
          },
          { label: capitalized(words.lessee), value: formatPartyNames(lease, 'tenant') },
          { label: 'Starts', value: format.date(lease.startDate) },
          {
            label: 'Ends',
            value: lastDay
              ? `${format.date(lastDay)}${billing?.lastDay ? '' : ', then month to month'}`
              : 'When either side gives notice',
          },
          {
            label: capitalized(words.rent),
            value: `${format.money(currentRent(lease), currency)} ${PER_PERIOD[lease.frequency]}`,
          },
          lease.deposit > 0 && { label: 'Deposit', value: format.money(lease.deposit, currency) },
        ]}
      />
      <Divider />
      {lease.signedVersionId ? (
        <Button icon="reader-outline" label={`Read the ${words.lease}`} href={`/my-lease/${id}`} />
      ) : (
        <Text tone="secondary">
          This {words.lease} was signed outside Leasemoor. Ask your manager for a copy.
        </Text>
      )}
      {!lease.signedElsewhere && <SignedPdfButton leaseId={id} />}
    </Card>
  );
}

export function LeaseDocumentsScreen() {
  const query = useHeldLeases();
  return (
    <Screen title="Lease documents" width="form" onRefresh={query.refetch}>
      <PagedRows query={query} empty={NO_HELD_LEASE}>
        {(held) => held.map((lease) => <HeldLease key={lease.id} lease={lease} />)}
      </PagedRows>
    </Screen>
  );
}
