import { Button, ListCard, ListRow, Section } from '@/components/ui';
import { standardLease } from '@/domain/leases/compose';
import type { Editable } from '../EditableLease';
import { useEdit } from './useEdit';

export function RemovedSections({ version, drafting }: Editable) {
  const save = useEdit(version);
  const removed = standardLease(drafting).sections.filter(({ id }) => drafting.edits.removed.includes(id));
  if (removed.length === 0) return null;
  return (
    <Section title="Removed sections">
      <ListCard>
        {removed.map(({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            action={
              <Button
                compact
                needsConnection
                variant="ghost"
                label="Restore"
                aria-label={`Restore ${title}`}
                onPress={() => save({ kind: 'restore', sectionId: id })}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
