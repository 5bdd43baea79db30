import { electronicRecordsDisclosures, type Consent } from '../signing/consent';
import { formatDate } from '../values/dates';
import { listOf } from '../values/text';
import { isAdverseAction } from './decide';
import { checksFor } from './localRules';
import type { Application, Decision, Offer } from './records';
import type { Agency, Report } from './report';

export function screeningAuthorization(offer: Offer, agency: Agency | null): Consent {
  const readers = listOf([...new Set([offer.lessorName, offer.manager.name])]);
  const source = agency?.name ?? 'a consumer reporting agency';
  return {
    disclosures: electronicRecordsDisclosures('application', offer.manager),
    statement: `I authorize ${readers} to obtain reports on my ${listOf(checksFor(offer))} history from ${source}, only to consider my application for ${offer.title}. I agree to sign this and to receive notices about it electronically.`,
  };
}

export const WITHDRAWAL =
  'I withdraw my authorization. No report may be ordered from now on, but one already ordered is not recalled.';

/** The permissible purpose that 15 U.S.C. § 1681b(f) has the user of a report certify. */
export const purposeCertification = ({ applicantName, offer }: Application) =>
  `I certify that ${applicantName} has applied to lease ${offer.title} and has authorized this report, and that I will use it only to decide that application.`;

function scoreParagraphs({ agency, date, score, scoreRange, scoreFactors }: Report) {
  if (score === null) return [];
  const factors = scoreFactors.split(/\s*\n\s*/).join('; ');
  return [
    `Your credit score was ${score}, on a scale of ${scoreRange}. ${agency.name} provided it, and it was made on ${formatDate(date)}.`,
    ...(factors ? [`What lowered it most: ${factors}`] : []),
  ];
}

/** What 15 U.S.C. § 1681m(a) has an applicant told when a report counted against them. */
const rightsParagraphs = (report: Report) => [
  `This decision was based in whole or in part on a consumer report from ${report.agency.name}, ${report.agency.address}, phone ${report.agency.phone}.`,
  'That agency did not make the decision and cannot tell you why it was made.',
  'You have the right to a free copy of your report if you ask the agency within 60 days of receiving this notice. You also have the right to dispute with the agency anything in it that is inaccurate or incomplete.',
  ...scoreParagraphs(report),
];

const OUTCOMES = {
  approved: 'has been approved. The lease will come by e-mail for you to sign.',
  conditional: 'has been approved on these conditions:',
  declined: 'has been declined.',
};

/** The letter to the applicant. When a report counted against them, it is the adverse action notice. */
export function decisionLetter(offer: Offer, decision: Decision, result: Report | null) {
  const { outcome, message } = decision;
  const report = isAdverseAction(decision) ? result : null;
  return {
    heading: report ? 'Notice of adverse action' : 'A decision on your application',
    paragraphs: [
      `Your application to ${offer.lessorName} for ${offer.title} ${OUTCOMES[outcome]}`,
      ...(message ? [message] : []),
      ...(report ? rightsParagraphs(report) : []),
      `If you have questions, write to ${offer.manager.name} at ${offer.manager.email}.`,
    ],
  };
}
