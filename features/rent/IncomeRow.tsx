import { ListRow } from '@/components/ui';
import { leases } from '@/domain/leases/records';
import { formatPartyNames } from '@/domain/leases/partyNames';
import type { IncomeTotal } from '@/domain/rent/records';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { useScreenSize } from '@/hooks/useScreenSize';
import { ledgerOf } from './links';

/** What one lease brought in on one day, deposit money apart. */
export function IncomeRow({ total }: { total: IncomeTotal }) {
  const { money, date } = useFormat();
  const { isWide } = useScreenSize();
  const lease = useRecord(leases, total.leaseId).data;
  const tone = total.income < 0 ? 'danger' : 'success';
  return (
    <ListRow
      icon={isWide ? 'cash-outline' : undefined}
      tone={tone}
      title={lease ? formatPartyNames(lease, 'tenant') : 'Payment'}
      subtitle={lease?.title}
      value={money(total.income, total.currency)}
      valueTone={tone}
      caption={date(total.date)}
      href={ledgerOf(total.leaseId)}
    />
  );
}
