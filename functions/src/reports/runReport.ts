import * as operations from '@/domain/reports/operations';
import { handle } from '../core/job';
import { loadReport } from './loadReport';
import { scopeOf } from './scope';

export const runReport = handle(operations.runReport, async ({ kind, ...filter }, context) =>
  loadReport(kind, await scopeOf(filter, context)),
);
