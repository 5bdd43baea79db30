import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';
import { answersSchema } from '../drafting/answers';
import { idSchema, requestIdSchema, textUpTo } from '../values/text';
import { MAX_SECTION_CHARACTERS, sectionEditSchema } from './sectionEdit';

/** Each change names the version it was made to, and answers with the version that it made. */
const version = v.object({ versionId: idSchema });

export const draftLease = defineOperation({
  name: 'draftLease',
  access: 'manager',
  heavy: true,
  perHour: 200,
  input: v.object({
    requestId: requestIdSchema,
    unitId: idSchema,
    answers: answersSchema,
    useAi: v.boolean(),
    templateId: v.nullish(idSchema, null),
    renewsLeaseId: v.nullish(idSchema, null),
  }),
  output: v.object({ leaseId: idSchema }),
});

export const changeAnswers = defineOperation({
  name: 'changeAnswers',
  access: 'manager',
  input: v.object({ ...version.entries, answers: answersSchema }),
  output: version,
});

export const editLease = defineOperation({
  name: 'editLease',
  access: 'manager',
  input: v.object({ ...version.entries, edit: sectionEditSchema }),
  output: version,
});

export const pasteOfficialText = defineOperation({
  name: 'pasteOfficialText',
  access: 'manager',
  input: v.object({ ...version.entries, itemId: idSchema, text: textUpTo(MAX_SECTION_CHARACTERS) }),
  output: version,
});

export const confirmBeforeSending = defineOperation({
  name: 'confirmBeforeSending',
  access: 'manager',
  input: v.object({ ...version.entries, itemId: textUpTo(500), confirmed: v.boolean() }),
  output: noOutput,
});

/** Deletes a draft that was never sent. One that was keeps its signing record, and becomes `voided`. */
export const discardDraft = defineOperation({
  name: 'discardDraft',
  access: 'manager',
  input: v.object({ leaseId: idSchema }),
  output: v.object({ deleted: v.boolean() }),
});

export const markReminder = defineOperation({
  name: 'markReminder',
  access: 'manager',
  input: v.object({ reminderId: idSchema, done: v.boolean() }),
  output: noOutput,
});
