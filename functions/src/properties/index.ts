import type { Job } from '../core/job';
import { createProperty } from './createProperty';

export const propertiesJob: Job = { handlers: [createProperty] };
