import { randomUUID } from 'node:crypto';
import { calculate } from '@/domain/calculators/calculators';
import { calcResults, type CalcResult } from '@/domain/calculators/records';
import { findSampleProperty } from '../scenarios/reports';
import type { SampleStep } from './addSampleData';

const CALCULATIONS: Pick<CalcResult, 'kind' | 'inputs'>[] = [
  { kind: 'roi', inputs: { annualRent: 34_800_00, annualExpenses: 9200_00, purchasePrice: 415_000_00 } },
  { kind: 'renewal', inputs: { rent: 1450_00, increasePercent: 4 } },
];

const addCalculations: SampleStep = async (world, manager) => {
  const { id: propertyId, ownerId, currency } = await findSampleProperty(world, manager, 'Maple Duplex');
  await world.store.transact((tx) => {
    for (const { kind, inputs } of CALCULATIONS) {
      const result = calculate(kind, inputs, currency, 'en-US');
      if (!result.ok) throw new Error(`Invalid sample inputs for calculator "${kind}": ${result.problem}`);
      const output = { value: result.value.value };
      const createdAt = world.clock.now();
      tx.create(calcResults, {
        id: randomUUID(),
        ownerId,
        propertyId,
        kind,
        currency,
        inputs,
        output,
        createdAt,
      });
    }
  });
};

export default addCalculations;
