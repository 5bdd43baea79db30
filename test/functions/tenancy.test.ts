import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease, billedLease, payByHand } from '@/dev/scenarios/rent';
import { signedLease } from '@/dev/scenarios/signing';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { ledgers } from '@/domain/rent/records';
import * as operations from '@/domain/tenancy/operations';
import { readPdf } from '../support/pdf';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const setDate = (date) => world.clock.set(`${date}T18:00:00Z`);
beforeEach(() => void setDate('2027-10-01'));

async function runJobOn(date) {
  setDate(date);
  await world.runJob();
}

/** A lease from 1 October 2027 at 1,200 a month, with 1,200 held and October's rent unpaid. */
async function createTenancy(terms = {}, property = {}) {
  const manager = await newManager(world);
  const { unit } = await addProperty(world, manager, property);
  const lease = await activeLease(world, manager, {
    unitId: unit.id,
    terms: { rentAmount: 1200_00, deposit: 1200_00, ...terms },
  });
  const callOnLease = (operation, input = {}) => manager.call(operation, { leaseId: lease.id, ...input });
  return { manager, lease, callOnLease, tenantEmail: lease.parties[0].email };
}

const getBilling = async ({ id }) => (await billedLease(world, id)).billing;
const listCharges = async ({ id }) =>
  (await world.store.require(ledgers, id)).entries.filter(({ kind }) => kind === 'charge');

describe('a rent change', () => {
  const CHANGE = { from: '2027-12-01', amount: 1260_00 };
  const CALIFORNIA = { jurisdiction: 'US-CA', timeZone: 'America/Los_Angeles' };

  test('applies from its date and leaves earlier rent unchanged', async () => {
    const { lease, callOnLease } = await createTenancy();
    await callOnLease(operations.changeRent, CHANGE);
    await runJobOn('2027-12-01');
    expect((await listCharges(lease)).map(({ amount }) => amount)).toEqual([1200_00, 1200_00, 1260_00]);
  });

  test('sent twice mails one notice', async () => {
    const { callOnLease, tenantEmail } = await createTenancy();
    await callOnLease(operations.changeRent, CHANGE);
    await callOnLease(operations.changeRent, CHANGE);
    expect(await world.mailbox.all(tenantEmail, /rent change/)).toMatchObject([
      { text: expect.stringContaining('$1,260.00') },
    ]);
  });

  test('that is withdrawn is never billed', async () => {
    const { lease, callOnLease } = await createTenancy();
    await callOnLease(operations.changeRent, CHANGE);
    await callOnLease(operations.cancelRentChange, CHANGE);
    await runJobOn('2027-12-01');
    expect((await getBilling(lease)).balance).toBe(3600_00);
  });

  test('above the local cap needs a reason', async () => {
    const { lease, callOnLease } = await createTenancy({}, CALIFORNIA);
    const change = { from: '2028-02-01', amount: 1500_00 };
    await expectRefusal(callOnLease(operations.changeRent, change), 'invalid');
    await callOnLease(operations.changeRent, { ...change, reason: 'Built in 2020' });
    expect((await getBilling(lease)).rentChanges).toMatchObject([{ ...change, reason: 'Built in 2020' }]);
  });
});

describe('a signed renewal', () => {
  async function createRenewal() {
    const { manager, lease } = await createTenancy({ endDate: '2027-10-31' });
    await payByHand(world, manager, lease, { amount: 800_00 });
    const draft = await draftLease(world, manager, {
      unitId: lease.unitId,
      renewsLeaseId: lease.id,
      tenants: [{ name: lease.parties[0].name, email: lease.parties[0].email }],
      terms: { startDate: '2027-11-01', rentAmount: 1260_00, deposit: 1200_00, lateFeeValue: 0 },
    });
    return { manager, lease, renewal: await signedLease(world, manager, draft.lease) };
  }

  test('takes over the balance and the deposit once', async () => {
    const { lease, renewal } = await createRenewal();
    await runJobOn('2027-11-01');
    await runJobOn('2027-11-02');
    expect(await getBilling(lease)).toMatchObject({ balance: 0, depositHeld: 0 });
    expect(await getBilling(renewal)).toMatchObject({ balance: 400_00 + 1260_00, depositHeld: 1200_00 });
  });

  test('that is called off leaves the balance and the deposit on the previous lease', async () => {
    const { manager, lease, renewal } = await createRenewal();
    await manager.call(operations.callOffLease, { leaseId: renewal.id });
    await runJobOn('2027-11-01');
    expect(await getBilling(lease)).toMatchObject({ balance: 400_00, depositHeld: 1200_00 });
    expect(await getBilling(renewal)).toMatchObject({ balance: 0, depositHeld: 0 });
  });
});

