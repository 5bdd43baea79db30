import * as operations from '@/domain/applications/operations';
import { withRecordedReport } from '@/domain/applications/screening';
import { handle } from '../core/job';
import { beginScreening } from './beginScreening';

export const recordReport = handle(operations.recordReport, async ({ applicationId, report }, context) => {
  await beginScreening(context, applicationId, (application) => withRecordedReport(application, report));
});
