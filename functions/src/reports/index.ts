import type { Job } from '../core/job';

export const reportsJob: Job = {};
