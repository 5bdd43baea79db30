import * as v from 'valibot';
import { requiredLine, requiredText } from '../values/text';

export const MAX_SECTION_CHARACTERS = 20_000;

const sectionId = v.pipe(v.string(), v.maxLength(60));

export const wordingSchema = v.object({
  title: requiredLine(100, 'Give the section a title.'),
  text: requiredText(MAX_SECTION_CHARACTERS, 'Write the section’s wording.'),
});

export const sectionEditSchema = v.variant('kind', [
  v.object({ kind: v.literal('change'), sectionId, ...wordingSchema.entries }),
  v.object({ kind: v.literal('add'), afterId: v.nullish(sectionId), ...wordingSchema.entries }),
  v.object({ kind: v.literal('remove'), sectionId }),
  /** Brings back the standard wording of a section that was changed or removed. */
  v.object({ kind: v.literal('restore'), sectionId }),
]);
export type SectionEdit = v.InferOutput<typeof sectionEditSchema>;
