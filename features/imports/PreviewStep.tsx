import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useLeaveGuard } from '@/components/forms';
import { Banner, Button, ButtonRow, ProgressBar, Text } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { messageOf } from '@/domain/errors/AppError';
import type { ImportChoices } from '@/domain/imports/operations';
import { filterByStatus, listPreviewRows, type PreviewRow } from '@/domain/imports/preview';
import type { RentRoll } from '@/domain/imports/readRentRoll';
import { plural } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { PreviewSummary, ResultSummary } from './ImportSummary';
import { RowCard } from './RowCard';
import { IMPORT_PAGE, StepProgress } from './StepProgress';
import { useRowImport } from './useRowImport';

/** Adapts rows in memory to the paged query that `ListScreen` takes. */
const toLoadedQuery = (data: PreviewRow[]) => ({
  data,
  error: null,
  hasNextPage: false,
  isFetchingNextPage: false,
  refetch: () => undefined,
  fetchNextPage: () => undefined,
});

function ImportProgress({ sentCount, totalCount }: { sentCount: number; totalCount: number }) {
  const format = useFormat();
  return (
    <>
      <Text weight="semibold" numeric aria-live="polite">
        Importing: {format.number(sentCount)} of {plural(totalCount, 'row')}
      </Text>
      <ProgressBar label="Rows imported" value={sentCount / totalCount} />
    </>
  );
}

interface Props {
  fileName: string;
  roll: RentRoll;
  choices: ImportChoices;
  onBack: () => void;
  onRestart: () => void;
}

export function PreviewStep({ fileName, roll, choices, onBack, onRestart }: Props) {
  const format = useFormat();
  const { outcomes, progress, error, sendRows, upgradeAndSendRows, upgradeSheet } = useRowImport(choices);
  const rows = useMemo(() => listPreviewRows(roll, outcomes), [roll, outcomes]);
  const readyRows = filterByStatus(rows, 'ready');
  const isFinished = outcomes.size > 0 && readyRows.length === 0 && !progress;
  useLeaveGuard(!isFinished);

  const [filterName, setFilterName] = useState('All');
  const filters = [
    { name: 'All', rows },
    { name: 'Problems', rows: filterByStatus(rows, 'invalid', 'refused') },
    { name: 'Skipped', rows: filterByStatus(rows, 'skipped') },
  ].filter((filter) => filter.rows.length > 0);
  const filterOptions = filters.map((filter) => ({
    value: filter.name,
    label: `${filter.name} (${format.number(filter.rows.length)})`,
  }));
  const visibleRows = filters.find(({ name }) => name === filterName)?.rows ?? rows;

  const showProperties = () => router.dismissTo('/properties');

  const buttons = (
    <>
      {error && <Banner tone="danger" title="The import stopped" message={messageOf(error)} />}
      <ButtonRow>
        {readyRows.length > 0 ? (
          <Button
            needsConnection
            label={`Import ${plural(readyRows.length, 'row')}`}
            onPress={() => sendRows(readyRows)}
          />
        ) : (
          <Button variant="secondary" label="Another file" onPress={onRestart} />
        )}
        {isFinished && <Button label="See properties" onPress={showProperties} />}
      </ButtonRow>
    </>
  );

  return (
    <>
      <ListScreen
        {...IMPORT_PAGE}
        subtitle={fileName}
        onBack={isFinished || progress ? undefined : onBack}
        top={!isFinished && <StepProgress step="Preview" />}
        header={
          isFinished ? (
            <ResultSummary
              rows={rows}
              onUpgrade={() => upgradeAndSendRows(filterByStatus(rows, 'over_limit'))}
            />
          ) : (
            <PreviewSummary rows={rows} />
          )
        }
        filter={
          filters.length > 1
            ? { label: 'Rows', options: filterOptions, value: filterName, onChange: setFilterName }
            : undefined
        }
        query={toLoadedQuery(visibleRows)}
        renderRow={(row) => <RowCard row={row} />}
        empty={{ icon: 'grid-outline', title: 'No rows to import', hint: 'Go back and check the columns.' }}
        footer={progress ? <ImportProgress {...progress} /> : buttons}
        // A new key scrolls the list back to the result summary.
        key={isFinished ? 'result' : 'preview'}
      />
      {upgradeSheet}
    </>
  );
}
