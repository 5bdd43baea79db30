import { Card, Divider, Row, Stack, Text } from '@/components/ui';
import { formatPartyNames } from '@/domain/leases/partyNames';
import type { Lease } from '@/domain/leases/records';
import { useFormat } from '@/hooks/useFormat';
import { useScreenSize } from '@/hooks/useScreenSize';
import { LeaseStatusBadge } from './LeaseStatusBadge';
import { currentEnd, currentRent, PER_PERIOD } from './leaseWords';

export function LeaseCard({ lease }: { lease: Lease }) {
  const { money, date } = useFormat();
  const { isSingleColumn } = useScreenSize();
  const [end, overdue] = [currentEnd(lease), lease.billing?.overdue ?? 0];
  return (
    <Card grow href={`/leases/${lease.id}`}>
      <Row gap="md" align="start" grow>
        <Stack gap="none" grow>
          <Text variant="subheading">{lease.title}</Text>
          <Text tone="secondary" numberOfLines={2}>
            {formatPartyNames(lease, 'tenant')}
          </Text>
        </Stack>
        {!isSingleColumn && <LeaseStatusBadge lease={lease} />}
      </Row>
      {isSingleColumn && <LeaseStatusBadge lease={lease} />}
      <Divider />
      <Row wrap justify="between" align="baseline" gap="xs">
        <Text weight="semibold" numeric>
          {money(currentRent(lease), lease.currency)}{' '}
          <Text variant="small" tone="secondary">
            {PER_PERIOD[lease.frequency]}
          </Text>
        </Text>
        {overdue > 0 ? (
          <Text variant="small" weight="semibold" tone="danger">
            {money(overdue, lease.currency)} overdue
          </Text>
        ) : (
          <Text variant="small" tone="secondary">
            {end ? `${date(lease.startDate)} – ${date(end)}` : `From ${date(lease.startDate)}`}
          </Text>
        )}
      </Row>
    </Card>
  );
}
