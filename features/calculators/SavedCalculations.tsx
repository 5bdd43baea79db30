import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Button,
  confirm,
  ListCard,
  ListRow,
  LoadMore,
  QueryBoundary,
  Section,
  Sheet,
  Skeleton,
} from '@/components/ui';
import { CALCULATORS, notationFor } from '@/domain/calculators/calculators';
import { calcResultsByDate } from '@/domain/calculators/queries';
import { calcResults, type CalcResult } from '@/domain/calculators/records';
import { properties } from '@/domain/properties/records';
import { useFormat } from '@/hooks/useFormat';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { deleteOwn } from '@/lib/records';
import { CALCULATOR_ICONS } from './icons';
import { Result, Working } from './Outcome';

function SavedRow({ saved, namesProperty }: { saved: CalcResult; namesProperty: boolean }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const property = useRecord(properties, namesProperty ? saved.propertyId : null).data;
  const deleting = useMutation({ mutationFn: () => deleteOwn(calcResults, saved.id) });
  const calculator = CALCULATORS[saved.kind];

  async function remove() {
    if (await confirm({ title: 'Delete this calculation?', confirmLabel: 'Delete', destructive: true })) {
      await deleting.mutateAsync();
    }
  }

  return (
    <>
      <ListRow
        icon={CALCULATOR_ICONS[saved.kind]}
        title={calculator.title}
        subtitle={[property?.name, format.day(saved.createdAt)].filter(Boolean).join(' · ')}
        value={calculator.valueText(saved.output.value, notationFor(saved.currency, format.locale))}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={calculator.title} onClose={() => setOpen(false)}>
        <Result {...saved} />
        <Working {...saved} />
        <Button
          variant="secondary"
          icon="trash-outline"
          label="Delete calculation"
          needsConnection
          onPress={remove}
        />
      </Sheet>
    </>
  );
}

/** One property's saved results, or all of them. */
export function SavedCalculations({ propertyId }: { propertyId?: string }) {
  const query = usePaged(calcResultsByDate({ ownerId: useUser().id, propertyId }), { pageSize: 10 });
  return (
    <Section
      title="Saved calculations"
      action={propertyId ? { label: 'Calculate', href: `/calculators?propertyId=${propertyId}` } : null}
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rows={1} />}
        empty={{
          compact: true,
          icon: 'calculator-outline',
          title: 'Nothing saved yet',
          hint: 'Save a calculator’s result to keep it with a property.',
        }}
      >
        {(rows) => (
          <ListCard>
            {rows.map((saved) => (
              <SavedRow key={saved.id} saved={saved} namesProperty={!propertyId} />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
      <LoadMore query={query} />
    </Section>
  );
}
