import { billedLease } from '@/dev/scenarios/rent';
import { incomeReceived } from '@/domain/rent/queries';
import { ledgers } from '@/domain/rent/records';

/** How a lease's money stands as stored, with the status of each payment. */
export async function figuresOf(world, { id, managerId, currency }) {
  const [{ billing }, { entries }, { income }] = await Promise.all([
    billedLease(world, id),
    world.store.require(ledgers, id),
    world.store.totals(incomeReceived({ managerId, currency })),
  ]);
  const { balance, processing, depositHeld } = billing;
  const payments = entries.filter(({ kind }) => kind === 'payment').map(({ status }) => status);
  return { balance, processing, depositHeld, income, payments };
}

/** Moves to midday at the property, and runs the hourly job. */
export function runJobOn(world, date) {
  world.clock.set(`${date}T18:00:00Z`);
  return world.runJob();
}
