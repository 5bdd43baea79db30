import { orderScreening } from '@/domain/applications/operations';
import { applicant, invitedApplicant, openApplications } from '../scenarios/applications';
import { sampleUnit } from '../scenarios/sampleRecords';
import type { SampleStep } from './addSampleData';

const SCREENED = [
  { name: 'Dana Whitlock', email: 'dana@leasemoor.test', income: 565_000 },
  { name: 'Cole Brandt', email: 'cole+weak@leasemoor.test', income: 390_000, incomeSource: 'Self-employed' },
];

const addApplications: SampleStep = async (world, manager) => {
  const unit = await sampleUnit(world, manager, 'Alder Row', 'Unit 4');
  const linkId = await openApplications(manager, unit.id, 165_000);
  for (const details of SCREENED) {
    const { applicationId } = await applicant(world, manager, linkId, details);
    await manager.call(orderScreening, { applicationId, certified: true });
  }
  await applicant(world, manager, linkId, {
    name: 'Imani Clarke',
    email: 'imani@leasemoor.test',
    income: 510_000,
    incomeSource: 'Travis County Library',
  });
  await invitedApplicant(world, manager, linkId, { name: 'Noor Haddad', email: 'noor@leasemoor.test' });
};

export default addApplications;
