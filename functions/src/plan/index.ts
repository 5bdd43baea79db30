import type { Job } from '../core/job';

export const planJob: Job = {};
