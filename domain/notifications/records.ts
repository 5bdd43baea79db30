import * as v from 'valibot';
import { NOTIFICATION_TOPICS } from '../account/records';
import { defineCollection } from '../data/collection';
import { instantSchema } from '../values/dates';
import { idSchema } from '../values/text';

/** A screen of the app. It can never name another site. */
export const appPathSchema = v.pipe(v.string(), v.regex(/^\/(?!\/)[\w\-/?=&]*$/));

const notificationSchema = v.object({
  id: idSchema,
  userId: idSchema,
  topic: v.picklist(NOTIFICATION_TOPICS),
  title: v.string(),
  body: v.string(),
  path: appPathSchema,
  read: v.boolean(),
  createdAt: instantSchema,
});
export type AppNotification = v.InferOutput<typeof notificationSchema>;
export const notifications = defineCollection('notifications', notificationSchema, {
  unindexed: ['title', 'body', 'path'],
});

/** Stored under the token's hash, so a device belongs to whoever signed in on it last. */
export const pushTokens = defineCollection(
  'pushTokens',
  v.object({ id: idSchema, userId: idSchema, token: v.string(), registeredAt: instantSchema }),
);

/** A push that was accepted. Its receipt may yet say that the device is gone. */
export const pushTickets = defineCollection(
  'pushTickets',
  v.object({ id: idSchema, tokenId: idSchema, checkAt: instantSchema }),
);
