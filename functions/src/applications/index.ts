import type { Job } from '../core/job';

export const applicationsJob: Job = {};
