import { randomUUID } from 'node:crypto';
import type { InputOf } from '@/domain/data/operation';
import {
  finishAutopay,
  finishPayment,
  startAutopay,
  startPayment,
  startPayoutSetup,
} from '@/domain/payments/operations';
import { paymentAttempts, payoutAccounts } from '@/domain/payments/records';
import type { Control } from '../standIns/stripe/controls';
import type { Charge } from '../standIns/stripe/objects';
import type { Actor, World } from '../world/world';
import { newManager } from './account';
import { activeLease } from './rent';
import { joinedTenant } from './tenants';

export const CARDS = {
  good: '4242424242424242',
  declined: '4000000000000002',
  needsHolder: '4000002760003184',
};
export const BANK_ACCOUNTS = { good: '000123456789', noFunds: '000222222227', closed: '000111111113' };

/** Fills in one of the payment service's pages, as a browser would. */
export const submitHostedPage = (url: string, fields: Record<string, string>) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

/** The payment service's side of one owner's account. */
export async function serviceFor(world: World, lessorId: string) {
  const { accountRef } = await world.store.require(payoutAccounts, lessorId);
  const control = <Reply = { id: string }>(name: Control, id = '', amount?: number) =>
    world.desk<Reply>(`/stripe/${accountRef}/${name}`, { id, amount });
  const onLastCharge = async (name: Control, amount?: number) =>
    control(name, (await control<Charge[]>('charges')).at(-1)?.id, amount);
  return { accountRef, control, onLastCharge };
}

export async function setUpPayouts(world: World, manager: Actor, lessorId = manager.uid) {
  const { url } = await manager.call(startPayoutSetup, { lessorId, returnTo: 'web' });
  await submitHostedPage(url, { stage: 'active' });
  return serviceFor(world, lessorId);
}

/** A tenant who owes this month's rent to an owner who can be paid online. */
export async function payableLease(world: World, details?: Parameters<typeof activeLease>[2]) {
  const manager = await newManager(world);
  const lease = await activeLease(world, manager, details);
  const [tenant, service] = await Promise.all([
    joinedTenant(world, manager, lease.id),
    setUpPayouts(world, manager),
  ]);
  return { manager, lease, tenant, service };
}

type Choice = Partial<InputOf<typeof startPayment>>;

const railOf = (number: string) => (Object.values(CARDS).includes(number) ? 'card' : 'ach');

export const openCheckout = (tenant: Actor, leaseId: string, choice: Choice = {}) =>
  tenant.call(startPayment, {
    leaseId,
    requestId: randomUUID(),
    toward: 'balance',
    part: null,
    rail: 'card',
    returnTo: 'web',
    ...choice,
  });

/** Pays at checkout and comes back. Returns the attempt as it then stands. */
export async function payOnline(
  world: World,
  tenant: Actor,
  leaseId: string,
  number = CARDS.good,
  choice: Choice = {},
) {
  const { url, attemptId } = await openCheckout(tenant, leaseId, { rail: railOf(number), ...choice });
  await submitHostedPage(url, { number });
  await tenant.call(finishPayment, { attemptId });
  return world.store.require(paymentAttempts, attemptId);
}

export async function turnOnAutopay(tenant: Actor, leaseId: string, limit: number, number = CARDS.good) {
  const { url } = await tenant.call(startAutopay, {
    leaseId,
    rail: railOf(number),
    limit,
    agreed: true,
    returnTo: 'web',
  });
  await submitHostedPage(url, { number });
  await tenant.call(finishAutopay, { leaseId });
}
