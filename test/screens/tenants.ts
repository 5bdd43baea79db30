import { sampleLease } from '@/dev/scenarios/sampleRecords';
import { tenantsByName } from '@/domain/tenants/queries';
import { chooseFromMenu } from '../support/fields';
import type { ScreenCase } from '../support/screens';

async function uninvited(world, manager) {
  const [{ id }] = await world.store.list(tenantsByName({ managerId: manager.uid, userId: null }));
  return `/tenants/${id}`;
}

export default [
  { name: 'home', as: 'manager', path: '/', shows: 'Collected this month' },
  { name: 'home-empty', as: 'newcomer', path: '/', shows: 'Add your first property' },
  { name: 'home-ending', as: 'manager', path: '/ending-soon', shows: 'In the next 60 days' },
  { name: 'tenants', as: 'manager', path: '/tenants', shows: 'Not invited' },
  { name: 'tenant', as: 'manager', path: uninvited, shows: 'Get a code' },
  {
    name: 'tenant-edit',
    as: 'manager',
    path: uninvited,
    open: (page) => chooseFromMenu(page, 'Edit contact details'),
    shows: 'Edit tenant',
  },
  { name: 'tenant-home', as: 'tenant', path: '/', shows: 'Request maintenance' },
  { name: 'tenant-documents', as: 'tenant', path: '/my-lease', shows: 'Starts' },
  {
    name: 'tenant-lease',
    as: 'tenant',
    path: async (world, manager) => `/my-lease/${(await sampleLease(world, manager, 'Priya')).id}`,
    shows: 'reports damage promptly',
  },
  { name: 'tenant-none', as: 'newcomer', path: '/renting', shows: 'No lease here yet' },
  { name: 'tenant-join', as: 'tenant', path: '/welcome', shows: 'Invite code' },
] satisfies ScreenCase[];
