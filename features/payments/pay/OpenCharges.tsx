import { Card, DetailRows, Divider, QueryBoundary, Skeleton } from '@/components/ui';
import type { BilledLease } from '@/domain/rent/closing';
import { getDestinationTitle } from '@/domain/rent/entryWords';
import { ledgers } from '@/domain/rent/records';
import { standingOf } from '@/domain/rent/standing';
import { sumOf } from '@/domain/values/money';
import { plural } from '@/domain/values/text';
import { useRecord } from '@/hooks/useRecords';
import { useLeaseView } from '../../rent/useLeaseView';

const MAX_ROW_COUNT = 5;

/** Itemizes the lease's balance. Charges beyond `MAX_ROW_COUNT` are summed in one row. */
export function OpenCharges({ lease }: { lease: BilledLease }) {
  const formats = useLeaseView(lease);
  const ledgerQuery = useRecord(ledgers, lease.id, { live: true });
  return (
    <QueryBoundary query={ledgerQuery} skeleton={<Skeleton rows={1} />}>
      {({ entries }) => {
        const { open, balance } = standingOf(entries);
        const overflow = open.slice(MAX_ROW_COUNT);
        return (
          <Card label="What you owe">
            <DetailRows
              rows={[
                ...open.slice(0, MAX_ROW_COUNT).map(({ entry, unpaid }) => ({
                  label: getDestinationTitle(entry, formats),
                  value: formats.money(unpaid),
                })),
                overflow.length > 0 && {
                  label: plural(overflow.length, 'more charge'),
                  value: formats.money(sumOf(overflow, ({ unpaid }) => unpaid)),
                },
              ]}
            />
            <Divider />
            <DetailRows rows={[{ label: 'Balance', value: formats.money(balance), strong: true }]} />
          </Card>
        );
      }}
    </QueryBoundary>
  );
}
