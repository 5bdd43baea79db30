import { sampleLease } from '@/dev/scenarios/sampleRecords';
import type { Actor, World } from '@/dev/world/world';
import { attemptsOnLease } from '@/domain/payments/queries';
import type { ScreenCase } from '../support/screens';

const resolveTenantPath = (route: string) => async (world: World, manager: Actor) =>
  `/leases/${(await sampleLease(world, manager, 'Priya')).id}/${route}`;

async function resolveReceiptPath(world: World, manager: Actor) {
  const { id: leaseId } = await sampleLease(world, manager, 'Priya');
  const [attempt] = await world.store.list(attemptsOnLease({ leaseId, status: 'succeeded' }));
  return `/leases/${leaseId}/pay?attempt=${attempt?.id}`;
}

export default [
  { name: 'pay-form', as: 'tenant', path: resolveTenantPath('pay'), shows: 'Your full balance' },
  { name: 'pay-receipt', as: 'tenant', path: resolveReceiptPath, shows: 'Applied to' },
  { name: 'pay-autopay', as: 'tenant', path: resolveTenantPath('autopay'), shows: 'I authorize' },
  { name: 'payouts', as: 'manager', path: '/payouts', shows: 'Not started' },
  { name: 'payouts-ready', as: 'manager', path: async (_, { uid }) => `/payouts/${uid}`, shows: 'Arrived' },
  {
    name: 'payouts-invited',
    as: 'manager',
    path: async (world, manager) => `/payouts/${(await sampleLease(world, manager, 'Northlight')).lessorId}`,
    shows: 'Link sent',
  },
  {
    name: 'payouts-link',
    as: 'visitor',
    path: async (world) => (await world.mailbox.latest('office@bluebonnet.test', /payouts/)).link,
    shows: 'Add a bank account',
  },
  { name: 'pay-return', as: 'visitor', path: '/return', shows: 'Open the app' },
  { name: 'plan-free', as: 'newcomer', path: '/plan', shows: 'Need only a few more?' },
  { name: 'plan-pro', as: 'manager', path: '/plan', shows: 'Manage subscription' },
] satisfies ScreenCase[];
