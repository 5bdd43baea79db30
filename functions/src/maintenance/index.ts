import type { Job } from '../core/job';

export const maintenanceJob: Job = {};
