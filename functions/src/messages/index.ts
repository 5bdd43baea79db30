import type { Job } from '../core/job';
import { afterMessage } from './afterMessage';
import { afterReading } from './afterReading';

export const messagesJob: Job = { triggers: [afterMessage, afterReading] };
