import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, test } from 'vitest';
import { CATEGORIES } from '@/domain/maintenance/categories';
import { newRequest } from '@/domain/maintenance/progress';
import { newMessage } from '@/domain/messages/thread';
import { useRules } from '../support/rules';

const rules = useRules();
const NOW = '2027-01-07T12:00:00.000Z';
const LEASE = {
  id: 'maple',
  managerId: 'morgan',
  memberIds: ['ada', 'bo'],
  status: 'active',
  title: 'Maple',
};
const photos = (count, owner = 'ada') =>
  Array.from({ length: count }, (_, place) => `${owner}/photo${place}.jpg`);

beforeAll(() =>
  rules.seed({
    'leases/maple': LEASE,
    'leases/draft': { ...LEASE, status: 'draft' },
    'leases/stopped': { ...LEASE, billing: { stoppedOn: '2027-01-01' } },
    'threads/maple': { participantIds: ['morgan', 'ada'], unreadBy: ['ada'] },
    'notifications/first': { userId: 'ada', title: 'Rent is due', read: false },
    'pushTokens/phone': { userId: 'ada' },
  }),
);

const MAKERS = {
  messages: (id, uid) => ({
    ...newMessage(LEASE, { id, senderId: uid, body: 'Hello', imageKey: null, sentAt: NOW }),
    sentAt: serverTimestamp(),
  }),
  maintenanceRequests: (id, uid) => ({
    ...newRequest(
      { title: 'Leak', description: '', category: 'plumbing', urgency: 'low', photoKeys: [] },
      LEASE,
      { id, requesterId: uid, now: NOW },
    ),
    createdAt: serverTimestamp(),
  }),
};

async function create(name, uid, changes = {}) {
  const id = randomUUID();
  await setDoc(doc(rules.as(uid), name, id), { ...MAKERS[name](id, uid), ...changes });
  return id;
}
const list = (uid, name, field, operator, value) =>
  getDocs(query(collection(rules.as(uid), name), where(field, operator, value)));

describe.each(Object.keys(MAKERS))('%s', (name) => {
  test('are added and read by the people on the lease alone', async () => {
    const id = await create(name, 'ada');
    for (const [uid, outcome] of [
      ['morgan', assertSucceeds],
      ['bo', assertSucceeds],
      ['stranger', assertFails],
      [null, assertFails],
    ] as const) {
      await outcome(create(name, uid));
      await outcome(getDoc(doc(rules.as(uid), name, id)));
      await outcome(list(uid, name, 'leaseId', '==', 'maple'));
    }
  });

  test('cannot be added after the manager has deleted their account', async () => {
    await assertFails(create(name, 'ada', { leaseId: 'stopped' }));
  });

  test('cannot be rewritten or removed, even by their author', async () => {
    const id = await create(name, 'ada');
    for (const uid of ['ada', 'morgan']) {
      await assertFails(setDoc(doc(rules.as(uid), name, id), MAKERS[name](id, uid)));
      await assertFails(deleteDoc(doc(rules.as(uid), name, id)));
    }
  });

  test.each([{ leaseId: 'draft' }, { managerId: 'ada' }, { announced: true }])('refuse %j', (changes) =>
    assertFails(create(name, 'ada', changes)),
  );
});

test('a message may be a photo alone, or as long as the form allows', async () => {
  await assertSucceeds(create('messages', 'ada', { body: '', imageKey: photos(1)[0] }));
  await assertSucceeds(create('messages', 'ada', { body: '李'.repeat(4000) }));
});

test.each([
  ['another sender', { senderId: 'morgan' }],
  ['nothing in it', { body: ' ' }],
  ['too much text', { body: 'a'.repeat(4001) }],
  ['another’s photo', { imageKey: photos(1, 'bo')[0] }],
  ['its own time', { sentAt: new Date(NOW) }],
  ['a time of reading', { readAt: NOW }],
])('a message with %s is refused', (_, changes) => assertFails(create('messages', 'ada', changes)));

test('a request may have any category that the form offers, and six photos', async () => {
  await assertSucceeds(
    Promise.all(
      CATEGORIES.map((category) => create('maintenanceRequests', 'ada', { category, photoKeys: photos(6) })),
    ),
  );
});

test.each([
  ['another requester', { requesterId: 'bo' }],
  ['no title', { title: '' }],
  ['seven photos', { photoKeys: photos(7) }],
  ['another’s photo', { photoKeys: [...photos(5), ...photos(1, 'bo')] }],
  ['a later status', { status: 'resolved' }],
  ['a history', { updates: [{ note: 'Approved' }] }],
  ['an unknown category', { category: 'constructor' }],
])('a request with %s is refused', (_, changes) =>
  assertFails(create('maintenanceRequests', 'ada', changes)),
);

test('a read marker is written only by its reader', async () => {
  const mark = (uid, userId) =>
    setDoc(doc(rules.as(uid), 'readMarkers', `maple_${userId}`), {
      id: `maple_${userId}`,
      leaseId: 'maple',
      userId,
      readUpTo: NOW,
    });
  await assertSucceeds(mark('ada', 'ada'));
  await assertFails(mark('morgan', 'ada'));
  await assertFails(mark('stranger', 'stranger'));
});

test('threads are listed by their people and written by nobody', async () => {
  await assertSucceeds(list('ada', 'threads', 'unreadBy', 'array-contains', 'ada'));
  await assertFails(list('stranger', 'threads', 'participantIds', 'array-contains', 'ada'));
  await assertFails(getDoc(doc(rules.as('stranger'), 'threads/maple')));
  await assertFails(updateDoc(doc(rules.as('ada'), 'threads/maple'), { unreadBy: [] }));
});

test('a notification can only be marked read, by its owner, and push tokens are closed to all', async () => {
  await assertSucceeds(updateDoc(doc(rules.as('ada'), 'notifications/first'), { read: true }));
  await assertFails(updateDoc(doc(rules.as('ada'), 'notifications/first'), { title: 'Paid' }));
  await assertFails(updateDoc(doc(rules.as('morgan'), 'notifications/first'), { read: false }));
  await assertFails(list('morgan', 'notifications', 'userId', '==', 'ada'));
  await assertFails(getDoc(doc(rules.as('ada'), 'pushTokens/phone')));
});
