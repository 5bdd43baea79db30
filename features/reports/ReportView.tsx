import { Banner, FigureTile, Grid, QueryBoundary, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { runReport, type ReportFilter } from '@/domain/reports/operations';
import { cellText, type ReportKind } from '@/domain/reports/report';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { RentRollUnits } from './RentRollUnits';
import { ReportChart } from './ReportChart';
import { ReportTableView } from './ReportTableView';

type Look = [IconName, Tone];
const CASH_TILES: Look[] = [
  ['trending-up-outline', 'info'],
  ['receipt-outline', 'gold'],
  ['wallet-outline', 'success'],
  ['cash-outline', 'success'],
];
const RENT_ROLL_TILES: Look[] = [
  ['calendar-outline', 'info'],
  ['key-outline', 'gold'],
  ['lock-closed-outline', 'success'],
  ['alert-circle-outline', 'danger'],
];

export function ReportView({ kind, filter }: { kind: ReportKind; filter: ReportFilter }) {
  const { locale } = useFormat();
  const query = useRead(['report', kind, filter], () => call(runReport, { ...filter, kind }));
  const { currency } = filter;
  const looks = kind === 'rentRoll' ? RENT_ROLL_TILES : CASH_TILES;

  return (
    <QueryBoundary query={query}>
      {(report) => (
        <>
          <Grid columns={2} wideColumns={4}>
            {looks.map(([icon, tone], at) => {
              const figure = report.figures[at];
              return (
                figure && (
                  <FigureTile
                    key={figure.title}
                    icon={icon}
                    tone={Number(figure.value) < 0 ? 'danger' : tone}
                    label={figure.title}
                    value={cellText(figure.value, figure, currency, locale)}
                  />
                )
              );
            })}
          </Grid>
          {report.figures.every(({ value }) => value === 0) && (
            <Banner
              title="Nothing in this period"
              message="Rent shows here once it is received, and costs once you record them."
              action={{ label: 'Add expense', href: '/expenses/new' }}
            />
          )}
          <ReportChart kind={kind} report={report} currency={currency} />
          <Grid gap="lg" wideColumns={report.tables.length}>
            {report.tables.map((table) => (
              <ReportTableView key={table.title} table={table} currency={currency} />
            ))}
          </Grid>
          {kind === 'rentRoll' && <RentRollUnits filter={filter} />}
          <Text variant="small" tone="secondary">
            {report.note}
          </Text>
        </>
      )}
    </QueryBoundary>
  );
}
