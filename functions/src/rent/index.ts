import type { Job } from '../core/job';

export const rentJob: Job = {};
