import { sampleLease } from '@/dev/scenarios/sampleRecords';
import { managedRequests } from '@/domain/maintenance/queries';
import type { ScreenCase } from '../support/screens';

async function getRequestPath(world, { uid }) {
  const [request] = await world.store.list(managedRequests({ managerId: uid, status: ['in_progress'] }));
  return `/maintenance/${request.id}`;
}

const getThreadPath = async (world, manager) =>
  `/leases/${(await sampleLease(world, manager, 'Priya')).id}/messages`;
const clickButton = (name) => (page) => page.getByRole('button', { name }).click();

export default [
  { name: 'inbox-threads', as: 'manager', path: '/inbox', shows: 'Priya Raman' },
  { name: 'inbox-thread', as: 'tenant', path: getThreadPath, shows: 'side gate' },
  { name: 'inbox-requests', as: 'manager', path: '/maintenance', shows: 'Water pooling' },
  { name: 'inbox-request', as: 'manager', path: getRequestPath, shows: 'Barton Roofing' },
  {
    name: 'inbox-request-update',
    as: 'manager',
    path: getRequestPath,
    open: clickButton('Update'),
    shows: 'Update request',
  },
  {
    name: 'inbox-photo',
    as: 'tenant',
    path: getRequestPath,
    open: clickButton('View photo'),
    shows: /^Photo$/,
  },
  { name: 'inbox-new-request', as: 'tenant', path: '/maintenance/new', shows: 'Maple Duplex' },
  { name: 'inbox-notifications', as: 'manager', path: '/notifications', shows: /^New$/ },
  { name: 'inbox-notification-settings', as: 'tenant', path: '/settings/notifications', shows: 'By e-mail' },
] satisfies ScreenCase[];
