import { leasesByActivity } from '@/domain/leases/queries';
import { chooseFromMenu, pickOption } from '../support/fields';
import type { ScreenCase } from '../support/screens';
import { fill, press } from '../support/wizard';

const at = (filters, path) => async (world, manager) => {
  const [lease] = await world.store.list(leasesByActivity({ managerId: manager.uid, ...filters }), {
    limit: 1,
  });
  return path(lease);
};
const DRAFT = { searchTerms: 'dean street' };
const draft = (rest = '') => at(DRAFT, ({ id }) => `/leases/${id}${rest}`);
const step = (name, shows) => ({ name: `wizard-${name}`, path: draft(`/answers?step=${name}`), shows });

const cases: Omit<ScreenCase, 'as'>[] = [
  { name: 'list', path: '/leases?status=draft', shows: 'Nadia Haddad' },
  { name: 'wizard-start', path: '/leases/new', shows: 'Add a property' },
  {
    name: 'wizard-asset',
    path: at(DRAFT, ({ propertyId }) => `/leases/new?propertyId=${propertyId}`),
    shows: 'Year built',
  },
  step('jurisdiction', 'New York rules'),
  step('parties', 'Tenant 2'),
  step('term', '2 years'),
  step('rent', 'Due day of the month'),
  { ...step('deposit', 'Past a local limit'), open: (page) => fill(page, { 'Security deposit': '4,000' }) },
  step('fees', 'Grace period'),
  step('rules', 'Pets allowed'),
  step('special', 'Special terms'),
  { name: 'wizard-summary', path: draft('/answers'), shows: 'Your answers' },
  {
    name: 'renewal',
    path: at({ status: ['active'] }, ({ id }) => `/leases/new?renews=${id}`),
    shows: 'Filled in from the current lease',
  },
  { name: 'draft', path: draft(), shows: 'Before you send' },
  { name: 'active', path: at({ status: ['active'] }, ({ id }) => `/leases/${id}`), shows: 'Messages' },
  {
    name: 'official-text',
    path: draft(),
    open: (page) => page.getByRole('button', { name: 'Paste text' }).first().click(),
    shows: 'The law prescribes these words',
  },
  { name: 'document', path: draft('/document'), shows: 'Key terms' },
  { name: 'editor', path: draft('/edit'), shows: 'Key terms' },
  { name: 'edit-section', path: draft('/edit?section=sprinklers'), shows: 'The law requires this section' },
  {
    name: 'add-section',
    path: draft('/edit'),
    open: (page) => press(page, 'Add section'),
    shows: 'Place after',
  },
  { name: 'redline', path: draft('/compare?from=1'), shows: 'Bicycles' },
  {
    name: 'save-template',
    path: draft('/document'),
    open: (page) => chooseFromMenu(page, 'Save as template'),
    shows: 'Template name',
  },
  { name: 'templates', path: '/templates', shows: 'Brooklyn apartment' },
  {
    name: 'existing',
    path: '/leases/existing',
    open: (page) => pickOption(page, 'Property', 'Juniper House'),
    shows: 'Opening balance',
  },
];

export default cases.map((screen): ScreenCase => ({
  ...screen,
  name: `leases-${screen.name}`,
  as: 'manager',
}));
