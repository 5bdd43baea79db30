import { useMemo, useState } from 'react';
import { Button, EmptyState, ListCard, QueryBoundary } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { allocate } from '@/domain/rent/allocation';
import type { Entry } from '@/domain/rent/entries';
import { entryStatuses } from '@/domain/rent/entryStatus';
import { ledgers } from '@/domain/rent/records';
import { statementOf } from '@/domain/rent/statement';
import { useRecord } from '@/hooks/useRecords';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { useLeaseView } from './useLeaseView';

const PAGE_SIZE = 25;

interface Props {
  lease: Lease;
  paymentsOnly?: boolean;
  /** Shows only this many, with no way to more. */
  latest?: number;
}

function EntryList({ lease, entries, paymentsOnly = false, latest }: Props & { entries: Entry[] }) {
  const view = useLeaseView(lease);
  const [shown, setShown] = useState(latest ?? PAGE_SIZE);
  const [openId, setOpenId] = useState<string | null>(null);
  const allocation = useMemo(() => allocate(entries), [entries]);
  const statusOf = entryStatuses(entries, allocation, view.today);
  const lines = statementOf(entries)
    .filter(({ entry }) => !paymentsOnly || entry.kind === 'payment')
    .reverse();
  const open = entries.find((entry) => entry.id === openId);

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
        {lines.slice(0, shown).map((line) => (
          <EntryRow
            key={line.entry.id}
            line={line}
            status={statusOf(line.entry)}
            formats={view}
            running={!paymentsOnly}
            onPress={() => setOpenId(line.entry.id)}
          />
        ))}
      </ListCard>
      {!latest && lines.length > shown && (
        <Button variant="ghost" label="Show earlier entries" onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
      {open && (
        <EntrySheet
          {...{ lease, entries, allocation }}
          entry={open}
          status={statusOf(open)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

/** A lease's entries, newest first. Each opens its details, receipt and corrections. */
export function Entries(props: Props) {
  const { id, billing } = props.lease;
  const ledger = useRecord(ledgers, id, { live: Boolean(billing?.processing) });
  return (
    <QueryBoundary query={ledger}>
      {({ entries }) => <EntryList {...props} entries={entries} />}
    </QueryBoundary>
  );
}
