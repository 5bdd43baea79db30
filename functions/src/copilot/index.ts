import type { Job } from '../core/job';

export const copilotJob: Job = {};
