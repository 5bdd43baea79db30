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

interface Story {
  unitId: string;
  tenants: string[];
  monthsAgo: number;
  /** Of the months since it began, this one included. */
  monthsPaid: number;
  terms: Partial<LeaseTerms> & Pick<LeaseTerms, 'rentAmount'>;
}

const contact = (name: string, index: number) => ({
  name,
  email: `${name.split(' ')[0]?.toLowerCase()}@leasemoor.test`,
  phone: `(512) 555-01${name.length + 20 * index + 10}`,
});

const addTenancies: SampleStep = async (world, manager) => {
  const now = world.clock.now();
  const today = todayIn(TIME_ZONE, now);
  const thisMonth = dayIn(monthOf(today), 1);
  const goTo = (date: string) =>
    world.clock.set(earlier(addMs(startOfDayIn(TIME_ZONE, date), 10 * HOUR_MS), now));

  async function tell({ unitId, tenants, monthsAgo, monthsPaid, terms }: Story) {
    const startDate = addMonths(thisMonth, -monthsAgo);
    goTo(startDate);
    const lease = await activeLease(world, manager, {
      unitId,
      tenants: tenants.map(contact),
      terms: {
        startDate,
        deposit: terms.rentAmount,
        lateFeeValue: 50_00,
        returnedPaymentFee: 25_00,
        ...terms,
      },
    });
    for (let month = 0; month < monthsPaid; month++) {
      goTo(addDays(addMonths(startDate, month), (month + tenants.length) % 3));
      const amount = lease.billing.balance;
      await payByHand(
        world,
        manager,
        lease,
        tenants.length > 1 ? { amount, method: 'bank' } : { amount, memo: `Check ${1041 + month}` },
      );
    }
    goTo(today);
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

  await tell({
    unitId: await unitAt('Maple Duplex', 'Unit A'),
    tenants: [LOGINS.tenant.name],
    monthsAgo: 5,
    monthsPaid: 5,
    terms: { rentAmount: 1450_00, graceDays: 10, extras: [{ label: 'Parking', amount: 60_00 }] },
  });
  await tell({
    unitId: await unitAt('Foundry Offices', 'Suite 100'),
    tenants: ['Northlight Studio LLC'],
    monthsAgo: 4,
    monthsPaid: 5,
    terms: { rentAmount: 3800_00 },
  });
  await tell({
    unitId: first,
    tenants: ['Mateo Alvarez', 'Hana Kim'],
    monthsAgo: 4,
    monthsPaid: 5,
    terms: { rentAmount: 1250_00, endDate: addDays(addMonths(thisMonth, 2), -1) },
  });
  await tell({
    unitId: second,
    tenants: ['Owen Fitzgerald'],
    monthsAgo: 3,
    monthsPaid: 2,
    terms: { rentAmount: 1195_00 },
  });

  const lastDay = addDays(thisMonth, -1);
  const left = await tell({
    unitId: third,
    tenants: ['Leila Haddad'],
    monthsAgo: 2,
    monthsPaid: 2,
    terms: { rentAmount: 1200_00 },
  });
  await manager.call(recordMoveOut, { leaseId: left, lastDay });
  const settled = await tell({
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
  const aircraft = await tell({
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
