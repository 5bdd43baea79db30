import type { Job } from '../core/job';

export const privacyJob: Job = {};
