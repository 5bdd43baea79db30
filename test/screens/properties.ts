import { propertiesByName } from '@/domain/properties/queries';
import type { ScreenCase } from '../support/screens';

async function getDuplexPath(world, manager) {
  const [{ id }] = await world.store.list(
    propertiesByName({ ownerId: manager.uid, searchTerms: 'maple duplex' }),
  );
  return `/properties/${id}`;
}

export default [
  { name: 'properties', as: 'manager', path: '/properties', shows: / a month/ },
  { name: 'property-new', as: 'newcomer', path: '/properties/new', shows: 'Sam Okafor (you)' },
  { name: 'property', as: 'manager', path: getDuplexPath, shows: 'Unit B' },
  {
    name: 'property-edit',
    as: 'manager',
    path: async (world, manager) => `${await getDuplexPath(world, manager)}/edit`,
    shows: 'Morgan Hale (you)',
  },
  { name: 'owners', as: 'manager', path: '/owners', shows: 'Bluebonnet Holdings' },
  { name: 'owner', as: 'manager', path: async (_, { uid }) => `/owners/${uid}`, shows: 'Maple Duplex' },
] satisfies ScreenCase[];
