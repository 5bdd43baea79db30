import { useMemo, useState } from 'react';
import { Button, EmptyState, ListCard, QueryBoundary } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { allocate } from '@/domain/rent/allocation';
import type { Entry } from '@/domain/rent/entries';
import { entryStatuses } from '@/domain/rent/entryStatus';
import { statementOf } from '@/domain/rent/statement';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { useLeaseView } from './useLeaseView';
import { useLedger } from './useLedger';

const PAGE_SIZE = 12;

interface Props {
  lease: Lease;
  paymentsOnly?: boolean;
  /** Shows only this many, with no way to more. */
  latest?: number;
}

function EntryList({ lease, entries, paymentsOnly = false, latest }: Props & { entries: Entry[] }) {
  const view = useLeaseView(lease);
  const [visibleCount, setVisibleCount] = useState(latest ?? PAGE_SIZE);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const allocation = useMemo(() => allocate(entries), [entries]);
  const getStatus = entryStatuses(entries, allocation, view.today);
  const lines = statementOf(entries)
    .filter(({ entry }) => !paymentsOnly || entry.kind === 'payment')
    .reverse();
  const hasSeveralPayers = lease.parties.filter(({ role }) => role !== 'lessor').length > 1;
  const selectedEntry = entries.find((entry) => entry.id === selectedId);

  if (lines.length === 0) {
    const title = paymentsOnly ? 'No payments yet' : 'Nothing posted yet';
    const hint = paymentsOnly
      ? 'Each payment shows here with its receipt.'
      : 'Rent shows here on the day it falls due.';
    return <EmptyState compact icon="receipt-outline" title={title} hint={hint} />;
  }
  return (
    <>
      <ListCard label={paymentsOnly ? 'Payments' : 'Entries'}>
        {lines.slice(0, visibleCount).map((line) => (
          <EntryRow
            key={line.entry.id}
            line={line}
            status={getStatus(line.entry)}
            formats={view}
            running={!paymentsOnly}
            showsPayer={hasSeveralPayers}
            onPress={() => setSelectedId(line.entry.id)}
          />
        ))}
      </ListCard>
      {!latest && lines.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show earlier entries"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selectedEntry && (
        <EntrySheet
          {...{ lease, entries, allocation }}
          entry={selectedEntry}
          status={getStatus(selectedEntry)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

/** A lease's entries, newest first. Each opens its details, receipt and corrections. */
export function Entries(props: Props) {
  return (
    <QueryBoundary query={useLedger(props.lease)}>
      {({ entries }) => <EntryList {...props} entries={entries} />}
    </QueryBoundary>
  );
}
