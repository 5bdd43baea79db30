import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { defineOperation, noOutput } from '../data/operation';
import { placeCodeSchema } from '../places/placeCode';
import { idSchema, lineUpTo, requestIdSchema } from '../values/text';
import { copilotErrors } from './errors';
import { MAX_RAW_CHARACTERS, MAX_UPLOAD_BYTES } from './input';

const MOST_PAGES = 10_000;

const leaseTextSchema = v.object({
  text: v.pipe(v.string(), v.maxLength(MAX_RAW_CHARACTERS, copilotErrors.review_text_too_long)),
  /** Empty for pasted text. */
  fileName: lineUpTo(255),
  pagesWithoutText: v.pipe(v.array(v.pipe(v.number(), v.safeInteger())), v.maxLength(MOST_PAGES)),
});
export type LeaseText = v.InferOutput<typeof leaseTextSchema>;

/** Reading a file stores nothing and costs no allowance. */
export const readLeaseFile = defineOperation({
  name: 'readLeaseFile',
  access: 'manager',
  heavy: true,
  perHour: 120,
  input: v.object({
    fileName: leaseTextSchema.entries.fileName,
    base64: v.pipe(
      v.string(),
      v.maxLength(4 * Math.ceil(MAX_UPLOAD_BYTES / 3), copilotErrors.upload_too_large),
    ),
  }),
  output: leaseTextSchema,
});

export const reviewLease = defineOperation({
  name: 'reviewLease',
  access: 'manager',
  heavy: true,
  perHour: 60,
  input: v.object({
    requestId: requestIdSchema,
    source: v.union([v.object({ leaseVersionId: idSchema }), leaseTextSchema]),
    /** Goes ahead with text that does not look like a lease. */
    anyway: v.boolean(),
    useAi: v.boolean(),
  }),
  output: v.object({ reviewId: idSchema }),
});

/** Runs the built-in review again for another kind of asset or place. It costs no allowance. */
export const correctReview = defineOperation({
  name: 'correctReview',
  access: 'manager',
  input: v.object({ reviewId: idSchema, assetType: assetTypeSchema, place: v.nullable(placeCodeSchema) }),
  output: noOutput,
});

export const saveReviewToLease = defineOperation({
  name: 'saveReviewToLease',
  access: 'manager',
  input: v.object({ reviewId: idSchema, leaseId: idSchema }),
  output: noOutput,
});

export const deleteReview = defineOperation({
  name: 'deleteReview',
  access: 'manager',
  input: v.object({ reviewId: idSchema }),
  output: noOutput,
});
