import { randomUUID } from 'node:crypto';
import type { InputOf } from '@/domain/data/operation';
import { leases, type Lease } from '@/domain/leases/records';
import type { LeaseTerms } from '@/domain/leases/terms';
import type { BilledLease } from '@/domain/rent/closing';
import { addExistingLease, recordPayment } from '@/domain/rent/operations';
import { dayIn, monthOf, todayIn } from '@/domain/values/dates';
import type { Actor, World } from '../world/world';
import { uniqueEmail } from './account';
import { addProperty } from './properties';
import { rentTerms } from './rentTerms';

/** A lease as it is stored now. */
export async function billedLease(world: World, leaseId: string): Promise<BilledLease> {
  const { billing, ...lease } = await world.store.require(leases, leaseId);
  if (!billing) throw new Error('The lease has no ledger.');
  return { ...lease, billing };
}

type Details = Partial<Omit<InputOf<typeof addExistingLease>, 'terms'>> & { terms?: Partial<LeaseTerms> };

/**
 * A lease signed elsewhere and billed from its start, which is the 1st of this month unless given,
 * so its first rent is owed. Without a unit it adds a property.
 */
export async function activeLease(world: World, manager: Actor, details: Details = {}) {
  const thisMonth = monthOf(todayIn('America/Chicago', world.clock.now()));
  const terms = rentTerms({ startDate: dayIn(thisMonth, 1), ...details.terms });
  const { leaseId } = await manager.call(addExistingLease, {
    requestId: randomUUID(),
    tenants: [{ name: 'Ada Lindqvist', email: uniqueEmail('ada'), phone: '' }],
    billFrom: terms.startDate,
    openingBalance: 0,
    depositHeld: terms.deposit,
    ...details,
    unitId: details.unitId ?? (await addProperty(world, manager)).unit.id,
    terms,
  });
  return billedLease(world, leaseId);
}

/** Records a check received today from the lease's first tenant. */
export async function payByHand(
  world: World,
  manager: Actor,
  lease: Lease,
  details: { amount: number } & Partial<InputOf<typeof recordPayment>>,
) {
  const { paymentId } = await manager.call(recordPayment, {
    requestId: randomUUID(),
    leaseId: lease.id,
    date: todayIn(lease.timeZone, world.clock.now()),
    method: 'check',
    payerName: lease.parties.find(({ role }) => role === 'tenant')?.name ?? '',
    ...details,
  });
  return paymentId;
}
