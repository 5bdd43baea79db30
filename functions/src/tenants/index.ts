import type { Job } from '../core/job';

export const tenantsJob: Job = {};
