import { confirm, IconButton, ListCard, ListRow, Section, toast } from '@/components/ui';
import type { Book } from '@/domain/rent/book';
import { readingsOf, type MeterKind } from '@/domain/tenancy/meters';
import { undoReading } from '@/domain/tenancy/operations';
import { sumOf } from '@/domain/values/money';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';

const REMOVE = {
  title: 'Remove this figure?',
  message: 'Anything it charged is reversed on the ledger.',
  confirmLabel: 'Remove',
  destructive: true,
};

export function ReadingHistory({ book, kind }: { book: Book; kind: MeterKind }) {
  const { money, number, date } = useLeaseView(book.lease);
  const { mutateAsync } = useOperation(undoReading);
  const readings = readingsOf(book, kind);
  const figures = [...new Map(readings.map((reading) => [reading.requestId, reading])).values()].reverse();
  if (figures.length === 0) return null;

  async function remove(requestId: string) {
    if (!(await confirm(REMOVE))) return;
    await mutateAsync({ leaseId: book.lease.id, requestId });
    toast.success('Figure removed');
  }

  return (
    <Section title="Entered so far">
      <ListCard>
        {figures.map(({ requestId, value, date: day }, position) => {
          const charged = sumOf(readings, (reading) =>
            reading.requestId === requestId ? reading.amount : 0,
          );
          return (
            <ListRow
              key={requestId}
              title={kind === 'sales' ? money(value) : number(value)}
              subtitle={`${date(day)} · ${charged > 0 ? `${money(charged)} charged` : 'Nothing to charge'}`}
              action={
                position === 0 && (
                  <IconButton
                    icon="arrow-undo-outline"
                    label="Remove this figure"
                    onPress={() => remove(requestId)}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
