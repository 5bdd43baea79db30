import * as v from 'valibot';
import { answersSchema } from '../drafting/answers';

const specialClauseSchema = v.object({
  /** The special term or the answer that the AI service worded this from. */
  source: v.string(),
  title: v.string(),
  text: v.string(),
});
export type SpecialClause = v.InferOutput<typeof specialClauseSchema>;

/** Which sections of a body are the manager's own doing. */
export const editsSchema = v.object({
  changed: v.array(
    v.object({
      id: v.string(),
      /** The section before it. Null for the first. */
      afterId: v.nullable(v.string()),
      /** What the clause library had written there. Empty for a section that was added. */
      standard: v.string(),
    }),
  ),
  removed: v.array(v.string()),
});
export type Edits = v.InferOutput<typeof editsSchema>;

export const NO_EDITS: Edits = { changed: [], removed: [] };

/** How a version came to be, so that the next can be made without losing anything. */
export const draftingSchema = v.object({
  answers: answersSchema,
  /** Null when the special terms went in as typed. */
  aiClauses: v.nullable(v.array(specialClauseSchema)),
  edits: editsSchema,
  /** Edited sections where the manager's sentence stands in for one that the answers have since changed. */
  outdated: v.array(v.string()),
  /** The items of "Before you send" that the manager has confirmed. */
  confirmed: v.array(v.string()),
});
export type Drafting = v.InferOutput<typeof draftingSchema>;
