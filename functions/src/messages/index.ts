import type { Job } from '../core/job';

export const messagesJob: Job = {};
