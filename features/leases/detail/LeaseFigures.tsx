import { FigureStrip } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Lease } from '@/domain/leases/records';
import { capitalized } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { currentEnd, currentRent, PER_PERIOD } from '../leaseWords';

export function LeaseFigures({ lease }: { lease: Lease }) {
  const { money, date } = useFormat();
  const end = currentEnd(lease);
  return (
    <FigureStrip
      figures={[
        {
          label: `${capitalized(ASSET_WORDS[lease.assetType].rent)} ${PER_PERIOD[lease.frequency]}`,
          value: money(currentRent(lease), lease.currency),
        },
        { label: 'Deposit', value: lease.deposit ? money(lease.deposit, lease.currency) : 'None' },
        { label: 'Start', value: date(lease.startDate) },
        { label: 'End', value: end ? date(end) : 'Open' },
      ]}
    />
  );
}
