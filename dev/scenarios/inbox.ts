import { randomUUID } from 'node:crypto';
import type { Collection, Identified } from '@/domain/data/collection';
import type { Lease } from '@/domain/leases/records';
import { updateMaintenance, type MaintenanceChange } from '@/domain/maintenance/operations';
import { newRequest } from '@/domain/maintenance/progress';
import { maintenanceRequests, type Problem } from '@/domain/maintenance/records';
import { mediaKey } from '@/domain/media/mediaStore';
import { messages, readMarkerId, readMarkers, type Message } from '@/domain/messages/records';
import { newMessage } from '@/domain/messages/thread';
import { addMs } from '@/domain/values/dates';
import type { Actor, World } from '../world/world';
import { newManager } from './account';
import { pictureOf, type Scene } from './pictures';
import { activeLease, billedLease } from './rent';
import { joinedTenant } from './tenants';

const WRITTEN_AT_ONCE = 500;

/** A new manager with one lease, whose first tenant has an account. */
export async function sharedLease(world: World, details?: Parameters<typeof activeLease>[2]) {
  const manager = await newManager(world);
  const { id } = await activeLease(world, manager, details);
  const tenant = await joinedTenant(world, manager, id);
  return { manager, tenant, lease: await billedLease(world, id) };
}

/** Stores what a device would write, and waits for the trigger that follows it. */
async function writeAsDevice<Row extends Identified>(
  world: World,
  collection: Collection<Row>,
  row: NoInfer<Row>,
) {
  await world.store.transact((tx) => tx.set(collection, row));
  await world.backend.followWrite(collection, row);
  return row;
}

export async function storedPhoto(world: World, owner: Actor, scene: Scene) {
  const key = mediaKey(owner.uid, randomUUID(), 'jpg');
  await world.services.media?.put(key, pictureOf(scene));
  return key;
}

export function sendMessage(
  world: World,
  sender: Actor,
  lease: Lease,
  body: string,
  imageKey: string | null = null,
) {
  const written = { id: randomUUID(), senderId: sender.uid, body, imageKey, sentAt: world.clock.now() };
  return writeAsDevice(world, messages, newMessage(lease, written));
}

export const readUpTo = (world: World, { uid: userId }: Actor, { leaseId, sentAt }: Message) =>
  writeAsDevice(world, readMarkers, { id: readMarkerId(leaseId, userId), leaseId, userId, readUpTo: sentAt });

/** "Message 1" to "Message N", a minute apart, the last of them sent now. */
export async function longThread(world: World, sender: Actor, lease: Lease, count: number) {
  const earlier = Array.from({ length: count - 1 }, (_, place) =>
    newMessage(lease, {
      id: randomUUID(),
      senderId: place % 2 ? sender.uid : lease.managerId,
      body: `Message ${place + 1}`,
      imageKey: null,
      sentAt: addMs(world.clock.now(), (place - count) * 60_000),
    }),
  );
  while (earlier.length > 0) {
    const batch = earlier.splice(0, WRITTEN_AT_ONCE);
    await world.store.transact((tx) =>
      batch.forEach((message) => tx.set(messages, { ...message, readAt: message.sentAt, announced: true })),
    );
  }
  await sendMessage(world, sender, lease, `Message ${count}`);
}

export function reportProblem(world: World, requester: Actor, lease: Lease, problem: Partial<Problem> = {}) {
  const request = newRequest(
    {
      title: 'Kitchen sink is leaking',
      description: '',
      category: 'plumbing',
      urgency: 'normal',
      photoKeys: [],
      ...problem,
    },
    lease,
    { id: randomUUID(), requesterId: requester.uid, now: world.clock.now() },
  );
  return writeAsDevice(world, maintenanceRequests, request);
}

export const changeRequest = (
  actor: Actor,
  request: Identified,
  change: Partial<MaintenanceChange>,
  requestId: string = randomUUID(),
) => actor.call(updateMaintenance, { requestId, maintenanceId: request.id, note: '', ...change });
