import { emailPayoutLink } from '@/domain/payments/operations';
import { addDays, addMonths, dayIn, monthOf, todayIn, type CalendarDate } from '@/domain/values/dates';
import { BANK_ACCOUNTS, CARDS, payOnline, setUpPayouts, turnOnAutopay } from '../scenarios/payments';
import { sampleLease } from '../scenarios/sampleRecords';
import { joinedTenant } from '../scenarios/tenants';
import type { SampleStep } from './addSampleData';
import { LOGINS } from './logins';

const addOnlinePayments: SampleStep = async (world, manager) => {
  const [tenant, tenantLease, roommateLease, officeLease, service] = await Promise.all([
    world.actor(LOGINS.tenant.email),
    sampleLease(world, manager, LOGINS.tenant.name),
    sampleLease(world, manager, 'Mateo'),
    sampleLease(world, manager, 'Northlight'),
    setUpPayouts(world, manager),
  ]);
  await manager.call(emailPayoutLink, { lessorId: officeLease.lessorId });

  const roommate = await joinedTenant(world, manager, roommateLease.id);
  const halfRent = roommateLease.rentAmount / 2;
  await turnOnAutopay(roommate, roommateLease.id, halfRent, BANK_ACCOUNTS.good);
  await payOnline(world, roommate, roommateLease.id, BANK_ACCOUNTS.good, { toward: 'next', part: 300_00 });

  const thisMonth = dayIn(monthOf(todayIn(tenantLease.timeZone, world.clock.now())), 1);
  const setDate = (date: CalendarDate) => world.clock.set(`${date}T18:00:00.000Z`);
  async function completePayout() {
    for (const { id } of await service.control<{ id: string }[]>('payOut'))
      await service.control('landPayout', id);
  }

  setDate(addMonths(thisMonth, -2));
  await payOnline(world, tenant, tenantLease.id, BANK_ACCOUNTS.good);
  setDate(addDays(addMonths(thisMonth, -2), 4));
  await service.onLastCharge('settle');
  await completePayout();

  setDate(addMonths(thisMonth, -1));
  await payOnline(world, tenant, tenantLease.id, CARDS.declined);
  await payOnline(world, tenant, tenantLease.id, CARDS.good);
  await completePayout();
};

export default addOnlinePayments;
