import { sampleUnit } from '@/dev/scenarios/sampleRecords';
import { SAMPLE_ROLL } from '@/domain/imports/sampleRoll';
import { chooseRentRoll, previewRentRoll } from '../support/imports';
import type { ScreenCase } from '../support/screens';

const INCOMPLETE_ROLL = 'Apt,Name,Rent/mo,Lease ends,Notes\n1,Ana Ruiz,"$1,200",01/02/2028,Has a cat';
const ROLL_WITH_PROBLEM = `${SAMPLE_ROLL.replace('1350.50', 'TBD')}Total,,,,,,,,4560.50`;

async function openDetailsStep(page) {
  await chooseRentRoll(page, INCOMPLETE_ROLL);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function getExistingLeasePath(world, manager) {
  const { propertyId, id } = await sampleUnit(world, manager, 'Maple Duplex', 'Unit B');
  return `/leases/existing?propertyId=${propertyId}&unitId=${id}`;
}

export default [
  { name: 'tenancy-import-file', as: 'newcomer', path: '/import', shows: 'Choose a CSV file' },
  {
    name: 'tenancy-import-columns',
    as: 'newcomer',
    path: '/import',
    open: (page) => chooseRentRoll(page, INCOMPLETE_ROLL),
    shows: 'Not imported',
  },
  {
    name: 'tenancy-import-details',
    as: 'newcomer',
    path: '/import',
    open: openDetailsStep,
    shows: 'Which day is',
  },
  {
    name: 'tenancy-import-preview',
    as: 'newcomer',
    path: '/import',
    open: (page) => previewRentRoll(page, ROLL_WITH_PROBLEM),
    shows: 'Ana Ruiz',
  },
  { name: 'tenancy-existing-lease', as: 'manager', path: getExistingLeasePath, shows: 'Full name' },
  { name: 'tenancy-my-data', as: 'manager', path: '/settings/data', shows: 'What stays' },
  {
    name: 'tenancy-confirm-deletion',
    as: 'tenant',
    path: '/settings/data',
    open: (page) => page.getByRole('button', { name: 'Delete my data' }).click(),
    shows: 'What happens next',
  },
] satisfies ScreenCase[];
