import { addMonths, dayIn, monthOf } from '@/domain/values/dates';
import { draftLease } from '../scenarios/leases';
import { addProperty } from '../scenarios/properties';
import { sampleUnit } from '../scenarios/sampleRecords';
import { sendLease, signAs, signedLease } from '../scenarios/signing';
import type { SampleStep } from './addSampleData';

const addSignings: SampleStep = async (world, manager) => {
  const units = ['1', '2', '3', '4'].map((number) => ({ label: `Unit ${number}`, marketRent: 165_000 }));
  await addProperty(world, manager, {
    name: 'Alder Row',
    address: '58 Alder Street, Austin, TX 78704',
    units,
  });
  const terms = { startDate: addMonths(dayIn(monthOf(world.clock.now()), 1), 2), rentAmount: 165_000 };

  async function draftFor(label: string, name: string, email: string) {
    const { id: unitId } = await sampleUnit(world, manager, 'Alder Row', label);
    return (await draftLease(world, manager, { unitId, terms, tenants: [{ name, email }] })).lease;
  }

  await signedLease(world, manager, await draftFor('Unit 1', 'Zoë Łęcka', 'zoe@leasemoor.test'));
  await sendLease(world, manager, await draftFor('Unit 2', 'Amara Nwosu', 'amara@leasemoor.test'));
  const { request, signers } = await sendLease(
    world,
    manager,
    await draftFor('Unit 3', 'Felix Ortega', 'felix@leasemoor.test'),
  );
  for (const signer of signers) if (!signer.inApp) await signAs(world, request, signer);
};

export default addSignings;
