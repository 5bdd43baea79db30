import type { Job } from '../core/job';

export const signingJob: Job = {};
