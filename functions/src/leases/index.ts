import type { Job } from '../core/job';

export const leasesJob: Job = {};
