import { makePro } from '../scenarios/plan';
import type { SampleStep } from './addSampleData';

const step: SampleStep = async (world, manager) => {
  await makePro(world, manager);
};

export default step;
