import type { Job } from '../core/job';
import { afterRequest } from './afterRequest';
import { updateMaintenance } from './updateMaintenance';

export const maintenanceJob: Job = { handlers: [updateMaintenance], triggers: [afterRequest] };
