import type { Page } from '@playwright/test';
import { expensesByDate } from '@/domain/reports/queries';
import type { ScreenCase } from '../support/screens';

const selectReport = (name: string) => (page: Page) => page.getByRole('radio', { name }).click();
const clickButton = (name: string | RegExp) => (page: Page) =>
  page.getByRole('button', { name }).first().click();

async function getExpensePath(world, manager) {
  const [{ id }] = await world.store.list(expensesByDate({ ownerId: manager.uid }), { limit: 1 });
  return `/expenses/${id}`;
}

export default [
  { name: 'reports-empty', as: 'newcomer', path: '/reports', shows: 'Nothing to report yet' },
  { name: 'reports-income', as: 'manager', path: '/reports', shows: 'By month' },
  {
    name: 'reports-statement',
    as: 'manager',
    path: '/reports',
    open: selectReport('Statement'),
    shows: 'Total income',
  },
  {
    name: 'reports-rent-roll',
    as: 'manager',
    path: '/reports',
    open: selectReport('Rent roll'),
    shows: 'Owen Fitzgerald',
  },
  {
    name: 'reports-export',
    as: 'manager',
    path: '/reports',
    open: clickButton('Export'),
    shows: 'Export PDF',
  },
  { name: 'expenses-list', as: 'manager', path: '/expenses', shows: 'Maple Duplex' },
  { name: 'expenses-new', as: 'manager', path: '/expenses/new', shows: 'Date paid' },
  {
    name: 'expenses-edit',
    as: 'manager',
    path: getExpensePath,
    shows: 'Edit expense',
  },
  { name: 'calculators-list', as: 'manager', path: '/calculators', shows: '6.17%' },
  {
    name: 'calculators-saved',
    as: 'manager',
    path: '/calculators',
    open: clickButton(/6\.17%/),
    shows: 'How it adds up',
  },
  {
    name: 'calculators-late-fee',
    as: 'manager',
    path: '/calculators/late-fee',
    open: (page) => page.getByRole('textbox', { name: 'Rent', exact: true }).fill('1450'),
    shows: '$72.50',
  },
] satisfies ScreenCase[];
