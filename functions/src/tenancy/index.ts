import type { Job } from '../core/job';

export const tenancyJob: Job = {};
