import { tokensByExpiry } from '@/domain/applications/queries';
import { deleteMatching } from '../core/deleteMatching';
import type { Job } from '../core/job';
import { authorizeScreening } from './authorizeScreening';
import { closeApplications } from './closeApplications';
import { convertApplication } from './convertApplication';
import { decideApplication } from './decideApplication';
import { getScreeningAgency } from './getScreeningAgency';
import { inviteApplicant } from './inviteApplicant';
import { decisionMail, privateLinkMail } from './mail';
import { openApplicationLink } from './openApplicationLink';
import { openApplications } from './openApplications';
import { orderScreening } from './orderScreening';
import { recordReport } from './recordReport';
import { saveApplication } from './saveApplication';
import { screeningCallback } from './screeningCallback';
import { shareApplicationLink } from './shareApplicationLink';
import { startApplication } from './startApplication';
import { submitApplication } from './submitApplication';
import { withdrawAuthorization } from './withdrawAuthorization';

export const applicationsJob: Job = {
  handlers: [
    authorizeScreening,
    closeApplications,
    convertApplication,
    decideApplication,
    getScreeningAgency,
    inviteApplicant,
    openApplicationLink,
    openApplications,
    orderScreening,
    recordReport,
    saveApplication,
    shareApplicationLink,
    startApplication,
    submitApplication,
    withdrawAuthorization,
  ],
  deliveries: [privateLinkMail, decisionMail],
  webhooks: [screeningCallback],
  tasks: [({ store, now }) => deleteMatching(store, tokensByExpiry({}, { below: now }))],
};
