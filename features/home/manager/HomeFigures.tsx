import { FigureTile, Grid } from '@/components/ui';
import type { HomeSummary } from '@/domain/home/summary';
import { placeOf } from '@/domain/places/place';
import { sumOf } from '@/domain/values/money';
import { plural } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';

interface Props {
  summary: HomeSummary;
  openMaintenance: number | undefined;
}

export function HomeFigures({
  summary: { rent, awaitingSignature, leasedCount, unitCount },
  openMaintenance,
}: Props) {
  const format = useFormat();
  const localCurrency = placeOf(useUser().country).currency;
  const leasesBehind = (count: 'leasesDue' | 'leasesOverdue') =>
    plural(
      sumOf(rent, (figures) => figures[count]),
      'lease',
    );

  /** Currencies are never added together: each gets a line. */
  function moneyTile(figure: 'due' | 'overdue' | 'collected') {
    const lines = rent.filter((figures) => figures[figure] !== 0);
    const currency = (lines[0] ?? rent[0])?.currency ?? localCurrency;
    return {
      value:
        lines.map((line) => format.money(line[figure], line.currency)).join('\n') ||
        format.money(0, currency),
      href: `/payments?show=${figure}&currency=${currency}`,
    };
  }

  return (
    <Grid columns={2} wideColumns={3}>
      <FigureTile
        icon="wallet-outline"
        label="Rent due"
        hint={leasesBehind('leasesDue')}
        {...moneyTile('due')}
      />
      <FigureTile
        icon="time-outline"
        tone="danger"
        label="Overdue"
        hint={leasesBehind('leasesOverdue')}
        {...moneyTile('overdue')}
      />
      <FigureTile
        icon="trending-up-outline"
        tone="success"
        label="Collected this month"
        {...moneyTile('collected')}
      />
      <FigureTile
        icon="key-outline"
        tone="gold"
        label="Occupancy"
        value={format.percent(Math.floor((100 * leasedCount) / unitCount) / 100)}
        hint={`${format.number(leasedCount)} of ${plural(unitCount, 'unit')}`}
        href="/properties"
      />
      <FigureTile
        icon="create-outline"
        label="Awaiting signature"
        value={format.number(awaitingSignature)}
        href="/leases?status=out_for_signature"
      />
      <FigureTile
        icon="construct-outline"
        tone="warning"
        label="Open maintenance"
        value={openMaintenance === undefined ? '–' : format.number(openMaintenance)}
        href="/maintenance"
      />
    </Grid>
  );
}
