import { expect, test } from 'vitest';
import { uniqueEmail } from '@/dev/scenarios/account';
import { readUpTo, sendMessage, sharedLease } from '@/dev/scenarios/inbox';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { MAX_MEDIA_BYTES } from '@/domain/media/mediaStore';
import { messages, threads } from '@/domain/messages/records';
import { readStateOf, unreadIn } from '@/domain/messages/thread';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();

test('each person has their own unread count and read state, also one who joins later', async () => {
  const tenants = ['Ada', 'Bo'].map((name) => ({ name, email: uniqueEmail('tenant'), phone: '' }));
  const { manager, tenant, lease } = await sharedLease(world, { tenants });
  const first = await sendMessage(world, manager, lease, 'The plumber comes on Friday.');
  const second = await sendMessage(world, manager, lease, 'Between 9 and 11.');
  await readUpTo(world, tenant, first);
  const roommate = await joinedTenant(world, manager, lease.id, 1);

  const thread = await world.store.require(threads, lease.id);
  expect([manager, tenant, roommate].map(({ uid }) => unreadIn(thread, uid))).toEqual([0, 1, 2]);
  expect([first, second].map((message) => readStateOf(message, thread.participants))).toEqual([
    'Read by Ada',
    'Sent',
  ]);
  expect(await world.store.getMany(messages, [first.id, second.id])).toMatchObject([
    { readAt: expect.any(String) },
    { readAt: null },
  ]);
});

test('a burst of messages makes one e-mail, and a repeated event changes nothing', async () => {
  const { manager, tenant, lease } = await sharedLease(world);
  const first = await sendMessage(world, tenant, lease, '<b>Hello</b>');
  const last = await sendMessage(world, tenant, lease, 'Are you there?');
  await world.backend.followWrite(messages, first);

  const thread = await world.store.require(threads, lease.id);
  expect([thread.preview, unreadIn(thread, manager.uid)]).toEqual(['Are you there?', 2]);
  expect(await world.mailbox.all(manager.email, /^Message from Ada/)).toMatchObject([
    { html: expect.stringContaining('&lt;b&gt;Hello') },
  ]);
  expect(await world.mailbox.all(tenant.email, /^Message/)).toEqual([]);

  await readUpTo(world, manager, last);
  await sendMessage(world, tenant, lease, 'One more thing');
  expect(await world.mailbox.all(manager.email, /^Message/)).toHaveLength(2);
});

test('the local media store keeps, returns and removes bytes, and refuses more than 10 MB', async () => {
  const { media } = world.services;
  await media.put('ada/leak.jpg', new Uint8Array([1, 2, 3]));
  expect(await media.get('ada/leak.jpg')).toEqual(new Uint8Array([1, 2, 3]));
  await media.remove('ada/leak.jpg');
  expect(await media.get('ada/leak.jpg')).toBeNull();
  await expectRefusal(media.put('ada/large.jpg', new Uint8Array(MAX_MEDIA_BYTES + 1)), 'media_too_large');
});
