import { uniqueEmail } from '@/dev/scenarios/account';
import type { ScreenCase } from '../support/screens';

async function freshLink(world) {
  return (await world.signInMail(uniqueEmail('dana'))).link;
}

export default [
  { name: 'sign-in', as: 'visitor', path: '/sign-in', shows: 'Send me a link' },
  { name: 'sign-in-link', as: 'visitor', path: freshLink, shows: 'Continue as' },
  { name: 'sign-in-expired', as: 'visitor', path: '/sign-in/link#spent', shows: 'Link expired' },
  {
    name: 'role-setup',
    as: 'visitor',
    path: freshLink,
    open: (page) => page.getByRole('button', { name: 'Sign in' }).click(),
    shows: 'Set up your account',
  },
  { name: 'not-found', as: 'visitor', path: '/nowhere', shows: 'Page not found' },
  { name: 'privacy-notice', as: 'visitor', path: '/privacy', shows: 'What we keep' },
  { name: 'terms', as: 'visitor', path: '/terms', shows: 'Not legal advice' },
  { name: 'more', as: 'manager', path: '/more', shows: 'Contacts and invitations' },
  { name: 'settings', as: 'manager', path: '/settings', shows: /^Pro$/ },
  {
    name: 'settings-profile',
    as: 'manager',
    path: '/settings',
    open: (page) => page.getByRole('button', { name: /Morgan Hale/ }).click(),
    shows: 'Edit profile',
  },
  {
    name: 'help',
    as: 'manager',
    path: '/help',
    open: (page) => page.getByRole('button', { name: /legal advice/ }).click(),
    shows: 'starting point',
  },
] satisfies ScreenCase[];
