import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { instantSchema } from '../values/dates';
import { countrySchema, emailSchema, idSchema, nameSchema, phoneSchema } from '../values/text';

export const NOTIFICATION_TOPICS = ['messages', 'maintenance', 'signing', 'payments', 'reminders'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

const topicsSchema = v.array(v.picklist(NOTIFICATION_TOPICS));

/** The part of an account that its owner writes directly. */
export const profileSchema = v.object({
  name: nameSchema,
  phone: phoneSchema,
  country: countrySchema,
  /** Whether the user has agreed to their text going to the AI service. */
  aiConsent: v.boolean(),
  mutedEmail: topicsSchema,
  mutedPush: topicsSchema,
});

const userSchema = v.object({
  id: idSchema,
  email: emailSchema,
  ...profileSchema.entries,
  role: v.picklist(['manager', 'tenant']),
  plan: v.picklist(['free', 'pro']),
  createdAt: instantSchema,
});
export type User = v.InferOutput<typeof userSchema>;
export const users = defineCollection('users', userSchema);

/** A one-time sign-in link, stored under its token's hash. */
export const signInLinks = defineCollection(
  'signInLinks',
  v.object({ id: idSchema, email: emailSchema, requestHash: v.string(), expiresAt: instantSchema }),
);
