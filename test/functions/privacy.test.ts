import { unzipSync } from 'fflate';
import * as v from 'valibot';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { sendMessage, sharedLease, storedPhoto } from '@/dev/scenarios/inbox';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease, billedLease } from '@/dev/scenarios/rent';
import { leases, leaseVersions } from '@/domain/leases/records';
import { latestMessages } from '@/domain/messages/queries';
import { deleteMyData, downloadMyData } from '@/domain/privacy/operations';
import { properties } from '@/domain/properties/records';
import { ledgers } from '@/domain/rent/records';
import { tenants } from '@/domain/tenants/records';
import { COLLECTIONS, exportDatabase } from '../support/database';
import {
  createFullTenancy,
  excludeEvidence,
  findCollectionsContaining,
  runDeletionJob,
  verifySignedPdf,
} from '../support/privacy';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const START_TIME = '2027-03-10T18:00:00Z';
const VERIFIED = { isTrailIntact: true, isSameFile: true };

async function deleteAccount(actor) {
  await actor.call(deleteMyData, { confirmed: true });
  await runDeletionJob(world);
}

const listArchivePaths = ({ file }) => Object.keys(unzipSync(Buffer.from(file.base64, 'base64')));

describe('a tenant who downloads and then deletes their data', () => {
  let tenancy, archivePaths, ledgerBefore;
  beforeAll(async () => {
    world.clock.set(START_TIME);
    tenancy = await createFullTenancy(world);
    archivePaths = listArchivePaths(await tenancy.tenant.call(downloadMyData, {}));
    ledgerBefore = await world.store.require(ledgers, tenancy.lease.id);
    await deleteAccount(tenancy.tenant);
  });

  test('downloads their profile, application, ledger, signed PDF and photos', () => {
    expect(archivePaths).toEqual(
      expect.arrayContaining([
        'about-you/users.json',
        'about-you/applications.json',
        `rented/${tenancy.lease.id}/ledgers.json`,
        `rented/${tenancy.lease.id}/messages.json`,
        `pictures/${tenancy.tenantPhotoKey}`,
        expect.stringMatching(/^signed-leases\/Maple Duplex Unit A .*\.pdf$/),
      ]),
    );
  });

  test('downloads none of the manager’s private records', () => {
    expect(archivePaths.join()).not.toMatch(/managed\/|draftings|reviews|expenses/);
  });

  test('leaves their account id nowhere', async () => {
    expect(await findCollectionsContaining(world, tenancy.tenant.uid)).toEqual([]);
  });

  test('leaves their e-mail address only in signing and consent evidence', async () => {
    const found = await findCollectionsContaining(world, tenancy.tenant.email);
    expect(excludeEvidence(found)).toEqual([]);
  });

  test('leaves their name only in that evidence and the manager’s lease and ledger records', async () => {
    const found = await findCollectionsContaining(world, tenancy.tenant.name);
    expect(excludeEvidence(found)).toEqual(['leases', 'ledgers', 'paymentAttempts', 'payments']);
  });

  test('leaves their name in no unsigned lease or version', async () => {
    const lease = await world.store.require(leases, tenancy.unsignedLeaseId);
    const version = await world.store.require(leaseVersions, lease.latestVersionId);
    expect(JSON.stringify([lease, version])).not.toMatch(/varga/i);
  });

  test('leaves every record valid under its schema', async () => {
    const records = await exportDatabase(world);
    const invalid = COLLECTIONS.filter(({ name, schema }) => !v.is(v.array(schema), records[name]));
    expect(invalid.map(({ name }) => name)).toEqual([]);
  });

  test('leaves a blank tenant record on the signed lease', async () => {
    const { tenantIds } = await billedLease(world, tenancy.lease.id);
    expect(await world.store.getMany(tenants, tenantIds)).toMatchObject([
      { name: 'Deleted account', email: '', userId: null },
      { name: 'Rui Costa', userId: tenancy.roommate.uid },
    ]);
  });

  test('leaves the text of their messages nowhere', async () => {
    expect(await findCollectionsContaining(world, tenancy.tenantMessage)).toEqual([]);
  });

  test('leaves none of their photos', async () => {
    expect(await world.services.media.get(tenancy.tenantPhotoKey)).toBeNull();
  });

  test('leaves the other participants’ messages', async () => {
    const messages = await world.store.list(latestMessages({ leaseId: tenancy.lease.id }));
    expect(messages.map(({ body }) => body)).toEqual(['Welcome to Maple Duplex.', 'The gate code changed.']);
  });

  test('leaves every ledger entry unchanged', async () => {
    const { entries } = await world.store.require(ledgers, tenancy.lease.id);
    expect(entries).toEqual(expect.arrayContaining(ledgerBefore.entries));
  });

  test('leaves the manager a signed PDF that verifies', async () => {
    expect(await verifySignedPdf(world, tenancy.manager, tenancy.lease)).toEqual(VERIFIED);
  });

  test('returns a lease that awaited their signature to draft', async () => {
    expect(await world.store.require(leases, tenancy.unsignedLeaseId)).toMatchObject({ status: 'draft' });
  });
});

