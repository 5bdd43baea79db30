import * as v from 'valibot';
import { FormSheet, TextField, useSchemaForm } from '@/components/forms';
import { Text } from '@/components/ui';
import { parseDocument } from '@/domain/document/parseDocument';
import type { ChecklistItem } from '@/domain/drafting/advice';
import { officialSectionId } from '@/domain/drafting/checklist';
import { pasteOfficialText } from '@/domain/leases/operations';
import type { LeaseVersion } from '@/domain/leases/records';
import { MAX_SECTION_CHARACTERS } from '@/domain/leases/sectionEdit';
import { useOperation } from '@/hooks/useOperation';

const formSchema = v.pick(pasteOfficialText.input, ['text']);

export function OfficialTextSheet({
  version,
  item,
  onClose,
}: {
  version: LeaseVersion;
  item: ChecklistItem;
  onClose: () => void;
}) {
  const pasted = parseDocument(version.body).sections.find(({ id }) => id === officialSectionId(item));
  const form = useSchemaForm(formSchema, { text: pasted?.text ?? '' });
  const paste = useOperation(pasteOfficialText);
  const advice = item.reusable
    ? 'We keep it for your next lease that needs it.'
    : 'Fill in any blanks for this lease.';
  return (
    <FormSheet
      title={item.title}
      form={form}
      submit={{ label: pasted ? 'Save' : 'Add to the lease' }}
      onSubmit={({ text }) => paste.mutateAsync({ versionId: version.id, itemId: item.id, text })}
      onClose={onClose}
    >
      <Text tone="secondary" selectable>
        The law prescribes these words, so copy them from the official source: {item.cite}.
      </Text>
      <TextField
        control={form.control}
        name="text"
        label="Official text"
        hint={pasted ? `${advice} Clear it to take it out.` : advice}
        multiline
        rows={9}
        limit={MAX_SECTION_CHARACTERS}
      />
    </FormSheet>
  );
}
