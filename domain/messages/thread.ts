import type { Lease } from '../leases/records';
import { listOf, oneLine } from '../values/text';
import type { Message, Participant, Thread } from './records';

/** How many messages are read at a time, and so how far an unread count goes. */
export const THREAD_PAGE = 30;
const PREVIEW_CHARACTERS = 140;

type Reader = Omit<Participant, 'unread'>;

/** A tenant can open a lease only once it is signed, so that is when its thread opens. */
export const TENANCY_STATUSES = ['signed', 'active', 'ended'] as const;

export const isTenancy = (lease: Pick<Lease, 'status'>) =>
  TENANCY_STATUSES.some((status) => status === lease.status);

export const participantIdsOf = (lease: Pick<Lease, 'managerId' | 'memberIds'>) => [
  ...new Set([lease.managerId, ...lease.memberIds]),
];

export const newMessage = (
  lease: Pick<Lease, 'id' | 'managerId'>,
  written: Pick<Message, 'id' | 'senderId' | 'body' | 'imageKey' | 'sentAt'>,
): Message => ({ ...written, leaseId: lease.id, managerId: lease.managerId, readAt: null });

/** The newest page followed by the older messages in hand, which are dropped if a gap may lie between. */
export function joinNewest(newest: readonly Message[], held: readonly Message[]) {
  const seam = held.findIndex(({ id }) => id === newest.at(-1)?.id);
  return [...newest, ...(seam < 0 ? [] : held.slice(seam + 1))];
}

export function excerptOf(text: string) {
  const letters = Array.from(oneLine(text));
  return letters.slice(0, PREVIEW_CHARACTERS).join('') + (letters.length > PREVIEW_CHARACTERS ? '…' : '');
}

export const previewOf = (message: Pick<Message, 'body'>) => excerptOf(message.body) || 'Photo';

export const hasRead = (reader: Pick<Reader, 'readUpTo'>, message: Pick<Message, 'sentAt'>) =>
  reader.readUpTo !== null && reader.readUpTo >= message.sentAt;

export const unreadFor = (reader: Reader, latest: readonly Message[]) =>
  latest.filter((message) => message.senderId !== reader.id && !hasRead(reader, message));

/** Worked out afresh from the newest messages, so events that repeat or arrive out of order cannot skew it. */
export function summarizeThread(
  lease: Pick<Lease, 'id' | 'managerId' | 'title'>,
  tenantNames: readonly string[],
  readers: readonly Reader[],
  latest: readonly Message[],
): Thread | null {
  const [newest] = latest;
  if (!newest) return null;
  const participants = readers.map((reader) => ({ ...reader, unread: unreadFor(reader, latest).length }));
  return {
    id: lease.id,
    managerId: lease.managerId,
    leaseId: lease.id,
    title: lease.title,
    tenantNames: listOf(tenantNames),
    participants,
    participantIds: participants.map(({ id }) => id),
    unreadBy: participants.filter(({ unread }) => unread > 0).map(({ id }) => id),
    lastSenderId: newest.senderId,
    lastSentAt: newest.sentAt,
    preview: previewOf(newest),
  };
}

/** What a sender is told of a saved message: "Sent", "Read", or in a group who has read it. */
export function readStateOf(message: Message, participants: readonly Participant[]) {
  const others = participants.filter(({ id }) => id !== message.senderId);
  const readers = others.filter((other) => hasRead(other, message));
  if (readers.length === 0) return 'Sent';
  return others.length === 1 ? 'Read' : `Read by ${listOf(readers.map(({ name }) => name))}`;
}

export const unreadIn = (thread: Thread, userId: string) =>
  thread.participants.find(({ id }) => id === userId)?.unread ?? 0;

/** Who is on the other side: the tenants for a manager, the manager for a tenant. */
export const counterpartIn = (thread: Thread, userId: string) =>
  userId === thread.managerId
    ? thread.tenantNames
    : (thread.participants.find(({ id }) => id === thread.managerId)?.name ?? 'Your manager');

/** True once the manager has deleted their account, which is the only event that stops billing. */
export const hasManagerLeft = ({ billing }: Lease) => Boolean(billing?.stoppedOn);
