import type { Job } from '../core/job';
import { importRows } from './importRows';

export const importsJob: Job = { handlers: [importRows] };
