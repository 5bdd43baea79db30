import type { Job } from '../core/job';

export const paymentsJob: Job = {};
