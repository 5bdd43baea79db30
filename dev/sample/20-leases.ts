import { withValues } from '@/domain/drafting/answers';
import { changeAnswers, editLease } from '@/domain/leases/operations';
import { lastDayAfter } from '@/domain/leases/termLength';
import { addMonths, dayIn, monthOf } from '@/domain/values/dates';
import { allowAi, draftLease } from '../scenarios/leases';
import { saveTemplate } from '../scenarios/templates';
import type { SampleStep } from './addSampleData';

const addLeases: SampleStep = async (world, manager) => {
  await allowAi(world, manager);
  const startDate = addMonths(dayIn(monthOf(world.clock.now()), 1), 1);
  const { lease, version, drafting } = await draftLease(world, manager, {
    property: {
      name: 'Dean Street Brownstone',
      address: '212 Dean Street, Brooklyn, NY 11217',
      jurisdiction: 'US-NY',
      timeZone: 'America/New_York',
      units: [{ label: 'Garden floor', marketRent: 200_000 }],
    },
    tenants: [
      { name: 'Nadia Haddad', email: 'nadia@leasemoor.test' },
      { name: 'Theo Lindqvist', email: 'theo@leasemoor.test' },
    ],
    values: {
      startDate,
      rentAmount: 200_000,
      yearBuilt: 1899,
      buildingUnits: 3,
      specialTerms:
        'tenant can grow vegetables in the back garden\nlandlord has to repaint the kitchen before move-in',
    },
    useAi: true,
    ready: false,
  });
  const { versionId } = await manager.call(editLease, {
    versionId: version.id,
    edit: { kind: 'add', title: 'Bicycles', text: 'Tenant may keep two bicycles under the front stoop.' },
  });
  await manager.call(changeAnswers, {
    versionId,
    answers: withValues(drafting.answers, { rentAmount: 205_000 }),
  });
  await saveTemplate(world, lease.id, 'Brooklyn apartment');

  await draftLease(world, manager, {
    property: {
      name: 'Mill Square',
      assetType: 'retail',
      address: '35 Mill Square, Austin, TX 78703',
      units: [{ label: 'Suite 12', marketRent: 500_000 }],
    },
    tenants: [{ name: 'Larkspur Coffee LLC', email: 'larkspur@leasemoor.test' }],
    values: { startDate, endDate: lastDayAfter(startDate, 60), tradeName: 'Larkspur Coffee' },
    ready: false,
  });
  await draftLease(world, manager, {
    property: {
      name: 'Second Wind',
      assetType: 'boat',
      identifier: 'ABC12345L819',
      units: [{ label: '', marketRent: 380_000 }],
    },
    tenants: [{ name: 'Ingrid Solberg', email: 'ingrid@leasemoor.test' }],
    values: { startDate, endDate: lastDayAfter(startDate, 4) },
    ready: false,
  });
};

export default addLeases;
