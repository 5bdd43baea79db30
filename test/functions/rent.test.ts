import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { activeLease, billedLease, payByHand } from '@/dev/scenarios/rent';
import { signedLease } from '@/dev/scenarios/signing';
import { leaseVersions } from '@/domain/leases/records';
import {
  addCharge,
  adjustBalance,
  correctEntry,
  makeReceipt,
  setOnlinePayments,
} from '@/domain/rent/operations';
import { incomeReceived } from '@/domain/rent/queries';
import { payments } from '@/domain/rent/records';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();

async function mayLease(details = {}) {
  world.clock.set('2027-05-01T18:00:00.000Z');
  const manager = await newManager(world);
  const lease = await activeLease(world, manager, details);
  const billing = async () => (await billedLease(world, lease.id)).billing;
  const income = async () =>
    (await world.store.totals(incomeReceived({ managerId: manager.uid, currency: 'USD' }))).income;
  return { manager, lease, leaseId: lease.id, billing, income };
}

async function receiptText(actor, leaseId, paymentId) {
  const { base64 } = await actor.call(makeReceipt, { leaseId, paymentId });
  return (await extractText(new Uint8Array(Buffer.from(base64, 'base64')), { mergePages: true })).text;
}

test('payments sent twice and at once are each recorded once, with their own receipt numbers', async () => {
  const { manager, lease, billing, income } = await mayLease();
  const [first, second] = [500_00, 200_00].map((amount) => ({ amount, requestId: randomUUID() }));
  const ids = await Promise.all([first, second].map((payment) => payByHand(world, manager, lease, payment)));
  await payByHand(world, manager, lease, first);

  expect([(await billing()).balance, await income()]).toEqual([300_00, 700_00]);
  const numbers = (await world.store.getMany(payments, ids)).map((payment) =>
    payment.receiptNumber.slice(-4),
  );
  expect(numbers.sort()).toEqual(['0001', '0002']);
  expect((await world.mailbox.latest(lease.parties[0].email, /\$500\.00/)).text).toContain('Rent, May 2027');
});

test('a bounced check restores the balance, leaves income, voids its receipt and tells the tenant', async () => {
  const { manager, lease, leaseId, billing, income } = await mayLease({
    terms: { returnedPaymentFee: 25_00 },
  });
  const entryId = await payByHand(world, manager, lease, { amount: 1100_00, payerName: 'Zoë Łęcka' });
  const receipt = await receiptText(manager, leaseId, entryId);
  expect(receipt).toMatch(
    /Zoë Łęcka.*Rent, May 2027\s+\$1,000\.00.*Credit toward the next charge\s+\$100\.00/s,
  );

  const bounce = {
    leaseId,
    entryId,
    correction: 'bounce',
    reason: 'Insufficient funds',
    chargeFee: true,
  } as const;
  await manager.call(correctEntry, bounce);
  await manager.call(correctEntry, bounce);
  expect([(await billing()).balance, await income()]).toEqual([1025_00, 0]);
  expect(await receiptText(manager, leaseId, entryId)).toContain('Void receipt');
  expect((await world.mailbox.latest(lease.parties[0].email, /returned/)).text).toContain('$1,025.00');
});

test('a charge, a credit and a write-off move the balance and are not income', async () => {
  const { manager, leaseId, billing, income } = await mayLease();
  const entry = () => ({ requestId: randomUUID(), leaseId });
  await manager.call(addCharge, {
    ...entry(),
    type: 'other',
    label: 'Lost key',
    amount: 30_00,
    dueDate: '2027-05-15',
  });
  await manager.call(adjustBalance, {
    ...entry(),
    type: 'credit',
    amount: 130_00,
    reason: 'Painted the fence',
  });
  expect((await billing()).balance).toBe(900_00);
  const writeOff = { ...entry(), type: 'write_off', amount: 900_00, reason: 'Cannot be collected' } as const;
  await manager.call(adjustBalance, writeOff);
  await manager.call(adjustBalance, writeOff);
  await manager.call(setOnlinePayments, { leaseId, mode: 'off' });
  expect(await billing()).toMatchObject({ balance: 0, onlinePayments: 'off' });
  expect(await income()).toBe(0);
});

test('another manager can neither record on a ledger nor read its receipts', async () => {
  const { manager, lease, leaseId } = await mayLease();
  const paymentId = await payByHand(world, manager, lease, { amount: 10_00 });
  const stranger = await newManager(world);
  await expectRefusal(payByHand(world, stranger, lease, { amount: 10_00 }), 'not_found');
  await expectRefusal(stranger.call(makeReceipt, { leaseId, paymentId }), 'not_found');
  await expectRefusal(
    payByHand(world, manager, lease, { amount: 1, photoKey: `${stranger.uid}/a.jpg` }),
    'forbidden',
  );
});

test('an existing lease is added once, with its text and no back charges, and holds its unit', async () => {
  const details = {
    requestId: randomUUID(),
    terms: { startDate: '2026-09-01', deposit: 1000_00 },
    billFrom: '2027-06-01',
    openingBalance: 250_00,
    body: 'The tenant shall water the ferns.',
  };
  const { manager, lease } = await mayLease(details);
  expect(lease).toMatchObject({ status: 'active', signedElsewhere: true });
  expect(lease.billing).toMatchObject({
    balance: 250_00,
    depositHeld: 1000_00,
    next: { dueDate: '2027-06-01' },
  });
  expect(await world.store.get(leaseVersions, lease.signedVersionId)).toMatchObject({ source: 'uploaded' });

  const { unitId } = lease;
  expect(await activeLease(world, manager, { ...details, unitId })).toEqual(lease);
  await expectRefusal(activeLease(world, manager, { unitId }), 'unit_taken');
});

test('a renewal inherits the online payment mode of the lease it renews', async () => {
  const { manager, lease, leaseId } = await mayLease();
  await manager.call(setOnlinePayments, { leaseId, mode: 'full' });
  const draft = await draftLease(world, manager, {
    unitId: lease.unitId,
    renewsLeaseId: leaseId,
    terms: { startDate: '2028-05-01' },
  });

  const renewal = await signedLease(world, manager, draft.lease);

  expect(renewal.billing.onlinePayments).toBe('full');
});
