import { leasesByActivity } from '@/domain/leases/queries';
import { pickOption } from '../support/fields';
import type { ScreenCase } from '../support/screens';
import { fillFields } from '../support/controls';

const getLeasePath =
  (filters, suffix = '') =>
  async (world, manager) => {
    const [lease] = await world.store.list(leasesByActivity({ managerId: manager.uid, ...filters }), {
      limit: 1,
    });
    return `/leases/${lease.id}${suffix}`;
  };
const getDraftPath = (suffix = '') => getLeasePath({ searchTerms: 'dean street' }, suffix);

const cases: Omit<ScreenCase, 'as'>[] = [
  { name: 'list', path: '/leases', shows: 'Nadia Haddad' },
  { name: 'wizard-start', path: '/leases/new', shows: 'Alder Row' },
  { name: 'wizard-parties', path: getDraftPath('/answers?step=parties'), shows: 'Tenant 2' },
  {
    name: 'wizard-deposit',
    path: getDraftPath('/answers?step=deposit'),
    open: (page) => fillFields(page, { 'Security deposit': '4,000' }),
    shows: 'Past a local limit',
  },
  { name: 'wizard-rules', path: getDraftPath('/answers?step=rules'), shows: 'Pets allowed' },
  { name: 'wizard-summary', path: getDraftPath('/answers'), shows: 'Your answers' },
  { name: 'draft', path: getDraftPath(), shows: 'Before you send' },
  { name: 'active', path: getLeasePath({ status: ['active'] }), shows: 'Messages' },
  { name: 'document', path: getDraftPath('/document'), shows: 'Key terms' },
  {
    name: 'edit-section',
    path: getDraftPath('/edit?section=sprinklers'),
    shows: 'The law requires this section',
  },
  { name: 'redline', path: getDraftPath('/compare?from=1'), shows: 'Bicycles' },
  { name: 'send', path: getDraftPath('/send'), shows: 'things left to do' },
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
