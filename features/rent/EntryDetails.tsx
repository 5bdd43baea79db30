import type { ReactNode } from 'react';
import { Card, DetailRows, Divider, Heading, Text } from '@/components/ui';
import type { Allocation } from '@/domain/rent/allocation';
import { findEntry } from '@/domain/rent/book';
import type { Entry } from '@/domain/rent/entries';
import { getDestinationTitle, titleOf } from '@/domain/rent/entryWords';
import type { Formats } from '@/domain/rent/leaseFormats';
import { destinationsOf } from '@/domain/rent/statement';
import { PhotoStrip } from '@/features/photos/PhotoStrip';

interface DestinationProps {
  title: string;
  parts: ReturnType<typeof destinationsOf>;
  formats: Formats;
  children?: ReactNode;
}

export function Destinations({ title, parts, formats, children }: DestinationProps) {
  if (parts.length === 0) return null;
  return (
    <Card label={title}>
      <Heading level={3}>{title}</Heading>
      <DetailRows
        rows={parts.map(({ entry, amount }) => ({
          label: getDestinationTitle(entry, formats),
          value: formats.money(amount),
        }))}
      />
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

interface Props {
  entry: Entry;
  entries: Entry[];
  allocation: Allocation;
  formats: Formats;
}

export function EntryDetails({ entry, entries, allocation, formats }: Props) {
  const { money, date } = formats;
  if (entry.kind === 'adjustment') {
    const target = findEntry({ entries }, entry.targetId);
    return (
      <DetailRows
        rows={[
          { label: 'Date', value: date(entry.date) },
          { label: 'Reason', value: entry.reason },
          target && { label: 'Applies to', value: `${titleOf(target, formats)} (${date(target.date)})` },
        ]}
      />
    );
  }
  if (entry.kind === 'payment') {
    return (
      <>
        <DetailRows
          rows={[
            { label: 'Received', value: date(entry.date) },
            { label: 'From', value: entry.payerName },
            { label: 'Memo', value: entry.memo },
            { label: 'Receipt', value: entry.receiptNumber },
          ]}
        />
        {entry.photoKey ? <PhotoStrip photoKeys={[entry.photoKey]} /> : null}
        <Destinations title="Applied to" parts={destinationsOf(allocation, entry.id)} formats={formats} />
      </>
    );
  }
  const unpaid = allocation.debts.find((debt) => debt.entry.id === entry.id)?.unpaid ?? 0;
  return (
    <>
      <DetailRows
        rows={[
          entry.period && { label: 'Covers', value: `${date(entry.period.from)} – ${date(entry.period.to)}` },
          entry.date !== entry.dueDate && { label: 'Posted', value: date(entry.date) },
          { label: 'Due', value: date(entry.dueDate) },
          { label: 'Still owed', value: money(unpaid), strong: true },
        ]}
      />
      {entry.working ? (
        <Card gap="sm">
          <Heading level={3}>{entry.prorated ? 'Prorated' : 'How it was worked out'}</Heading>
          <Text tone="secondary">{entry.working}</Text>
        </Card>
      ) : null}
    </>
  );
}
