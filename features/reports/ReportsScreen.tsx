import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Banner,
  FilterPills,
  Heading,
  QueryBoundary,
  Row,
  Screen,
  SegmentedControl,
  Stack,
  Text,
} from '@/components/ui';
import { lessors, properties } from '@/domain/properties/records';
import { rangeProblem } from '@/domain/reports/range';
import { REPORT_TITLES, type ReportKind } from '@/domain/reports/report';
import { todayIn } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { now } from '@/lib/services';
import { ExportSheet } from './ExportSheet';
import { PeriodPicker, rangeOf, type Period } from './PeriodPicker';
import { ReportView } from './ReportView';
import { ScopePicker, type Scope } from './ScopePicker';
import { useReportCurrencies } from './useReportCurrencies';

const KINDS = [
  { value: 'income', label: 'Income' },
  { value: 'operating', label: 'Statement' },
  { value: 'rentRoll', label: 'Rent roll' },
] as const;

const NO_PROPERTIES = {
  icon: 'bar-chart-outline',
  title: 'Nothing to report yet',
  hint: 'Add a property, and its rent and expenses will add up here.',
  action: { label: 'Add a property', href: '/properties/new' },
} as const;

export function ReportsScreen() {
  const { propertyId = null } = useLocalSearchParams<{ propertyId?: string }>();
  const format = useFormat();
  const [kind, setKind] = useState<ReportKind>('income');
  const [period, setPeriod] = useState<Period>('6 months');
  const [scope, setScope] = useState<Scope>({ propertyId, lessorId: null });
  const [chosenCurrency, setCurrency] = useState<string>();
  const [exporting, setExporting] = useState(false);

  const currencies = useReportCurrencies();
  const property = useRecord(properties, scope.propertyId).data;
  const lessor = useRecord(lessors, scope.lessorId).data;
  const currency = chosenCurrency ?? property?.currency ?? currencies.data?.[0];
  const range = rangeOf(period, todayIn(format.timeZone, now()));
  const problem = rangeProblem(range);
  const filter = currency && !problem ? { ...scope, range, currency } : null;

  function changeScope(next: Scope) {
    setScope(next);
    setCurrency(undefined);
  }

  return (
    <Screen
      title="Reports"
      back="/more"
      actions={[
        { label: 'Expenses', icon: 'receipt-outline', href: '/expenses' },
        filter && { label: 'Export', icon: 'share-outline', onPress: () => setExporting(true) },
      ]}
    >
      <QueryBoundary query={currencies} empty={NO_PROPERTIES}>
        {(all) => (
          <>
            <SegmentedControl label="Report" options={KINDS} value={kind} onChange={setKind} />
            <PeriodPicker period={period} range={range} onChange={setPeriod} />
            <Row wrap justify="between">
              <Stack gap="none">
                <Heading>{REPORT_TITLES[kind]}</Heading>
                <Text variant="small" tone="secondary">
                  {format.date(range.from)} – {format.date(range.to)}
                </Text>
              </Stack>
              <ScopePicker
                scope={scope}
                name={(property ?? lessor)?.name ?? 'All properties'}
                onChange={changeScope}
              />
            </Row>
            {all.length > 1 && currency && (
              <FilterPills
                label="Currency"
                options={all.map((value) => ({ value, label: value }))}
                value={currency}
                onChange={setCurrency}
              />
            )}
            {problem && <Banner tone="warning" message={problem} />}
            {filter && <ReportView kind={kind} filter={filter} />}
          </>
        )}
      </QueryBoundary>
      {exporting && filter && <ExportSheet kind={kind} filter={filter} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
