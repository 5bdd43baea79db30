import { randomUUID } from 'node:crypto';
import type { LeaseTerms } from '@/domain/leases/terms';
import { recordMoveOut, recordReading, settleDeposit } from '@/domain/tenancy/operations';
import {
  addDays,
  addMonths,
  addMs,
  dayIn,
  earlier,
  HOUR_MS,
  monthOf,
  startOfDayIn,
  todayIn,
} from '@/domain/values/dates';
import { addProperty } from '../scenarios/properties';
import { activeLease, payByHand } from '../scenarios/rent';
import { sampleUnit } from '../scenarios/sampleRecords';
import type { SampleStep } from './addSampleData';
import { LOGINS } from './logins';

const TIME_ZONE = 'America/Chicago';

const DUPLEX_LEASE_TEXT = `Residential Lease

1. Home
Morgan Hale leases Unit A of 412 Maple Street, Austin, Texas to Priya Raman for twelve months.

2. Rent
Rent is $1,450 a month and parking is $60 a month, both due on the 1st. Rent more than 10 days late brings a $50 fee.

3. Security deposit
The landlord holds $1,450, and returns it with a list of any deductions within 30 days after the tenant moves out.

4. Repairs
The landlord keeps the home in good repair. The tenant reports damage promptly.`;

interface SampleTenancy {
  unitId: string;
  tenants: string[];
  monthsAgo: number;
  /** Of the months since it began, this one included. */
  monthsPaid: number;
  terms: Partial<LeaseTerms> & Pick<LeaseTerms, 'rentAmount'>;
  body?: string;
}

const createContact = (name: string, index: number) => ({
  name,
  email: `${name.split(' ')[0]?.toLowerCase()}@leasemoor.test`,
  phone: `(512) 555-01${name.length + 20 * index + 10}`,
});

const addTenancies: SampleStep = async (world, manager) => {
  const now = world.clock.now();
  const today = todayIn(TIME_ZONE, now);
  const thisMonth = dayIn(monthOf(today), 1);
  const setDate = (date: string) =>
    world.clock.set(earlier(addMs(startOfDayIn(TIME_ZONE, date), 10 * HOUR_MS), now));

  async function addTenancy({ unitId, tenants, monthsAgo, monthsPaid, terms, body }: SampleTenancy) {
    const startDate = addMonths(thisMonth, -monthsAgo);
    setDate(startDate);
    const lease = await activeLease(world, manager, {
      unitId,
      body,
      tenants: tenants.map(createContact),
      terms: {
        startDate,
        deposit: terms.rentAmount,
        lateFeeValue: 50_00,
        returnedPaymentFee: 25_00,
        ...terms,
      },
    });
    for (let month = 0; month < monthsPaid; month++) {
      setDate(addDays(addMonths(startDate, month), (month + tenants.length) % 3));
      const amount = lease.billing.balance;
      await payByHand(
        world,
        manager,
        lease,
        tenants.length > 1 ? { amount, method: 'bank' } : { amount, memo: `Check ${1041 + month}` },
      );
    }
    setDate(today);
    return lease.id;
  }

  const unitAt = async (property: string, label = '') =>
    (await sampleUnit(world, manager, property, label)).id;
  const cedar = await addProperty(world, manager, {
    name: 'Cedar Court',
    address: '1800 Cedar Avenue, Austin, TX 78702',
    units: ['1', '2', '3', '4'].map((number) => ({ label: `Unit ${number}`, marketRent: 1250_00 })),
  });
  const [first = '', second = '', third = '', fourth = ''] = cedar.units.map(({ id }) => id);

  await addTenancy({
    unitId: await unitAt('Maple Duplex', 'Unit A'),
    tenants: [LOGINS.tenant.name],
    monthsAgo: 5,
    monthsPaid: 3,
    body: DUPLEX_LEASE_TEXT,
    terms: { rentAmount: 1450_00, graceDays: 10, extras: [{ label: 'Parking', amount: 60_00 }] },
  });
  await addTenancy({
    unitId: await unitAt('Foundry Offices', 'Suite 100'),
    tenants: ['Northlight Studio LLC'],
    monthsAgo: 4,
    monthsPaid: 5,
    terms: { rentAmount: 3800_00 },
  });
  await addTenancy({
    unitId: first,
    tenants: ['Mateo Alvarez', 'Hana Kim'],
    monthsAgo: 4,
    monthsPaid: 5,
    terms: { rentAmount: 1250_00, endDate: addDays(addMonths(thisMonth, 2), -1) },
  });
  await addTenancy({
    unitId: second,
    tenants: ['Owen Fitzgerald'],
    monthsAgo: 3,
    monthsPaid: 2,
    terms: { rentAmount: 1195_00 },
  });

  const lastDay = addDays(thisMonth, -1);
  const left = await addTenancy({
    unitId: third,
    tenants: ['Leila Haddad'],
    monthsAgo: 2,
    monthsPaid: 2,
    terms: { rentAmount: 1200_00 },
  });
  await manager.call(recordMoveOut, { leaseId: left, lastDay });
  const settled = await addTenancy({
    unitId: fourth,
    tenants: ['Theo Marsh'],
    monthsAgo: 1,
    monthsPaid: 1,
    terms: { rentAmount: 1200_00, endDate: lastDay },
  });
  const deductions = [
    { label: 'Carpet cleaning', amount: 200_00 },
    { label: 'Broken blind in the bedroom', amount: 150_00 },
  ];
  await manager.call(settleDeposit, { leaseId: settled, deductions, interest: 0, expectedReturn: 850_00 });

  const reserve = {
    label: 'Engine reserve',
    startReading: 2140.5,
    includedPerMonth: 0,
    minimumPerMonth: 0,
    rate: 22_00,
  };
  const aircraft = await addTenancy({
    unitId: await unitAt('Skyhawk 172'),
    tenants: ['Hillcrest Flying Club'],
    monthsAgo: 2,
    monthsPaid: 3,
    terms: { rentAmount: 2900_00, metered: [{ kind: 'hours', ...reserve }] },
  });
  await manager.call(recordReading, {
    requestId: randomUUID(),
    leaseId: aircraft,
    kind: 'hours',
    date: thisMonth,
    value: 2178.9,
  });
};

export default addTenancies;
