import type { Job } from '../core/job';
import { exportReport } from './exportReport';
import { listRentRoll } from './listRentRoll';
import { runReport } from './runReport';

export const reportsJob: Job = { handlers: [runReport, listRentRoll, exportReport] };