describe('a manager who downloads and then deletes their data', () => {
  let tenancy, archivePaths;
  beforeAll(async () => {
    world.clock.set(START_TIME);
    tenancy = await createFullTenancy(world);
    archivePaths = listArchivePaths(await tenancy.manager.call(downloadMyData, {}));
    await deleteAccount(tenancy.manager);
  });

  test('downloads the records of their portfolio', () => {
    const names = [
      'properties',
      'tenants',
      'leases',
      'ledgers',
      'expenses',
      'templates',
      'reviews',
      'messages',
    ];
    expect(archivePaths).toEqual(expect.arrayContaining(names.map((name) => `managed/${name}.json`)));
  });

  test('leaves their account id only on the lease, ledger and evidence that tenants keep', async () => {
    const found = await findCollectionsContaining(world, tenancy.manager.uid);
    expect(excludeEvidence(found)).toEqual(['charges', 'leases', 'ledgers', 'paymentAttempts', 'payments']);
  });

  test('leaves their e-mail address only in signing and consent evidence', async () => {
    const found = await findCollectionsContaining(world, tenancy.manager.email);
    expect(excludeEvidence(found)).toEqual([]);
  });

  test('leaves their name only in that evidence, on the lease and in the tenant’s autopay notification', async () => {
    const found = await findCollectionsContaining(world, tenancy.manager.name);
    expect(excludeEvidence(found)).toEqual(['leases', 'notifications']);
  });

  test('leaves the text of the lease’s messages nowhere', async () => {
    expect(await findCollectionsContaining(world, tenancy.tenantMessage)).toEqual([]);
  });

  test('leaves no record of an unsigned lease', async () => {
    expect(await findCollectionsContaining(world, tenancy.unsignedLeaseId)).toEqual([]);
  });

  test('leaves no photo of a check', async () => {
    expect(await world.services.media.get(tenancy.checkPhotoKey)).toBeNull();
  });

  test('leaves the tenant a signed PDF that verifies', async () => {
    expect(await verifySignedPdf(world, tenancy.tenant, tenancy.lease)).toEqual(VERIFIED);
  });

  test('notifies each tenant once that billing has stopped', async () => {
    expect(await world.mailbox.all(tenancy.roommate.email, /^Billing has stopped/)).toHaveLength(1);
  });

  test('stops further rent from being billed or collected', async () => {
    const { entries } = await world.store.require(ledgers, tenancy.lease.id);
    world.clock.set('2027-05-20T18:00:00Z');
    await world.runJob();
    expect((await world.store.require(ledgers, tenancy.lease.id)).entries).toEqual(entries);
  });
});

test('a deletion that fails resumes on the next run and reports completion once', async () => {
  const { tenant, lease } = await sharedLease(world);
  await sendMessage(world, tenant, lease, 'See the photo.', await storedPhoto(world, tenant, 'ceilingStain'));
  await tenant.call(deleteMyData, { confirmed: true });
  const listCompletionMail = () => world.mailbox.all(tenant.email, /has been deleted/);

  vi.spyOn(world.services.media, 'remove').mockRejectedValueOnce(new Error('Media store unavailable'));
  await expect(world.runJob()).rejects.toThrow('Media store unavailable');
  expect(await listCompletionMail()).toEqual([]);

  await runDeletionJob(world);
  expect(await findCollectionsContaining(world, tenant.email)).toEqual([]);
  expect(await listCompletionMail()).toHaveLength(1);
});

test('an unconfirmed deletion is refused', async () => {
  const manager = await newManager(world);
  await expectRefusal(manager.call(deleteMyData, { confirmed: false }), 'invalid');
});

test('a manager whose tenants have no account and signed elsewhere leaves nothing', async () => {
  const manager = await newManager(world);
  await activeLease(world, manager);
  await deleteAccount(manager);
  expect(await findCollectionsContaining(world, manager.uid)).toEqual([]);
});

test('a pending deletion does not affect a new account with the same address', async () => {
  const previous = await newManager(world);
  await previous.call(deleteMyData, { confirmed: true });
  const { property } = await addProperty(world, await newManager(world, { email: previous.email }));
  await runDeletionJob(world);
  const { uid } = await world.actor(previous.email);
  expect(await world.store.get(properties, property.id)).toMatchObject({ ownerId: uid });
});

test('a deletion does not affect another tenant with the same name', async () => {
  const [first, second] = [await sharedLease(world), await sharedLease(world)];
  await deleteAccount(first.tenant);
  const { parties, memberIds } = second.lease;
  expect(await billedLease(world, second.lease.id)).toMatchObject({ parties, memberIds });
});

test('a download over the part size is split, with each photo in exactly one part', async () => {
  const { tenant, lease } = await sharedLease(world);
  const photoKeys = [
    await storedPhoto(world, tenant, 'ceilingStain'),
    await storedPhoto(world, tenant, 'ceilingStain'),
    await storedPhoto(world, tenant, 'ceilingStain'),
  ];
  for (const key of photoKeys) await sendMessage(world, tenant, lease, '', key);
  const readPhoto = vi.spyOn(world.services.media, 'get').mockResolvedValue(new Uint8Array(7 * 1024 * 1024));

  const first = await tenant.call(downloadMyData, {});
  const second = await tenant.call(downloadMyData, { part: first.next });
  readPhoto.mockRestore();

  const paths = [first, second].flatMap(listArchivePaths);
  expect(second.next).toBeNull();
  expect(paths.filter((path) => path.startsWith('pictures/')).sort()).toEqual(
    photoKeys.map((key) => `pictures/${key}`).sort(),
  );
});
