import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { defineCollection } from '../data/collection';
import { placeCodeSchema } from '../places/placeCode';
import { instantSchema } from '../values/dates';
import { idSchema } from '../values/text';
import { TOPIC_IDS } from './topics';

export const SEVERITIES = ['high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

const topicSchema = v.picklist(TOPIC_IDS);

/** Where a passage lies in the reviewed text. */
const spanSchema = v.object({ start: v.number(), end: v.number() });
export type Span = v.InferOutput<typeof spanSchema>;

const keyTermSchema = v.object({ label: v.string(), value: v.string(), span: spanSchema });
export type KeyTerm = v.InferOutput<typeof keyTermSchema>;

const riskSchema = v.object({
  kind: v.string(),
  severity: v.picklist(SEVERITIES),
  title: v.string(),
  /** The lease's own words. */
  clause: v.string(),
  note: v.string(),
  advice: v.string(),
  citation: v.nullable(v.string()),
  span: spanSchema,
  byAi: v.boolean(),
});
export type Risk = v.InferOutput<typeof riskSchema>;

export const worstFirst = (risks: Risk[]) =>
  SEVERITIES.flatMap((severity) => risks.filter((risk) => risk.severity === severity));

const findingsSchema = v.object({
  assetType: assetTypeSchema,
  place: v.nullable(placeCodeSchema),
  /** Whether there are rules for this kind of asset in this place to check its figures against. */
  limitsChecked: v.boolean(),
  summary: v.string(),
  keyTerms: v.array(keyTermSchema),
  present: v.array(topicSchema),
  missing: v.array(topicSchema),
  risks: v.array(riskSchema),
  suggestions: v.array(v.string()),
});
export type Findings = v.InferOutput<typeof findingsSchema>;

const reviewSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: v.nullable(idSchema),
  leaseVersionId: v.nullable(idSchema),
  title: v.string(),
  ...findingsSchema.entries,
  /** Null when the built-in review ran alone. */
  aiSummary: v.nullable(v.string()),
  /** Wording from the clause library for what is missing. */
  clauses: v.array(v.object({ topic: topicSchema, title: v.string(), text: v.string() })),
  pagesWithoutText: v.array(v.number()),
  createdAt: instantSchema,
});
export type Review = v.InferOutput<typeof reviewSchema>;
export const reviews = defineCollection('reviews', reviewSchema, {
  unindexed: ['summary', 'aiSummary', 'keyTerms', 'risks', 'suggestions', 'clauses'],
});

/** The text of the review with the same id. It is kept apart so that lists of reviews stay light. */
export const reviewTexts = defineCollection(
  'reviewTexts',
  v.object({ id: idSchema, managerId: idSchema, text: v.string() }),
  { unindexed: ['text'] },
);
