import { randomUUID } from 'node:crypto';
import { addLessor, updateLessor } from '@/domain/properties/operations';
import { addProperty } from '../scenarios/properties';
import type { SampleStep } from './addSampleData';
import { LOGINS } from './logins';

const unitsAt = (marketRent: number, ...labels: string[]) => labels.map((label) => ({ label, marketRent }));

const addProperties: SampleStep = async (world, manager) => {
  await manager.call(updateLessor, {
    ...LOGINS.manager,
    lessorId: manager.uid,
    phone: '(512) 555-0142',
    noticeAddress: '900 Congress Avenue, Suite 210, Austin, TX 78701',
    country: 'US',
  });
  const { lessorId } = await manager.call(addLessor, {
    requestId: randomUUID(),
    name: 'Bluebonnet Holdings LLC',
    email: 'office@bluebonnet.test',
    phone: '(512) 555-0177',
    noticeAddress: '2200 Barton Springs Road, Austin, TX 78746',
    country: 'US',
  });

  const portfolio: Parameters<typeof addProperty>[2][] = [
    { name: 'Maple Duplex', purchasePrice: 41_500_000, units: unitsAt(145_000, 'Unit A', 'Unit B') },
    {
      name: 'Juniper House',
      assetType: 'home',
      address: '77 Juniper Lane, Round Rock, TX 78664',
      units: unitsAt(235_000, ''),
    },
    {
      name: 'Foundry Offices',
      assetType: 'office',
      address: '310 Comal Street, Austin, TX 78702',
      lessorId,
      units: unitsAt(380_000, 'Suite 100', 'Suite 200'),
    },
    {
      name: 'Skyhawk 172',
      assetType: 'aircraft',
      identifier: 'N172LM',
      lessorId,
      purchasePrice: 18_900_000,
      units: unitsAt(290_000, ''),
    },
  ];
  for (const details of portfolio) await addProperty(world, manager, details);
};

export default addProperties;
