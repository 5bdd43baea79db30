import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { instantSchema, monthSchema } from '../values/dates';
import { idSchema } from '../values/text';
import { METERS, PRODUCT_IDS } from './catalogue';

const perMeter = v.object({ generations: v.number(), reviews: v.number() });

const subscriptionSchema = v.object({
  purchaseId: idSchema,
  productId: v.picklist(PRODUCT_IDS),
  expiresAt: instantSchema,
  renews: v.boolean(),
});
export type Subscription = v.InferOutput<typeof subscriptionSchema>;

/** What one account has paid for and used. Its id is the account's. */
const planSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  subscriptions: v.array(subscriptionSchema),
  /** The month that `used` counts. */
  month: monthSchema,
  used: perMeter,
  /** What is left of packs. Below 0 after a spent pack was refunded. */
  credits: perMeter,
  /** Allowance set aside for work under way. It frees itself at `until` should the server die meanwhile. */
  reservations: v.array(v.object({ id: idSchema, meter: v.picklist(METERS), until: instantSchema })),
});
export type Plan = v.InferOutput<typeof planSchema>;
export const plans = defineCollection('plans', planSchema, { unindexed: ['subscriptions', 'reservations'] });

/** One purchase as its store last described it. A subscription keeps its id when it renews. */
const purchaseSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  productId: v.picklist(PRODUCT_IDS),
  state: v.picklist(['pending', 'paid', 'revoked']),
  purchasedAt: instantSchema,
  /** Null for a pack. */
  expiresAt: v.nullable(instantSchema),
  renews: v.boolean(),
  receipt: v.string(),
  /** When to ask the store again. Null once nothing more can happen to it. */
  checkAt: v.nullable(instantSchema),
});
export type Purchase = v.InferOutput<typeof purchaseSchema>;
export const purchases = defineCollection('purchases', purchaseSchema, { unindexed: ['receipt'] });

/** What a store says of a receipt. */
export type StoreFacts = Pick<Purchase, 'productId' | 'state' | 'purchasedAt' | 'expiresAt' | 'renews'>;