test('the manager is warned 60 days before the end date, and not earlier', async () => {
  const { manager } = await createTenancy({ endDate: '2027-12-31' });
  const listWarnings = () => world.mailbox.all(manager.email, /ends on December 31/);
  await runJobOn('2027-10-31');
  expect(await listWarnings()).toHaveLength(0);
  await runJobOn('2027-11-01');
  expect(await listWarnings()).toHaveLength(1);
});

describe('an odometer reading', () => {
  const METER = { kind: 'mileage', unit: 'mi', startReading: 1000, allowancePerYear: 12_000, rate: 25 };
  const READING = { requestId: randomUUID(), kind: 'mileage', date: '2027-10-01', value: 13_400 };

  test('sent twice posts one charge with its working', async () => {
    const { lease, callOnLease } = await createTenancy({ metered: [METER] });
    await callOnLease(operations.recordReading, READING);
    await callOnLease(operations.recordReading, READING);
    expect((await listCharges(lease)).slice(1)).toMatchObject([
      { label: 'Excess mileage', amount: 100_00, working: expect.stringContaining('400 mi over × $0.25') },
    ]);
  });

  test('that is undone reverses its charge', async () => {
    const { lease, callOnLease } = await createTenancy({ metered: [METER] });
    await callOnLease(operations.recordReading, READING);
    await callOnLease(operations.undoReading, READING);
    expect((await getBilling(lease)).balance).toBe(1200_00);
  });
});

describe('a move-out', () => {
  test('on 10 October leaves 387.10 of a 1,200 rent owed', async () => {
    const { lease, callOnLease } = await createTenancy();
    await callOnLease(operations.recordMoveOut, { lastDay: '2027-10-10' });
    await runJobOn('2027-11-01');
    expect(await billedLease(world, lease.id)).toMatchObject({
      status: 'ended',
      billing: { balance: 387_10 },
    });
  });

  test('cannot be canceled once the unit is leased again', async () => {
    const { manager, lease, callOnLease } = await createTenancy();
    await callOnLease(operations.recordMoveOut, { lastDay: '2027-10-10' });
    await activeLease(world, manager, { unitId: lease.unitId, terms: { startDate: '2027-11-01' } });
    await expect(callOnLease(operations.recordMoveOut, { lastDay: null })).rejects.toThrow('Ada Lindqvist');
  });
});

describe('a deposit settlement', () => {
  const SETTLEMENT = {
    deductions: [
      { label: 'Carpet cleaning', amount: 200_00 },
      { label: 'Broken blind', amount: 150_00 },
    ],
    interest: 0,
    expectedReturn: 850_00,
  };

  async function createEndedTenancy() {
    const tenancy = await createTenancy({ endDate: '2027-10-31' });
    await payByHand(world, tenancy.manager, tenancy.lease, { amount: 1200_00 });
    setDate('2027-11-03');
    return tenancy;
  }

  test('is refused before the last day', async () => {
    const { callOnLease } = await createTenancy();
    await expectRefusal(callOnLease(operations.settleDeposit, SETTLEMENT), 'tenancy_not_over');
  });

  test('is refused when the ledger changed after the manager confirmed the amount', async () => {
    const { manager, lease, callOnLease } = await createEndedTenancy();
    await payByHand(world, manager, lease, { amount: 10_00 });
    await expectRefusal(callOnLease(operations.settleDeposit, SETTLEMENT), 'settlement_changed');
  });

  test('sent twice mails one statement', async () => {
    const { callOnLease, tenantEmail } = await createEndedTenancy();
    await callOnLease(operations.settleDeposit, SETTLEMENT);
    await callOnLease(operations.settleDeposit, SETTLEMENT);
    expect(await world.mailbox.all(tenantEmail, /deposit statement/)).toMatchObject([
      { text: expect.stringContaining('$850.00'), attachments: [{ name: 'Deposit statement.pdf' }] },
    ]);
  });

  test('gives the tenant an itemized PDF', async () => {
    const { manager, lease, callOnLease } = await createEndedTenancy();
    const tenant = await joinedTenant(world, manager, lease.id);
    await callOnLease(operations.settleDeposit, SETTLEMENT);
    const { text } = await readPdf(await tenant.call(operations.makeDepositStatement, { leaseId: lease.id }));
    expect(text).toMatch(
      /\$1,200\.00 Carpet cleaning .\$200\.00 Broken blind .\$150\.00 To be returned \$850\.00/,
    );
  });

  test('is not readable by another account', async () => {
    const { lease, callOnLease } = await createEndedTenancy();
    await callOnLease(operations.settleDeposit, SETTLEMENT);
    const other = await newManager(world);
    await expectRefusal(other.call(operations.makeDepositStatement, { leaseId: lease.id }), 'not_found');
  });
});
