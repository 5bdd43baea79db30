import { randomUUID } from 'node:crypto';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { applicant, openApplications } from '@/dev/scenarios/applications';
import { review } from '@/dev/scenarios/copilot';
import { readUpTo, reportProblem, sendMessage, storedPhoto } from '@/dev/scenarios/inbox';
import { draftLease } from '@/dev/scenarios/leases';
import { payOnline, setUpPayouts, turnOnAutopay } from '@/dev/scenarios/payments';
import { buy, makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { billedLease, payByHand } from '@/dev/scenarios/rent';
import { addExpenses } from '@/dev/scenarios/reports';
import { sendLease, signedLease } from '@/dev/scenarios/signing';
import { saveTemplate } from '@/dev/scenarios/templates';
import { joinedTenant } from '@/dev/scenarios/tenants';
import type { World } from '@/dev/world/world';
import { registerDevice } from '@/domain/notifications/operations';
import { getSignedPdf, verifyCertificate } from '@/domain/signing/operations';
import { signatureRequests } from '@/domain/signing/records';
import { dayIn, HOUR_MS, monthOf, todayIn } from '@/domain/values/dates';
import { sha256 } from '@/functions/src/core/hashes';

/** The collections that keep a deleted user's e-mail address: the signed lease, its audit trail and consents. */
const EVIDENCE_COLLECTIONS = [
  'auditEvents',
  'leaseVersions',
  'screeningRecords',
  'signatureRequests',
  'signers',
];

export const excludeEvidence = (names) => names.filter((name) => !EVIDENCE_COLLECTIONS.includes(name));

/** Runs both passes of a pending deletion: the erasure, and the later sweep for late writes. */
export async function runDeletionJob(world: World) {
  await world.runJob();
  world.clock.advance(3 * HOUR_MS);
  await world.runJob();
}

/** Creates a manager and two roommates, with records of the manager and the first tenant in every feature. */
export async function createFullTenancy(world: World) {
  const suffix = randomUUID().slice(0, 6);
  const managerName = `Morgan Hale${suffix}`;
  const tenantContact = { name: `Tess Varga${suffix}`, email: uniqueEmail('tess') };
  const roommateContact = { name: 'Rui Costa', email: uniqueEmail('rui') };

  const manager = await newManager(world, { name: managerName });
  await makePro(world, manager);
  await buy(world, manager, 'reviews_pack');
  const { property, units } = await addProperty(world, manager, {
    units: ['Unit A', 'Unit B'].map((label) => ({ label, marketRent: 1200_00 })),
  });
  await applicant(world, manager, await openApplications(manager, units[0].id), tenantContact);

  const today = todayIn(property.timeZone, world.clock.now());
  const draft = await draftLease(world, manager, {
    unitId: units[0].id,
    tenants: [tenantContact, roommateContact],
    terms: { startDate: dayIn(monthOf(today), 1) },
  });
  const { id: leaseId } = await signedLease(world, manager, draft.lease);
  const tenant = await joinedTenant(world, manager, leaseId);
  const roommate = await joinedTenant(world, manager, leaseId, 1);
  const lease = await billedLease(world, leaseId);
  const unsigned = await draftLease(world, manager, { unitId: units[1].id, tenants: [tenantContact] });
  await sendLease(world, manager, unsigned.lease);

  await saveTemplate(world, leaseId, 'Apartment');
  await review(world, manager, { leaseVersionId: draft.version.id });
  await addExpenses(world, property, [{ date: today, amount: 80_00 }]);
  await setUpPayouts(world, manager);
  const checkPhotoKey = await storedPhoto(world, manager, 'ceilingStain');
  await payByHand(world, manager, lease, { amount: 100_00, photoKey: checkPhotoKey });
  await payOnline(world, tenant, leaseId);
  await turnOnAutopay(tenant, leaseId, 5000_00);

  const tenantPhotoKey = await storedPhoto(world, tenant, 'drippingTrap');
  await reportProblem(world, tenant, lease, { photoKeys: [tenantPhotoKey] });
  await sendMessage(world, roommate, lease, 'The gate code changed.');
  await readUpTo(world, tenant, await sendMessage(world, manager, lease, 'Welcome to Maple Duplex.'));
  const tenantMessage = `I am away next week ${suffix}.`;
  await sendMessage(world, tenant, lease, tenantMessage);
  for (const actor of [manager, tenant])
    await actor.call(registerDevice, { token: `ExponentPushToken[${randomUUID()}]` });

  return {
    manager: { ...manager, name: managerName },
    tenant: { ...tenant, name: tenantContact.name },
    roommate,
    lease,
    unsignedLeaseId: unsigned.lease.id,
    checkPhotoKey,
    tenantPhotoKey,
    tenantMessage,
  };
}

/** Scans every stored collection, and Auth as `auth`. Returns the sorted names of those that contain `text`. */
export async function findCollectionsContaining({ store, auth }: World, text: string) {
  const contents = await Promise.all(
    (await store.db.listCollections()).map(async (collection) => {
      const { docs } = await collection.get();
      return { name: collection.id, json: JSON.stringify(docs.map((doc) => [doc.id, doc.data()])) };
    }),
  );
  contents.push({ name: 'auth', json: JSON.stringify((await auth.listUsers()).users) });
  return contents
    .filter(({ json }) => json.toLowerCase().includes(text.toLowerCase()))
    .map(({ name }) => name)
    .sort();
}

/** Downloads the signed PDF of `lease` as `actor` and checks it against the public Verify operation. */
export async function verifySignedPdf(world: World, actor, lease) {
  const { base64 } = await actor.call(getSignedPdf, { leaseId: lease.id });
  const { code } = await world.store.require(signatureRequests, lease.signatureRequestId);
  const { intact, pdfSha256 } = await world.visitor.call(verifyCertificate, { code });
  return { isTrailIntact: intact, isSameFile: pdfSha256 === sha256(Buffer.from(base64, 'base64')) };
}
