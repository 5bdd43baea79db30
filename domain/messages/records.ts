import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { mediaKeySchema } from '../media/mediaStore';
import { instantSchema } from '../values/dates';
import { idSchema, textUpTo } from '../values/text';

export const MAX_MESSAGE_CHARACTERS = 4000;

const messageSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  senderId: idSchema,
  body: textUpTo(MAX_MESSAGE_CHARACTERS),
  imageKey: v.nullable(mediaKeySchema),
  sentAt: instantSchema,
  /** When someone other than its sender first read it. The thread says who has. */
  readAt: v.nullable(instantSchema),
  /** Set by the server once it has told the others. */
  announced: v.optional(v.boolean()),
});
export type Message = v.InferOutput<typeof messageSchema>;
export const messages = defineCollection('messages', messageSchema, {
  serverTime: 'sentAt',
  unindexed: ['body'],
});

/** How far one person has read one thread. Only they write it. */
const readMarkerSchema = v.object({
  id: idSchema,
  leaseId: idSchema,
  userId: idSchema,
  readUpTo: instantSchema,
});
export type ReadMarker = v.InferOutput<typeof readMarkerSchema>;
export const readMarkers = defineCollection('readMarkers', readMarkerSchema);
export const readMarkerId = (leaseId: string, userId: string) => `${leaseId}_${userId}`;

const participantSchema = v.object({
  id: idSchema,
  name: v.string(),
  readUpTo: v.nullable(instantSchema),
  unread: v.number(),
});
export type Participant = v.InferOutput<typeof participantSchema>;

/** The server's summary of a lease's messages, stored under the lease's id. */
const threadSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  title: v.string(),
  tenantNames: v.string(),
  participants: v.array(participantSchema),
  participantIds: v.array(idSchema),
  unreadBy: v.array(idSchema),
  lastSenderId: idSchema,
  lastSentAt: instantSchema,
  preview: v.string(),
});
export type Thread = v.InferOutput<typeof threadSchema>;
export const threads = defineCollection('threads', threadSchema, { unindexed: ['participants', 'preview'] });
