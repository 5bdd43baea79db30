import * as operations from '@/domain/applications/operations';
import { handle } from '../core/job';

export const getScreeningAgency = handle(operations.getScreeningAgency, (_, { services }) =>
  Promise.resolve({ name: services.screening?.agency.name ?? null }),
);
