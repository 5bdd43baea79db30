import { propertiesByName } from '@/domain/properties/queries';
import type { ScreenCase } from '../support/screens';

async function duplex(world, manager) {
  const [{ id }] = await world.store.list(
    propertiesByName({ ownerId: manager.uid, searchTerms: 'maple duplex' }),
  );
  return `/properties/${id}`;
}
const press = (name) => (page) => page.getByRole('button', { name }).click();

export default [
  { name: 'properties', as: 'manager', path: '/properties', shows: / a month/ },
  { name: 'property-new', as: 'newcomer', path: '/properties/new', shows: 'Sam Okafor (you)' },
  {
    name: 'property-place',
    as: 'newcomer',
    path: '/properties/new',
    open: press(/^State/),
    shows: 'Alabama',
  },
  { name: 'property', as: 'manager', path: duplex, shows: 'Unit B' },
  {
    name: 'property-menu',
    as: 'manager',
    path: duplex,
    open: press('More actions'),
    shows: 'Delete property',
  },
  { name: 'property-unit', as: 'manager', path: duplex, open: press('Add unit'), shows: 'New unit' },
  {
    name: 'property-edit',
    as: 'manager',
    path: async (world, manager) => `${await duplex(world, manager)}/edit`,
    shows: 'Morgan Hale (you)',
  },
  { name: 'owners', as: 'manager', path: '/owners', shows: 'Bluebonnet Holdings' },
  { name: 'owner', as: 'manager', path: async (_, { uid }) => `/owners/${uid}`, shows: 'Maple Duplex' },
  { name: 'owner-new', as: 'manager', path: '/owners', open: press('Add owner'), shows: 'Legal name' },
] satisfies ScreenCase[];
