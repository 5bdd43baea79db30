import type { Page } from '@playwright/test';
import type { Actor, World } from '@/dev/world/world';
import { shareApplicationLink } from '@/domain/applications/operations';
import { applicationsOfLink, linksOfManager } from '@/domain/applications/queries';
import type { ScreenCase } from '../support/screens';

async function findLinkId(world: World, manager: Actor) {
  const [link] = await world.store.list(linksOfManager({ managerId: manager.uid }));
  if (!link) throw new Error('The sample data has no application link.');
  return link.id;
}

const getApplicationPath = (name: string) => async (world: World, manager: Actor) => {
  const linkId = await findLinkId(world, manager);
  const applications = await world.store.list(applicationsOfLink({ managerId: manager.uid, linkId }));
  return `/applications/${applications.find(({ applicantName }) => applicantName === name)?.id}`;
};

async function getSharedUrl(world: World, manager: Actor) {
  const { url } = await manager.call(shareApplicationLink, { linkId: await findLinkId(world, manager) });
  return url;
}

const getPrivateUrl = (email: string) => async (world: World) =>
  (await world.mailbox.latest(email, /^Your application/)).link;

const clickButton = (name: string) => (page: Page) => page.getByRole('button', { name }).click();

export default [
  { name: 'applications-links', as: 'manager', path: '/applications', shows: '3 applications' },
  {
    name: 'applications-compare',
    as: 'manager',
    path: async (world, manager) => `/applications/links/${await findLinkId(world, manager)}`,
    shows: 'Imani Clarke',
  },
  {
    name: 'applications-review',
    as: 'manager',
    path: getApplicationPath('Dana Whitlock'),
    shows: 'Credit score',
  },
  {
    name: 'applications-order',
    as: 'manager',
    path: getApplicationPath('Imani Clarke'),
    open: clickButton('Order screening'),
    shows: /^I certify/,
  },
  {
    name: 'applications-decline',
    as: 'manager',
    path: getApplicationPath('Cole Brandt'),
    open: clickButton('Decline'),
    shows: 'What we will send',
  },
  { name: 'applications-start', as: 'visitor', path: getSharedUrl, shows: 'E-mail me my link' },
  {
    name: 'applications-form',
    as: 'visitor',
    path: getPrivateUrl('noor@leasemoor.test'),
    shows: 'Step 1 of 4',
  },
  {
    name: 'applications-submitted',
    as: 'visitor',
    path: getPrivateUrl('imani@leasemoor.test'),
    shows: 'You have authorized screening',
  },
] satisfies ScreenCase[];
