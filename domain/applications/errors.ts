import type { ErrorWords } from '../errors/words';

export const applicationsErrors = {
  application_link_dead: 'This link no longer works. Ask whoever sent it for a new one.',
  applications_already_open: 'This unit already has an open application link.',
  applications_closed: 'Applications for this rental have closed.',
  prescribed_form: ({ rule }) => `${rule}, so Leasemoor cannot take applications for this property.`,
  application_not_submitted: 'The applicant has not submitted this application yet.',
  application_submitted: 'This application has already been submitted.',
  application_decided: 'This application has already been decided.',
  application_not_approved: 'Approve this application before making it a lease.',
  no_consent: 'The applicant has not authorized screening.',
  report_received: 'The agency has already sent its report, which cannot be replaced.',
  no_screening_service: 'No screening service is connected. Record a report that you obtained elsewhere.',
  no_report: 'Record the report first, so that the notice can name the agency that made it.',
} satisfies ErrorWords;
