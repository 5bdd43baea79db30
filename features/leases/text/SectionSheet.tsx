import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormSheet, SelectField, TextField, useSchemaForm } from '@/components/forms';
import { Banner, Button, confirm, Row } from '@/components/ui';
import { headingOf, plainSection, type Section } from '@/domain/document/document';
import { requiredSectionsOf } from '@/domain/drafting/requiredSections';
import { strayFigures } from '@/domain/drafting/strayFigures';
import { standardLease } from '@/domain/leases/compose';
import { MAX_SECTION_CHARACTERS, wordingSchema } from '@/domain/leases/sectionEdit';
import { placeOf } from '@/domain/places/place';
import type { Editable } from '../EditableLease';
import { useEdit } from './useEdit';

const formSchema = v.object({ ...wordingSchema.entries, afterId: v.optional(v.string()) });

interface Props extends Editable {
  sections: Section[];
  /** Left out, a section is added. */
  section?: Section;
  onClose: () => void;
}

export function SectionSheet({ version, drafting, sections, section, onClose }: Props) {
  const save = useEdit(version);
  const form = useSchemaForm(formSchema, {
    title: section?.title ?? '',
    text: section?.text ?? '',
    afterId: undefined,
  });
  const { control } = form;
  const [title, text] = useWatch({ control, name: ['title', 'text'] });
  const [standard, required] = useMemo(
    () => [standardLease(drafting), requiredSectionsOf(drafting.answers)] as const,
    [drafting],
  );

  const sectionId = section?.id ?? '';
  const whyRequired = required[sectionId];
  const typed = { ...standard, sections: [plainSection(sectionId, title, text)] };
  const strays = strayFigures(typed, standard, version.terms, placeOf(drafting.answers.jurisdiction).locale);
  const restorable = drafting.edits.changed.some((edit) => edit.id === sectionId && edit.standard !== '');

  async function ask(kind: 'remove' | 'restore', question: Parameters<typeof confirm>[0]) {
    if (!(await confirm({ ...question, destructive: true }))) return;
    await save({ kind, sectionId });
    onClose();
  }
  const remove = () =>
    ask('remove', {
      title: `Remove “${section?.title}”?`,
      message: whyRequired
        ? `${whyRequired} Without it, you may face a penalty or be unable to enforce the lease.`
        : 'Earlier versions keep it.',
      confirmLabel: whyRequired ? 'Remove anyway' : 'Remove',
    });
  const restore = () =>
    ask('restore', {
      title: 'Go back to the standard wording?',
      message: 'Earlier versions keep yours.',
      confirmLabel: 'Replace mine',
    });

  return (
    <FormSheet
      title={section ? 'Edit section' : 'Add section'}
      form={form}
      submit={{ label: 'Save' }}
      onSubmit={(wording) =>
        save(section ? { kind: 'change', sectionId, ...wording } : { kind: 'add', ...wording })
      }
      onClose={onClose}
    >
      {whyRequired ? <Banner tone="gold" icon="library-outline" message={whyRequired} /> : null}
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="text"
        label="Wording"
        hint="Each line is a paragraph."
        multiline
        rows={11}
        limit={MAX_SECTION_CHARACTERS}
      />
      {strays.map(({ message }) => (
        <Banner
          key={message}
          tone="warning"
          message={`${message} To change what is billed, change the answers.`}
        />
      ))}
      {section ? (
        <Row wrap>
          {restorable && (
            <Button
              compact
              needsConnection
              variant="secondary"
              icon="arrow-undo-outline"
              label="Use standard wording"
              onPress={restore}
            />
          )}
          <Button
            compact
            needsConnection
            variant="secondary"
            icon="trash-outline"
            label="Remove section"
            onPress={remove}
          />
        </Row>
      ) : (
        <SelectField
          control={control}
          name="afterId"
          label="Place after"
          placeholder="The last of the main terms"
          options={sections
            .filter(({ closing }) => !closing)
            .map((each) => ({ value: each.id, label: headingOf(each) }))}
        />
      )}
    </FormSheet>
  );
}
