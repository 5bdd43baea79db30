import type { Job } from '../core/job';

export const importsJob: Job = {};
