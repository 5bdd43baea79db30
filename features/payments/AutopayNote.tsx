import { Icon, Row, Text } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { autopaysManaged } from '@/domain/payments/queries';
import { useFormat } from '@/hooks/useFormat';
import { useRows } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

/** Tells a manager which tenants have autopay on. */
export function AutopayNote({ lease: { id: leaseId, managerId, currency } }: { lease: Lease }) {
  const { money } = useFormat();
  const query = useUser().id === managerId ? autopaysManaged({ managerId, leaseId }) : null;
  const running = useRows(query, { limit: 20 }).data?.filter(({ saved }) => saved);
  return running?.map(({ id, payerName, agreement }) => (
    <Row key={id}>
      <Icon name="repeat-outline" size={18} tone="success" />
      <Text variant="small" tone="secondary" grow>
        {`${payerName} has autopay on, up to ${money(agreement.limit, currency)}`}
      </Text>
    </Row>
  ));
}
