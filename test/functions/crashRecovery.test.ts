import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import {
  CARDS,
  openCheckout,
  payableLease,
  submitHostedPage,
  turnOnAutopay,
  payOnline,
} from '@/dev/scenarios/payments';
import { activeLease, billedLease } from '@/dev/scenarios/rent';
import { signAs } from '@/dev/scenarios/signing';
import { eraseRecords } from '@/dev/world/privateWorld';
import { connectWorld } from '@/dev/world/world';
import { HOUR_MS } from '@/domain/values/dates';
import { interruptAfterCommits } from '../support/interruptBackend';
import { outForSignature } from '../support/signing';
import { useWorld } from '../support/world';

const world = useWorld();

/** Runs `action` on a second backend that crashes after `commitCount` commits. Resolves to whether it crashed. */
async function runUntilCrash(commitCount, action) {
  const crashingWorld = connectWorld(world.stack);
  const didCrash = await new Promise((resolve, reject) => {
    interruptAfterCommits(crashingWorld, commitCount, () => resolve(true));
    action(crashingWorld).then(() => resolve(false), reject);
  });
  return didCrash;
}

/** Repeats `scenario` with a crash after commit 1, 2, 3 and so on, until its action finishes first. */
async function forEachCrashPoint(scenario) {
  let commitCount = 0;
  let didCrash = true;
  while (didCrash) {
    commitCount += 1;
    await eraseRecords(world.stack);
    world.clock.set('2027-03-01T18:00:00.000Z');
    await scenario(async (action) => (didCrash = await runUntilCrash(commitCount, action)));
  }
  expect(commitCount).toBeGreaterThan(1);
}

async function runNextHourlyJob() {
  world.clock.advance(HOUR_MS);
  await world.runJob();
}

const getBalance = async (lease) => (await billedLease(world, lease.id)).billing.balance;

test('a crash during the last signature still ends in one signed lease and a PDF for each party', () =>
  forEachCrashPoint(async (runWithCrash) => {
    const { request, signers, current } = await outForSignature(world);
    await signAs(world, request, signers[0]);

    await runWithCrash((crashingWorld) => signAs(crashingWorld, request, signers[1]));
    await runNextHourlyJob();
    // A delivery in flight at the crash can commit late and claim its mail, which a second run then sends.
    await runNextHourlyJob();

    const { events, lease } = await current();
    expect(lease.signedVersionId).toBe(request.leaseVersionId);
    expect(events.filter(({ type }) => type === 'signed')).toHaveLength(2);
    const mailboxes = await Promise.all(signers.map(({ email }) => world.mailbox.all(email)));
    const copies = mailboxes.map((mails) =>
      mails.flatMap(({ attachments }) => attachments).map(({ base64 }) => base64),
    );
    expect(copies.map(({ length }) => length > 0)).toEqual([true, true]);
    expect(new Set(copies.flat()).size).toBe(1);
  }));

test('a crash while opening checkout lets the retry collect the rent once', () =>
  forEachCrashPoint(async (runWithCrash) => {
    const { lease, tenant, service } = await payableLease(world);
    const requestId = randomUUID();

    await runWithCrash(async (crashingWorld) =>
      openCheckout(await crashingWorld.actor(tenant.email), lease.id, { requestId }),
    );
    const { url } = await openCheckout(tenant, lease.id, { requestId });
    await submitHostedPage(url, { number: CARDS.good });

    await expect.poll(() => getBalance(lease), { timeout: 20_000 }).toBe(0);
    expect(await service.control('charges')).toHaveLength(1);
  }));

test('a crash during the rent run posts each month once', () =>
  forEachCrashPoint(async (runWithCrash) => {
    const lease = await activeLease(world, await newManager(world));
    world.clock.set('2027-05-01T18:00:00.000Z');

    await runWithCrash((crashingWorld) => crashingWorld.runJob());
    await runNextHourlyJob();

    expect(await getBalance(lease)).toBe(3 * lease.rentAmount);
  }));

test('a crash during autopay debits the tenant once', () =>
  forEachCrashPoint(async (runWithCrash) => {
    const { lease, tenant, service } = await payableLease(world);
    await payOnline(world, tenant, lease.id);
    await turnOnAutopay(tenant, lease.id, lease.rentAmount);
    world.clock.set('2027-03-29T18:00:00.000Z');
    await world.runJob();
    world.clock.set('2027-04-01T18:00:00.000Z');

    await runWithCrash((crashingWorld) => crashingWorld.runJob());
    await runNextHourlyJob();

    await expect.poll(() => getBalance(lease), { timeout: 20_000 }).toBe(0);
    expect(await service.control('charges')).toHaveLength(2);
  }));
