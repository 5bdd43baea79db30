import { lettered, type Clause } from '../../clauses/clause';
import { namesOf } from '../../clauses/phrases';
import type { Reminder } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { tidyIdentifier } from '../../drafting/questions/asset';
import { tenants } from '../../drafting/questions/parties';
import { startDate } from '../../drafting/questions/term';
import { addDays, later, type CalendarDate } from '../../values/dates';
import { listOf } from '../../values/text';
import * as asked from './questions';

const REGISTRY =
  'Aircraft Registration Branch, Attn: Technical Section, P.O. Box 25724, Oklahoma City, OK 73125';
export const FILING_CITE = '14 CFR 91.23(c)';

const faaFilings: Clause = {
  id: 'faa-filings',
  title: 'Notifying the FAA',
  when: asked.needsTruthInLeasing,
  paragraphs: (draft) => [
    `The Aircraft may not be operated under this Lease unless ${FILING_CITE} has been met. ${asked.isCitizen(draft) ? 'Lessee' : 'Because Lessee is not a citizen of the United States, Lessor, as registered owner,'} will:`,
    ...lettered([
      `mail a copy of this Lease, within 24 hours after it is signed, to the FAA’s ${REGISTRY}`,
      'tell the responsible Flight Standards office, by telephone or in person and at least 48 hours before the first flight, the airport and time of departure and the Aircraft’s registration number',
      'see that a copy of this Lease is carried in the Aircraft',
    ]),
  ],
};

const truthInLeasing: Clause = {
  id: 'truth-in-leasing',
  title: 'Truth in leasing',
  when: asked.needsTruthInLeasing,
  emphasis: 'large',
  closing: true,
  requiredBy: () => '14 CFR 91.23(a)',
  paragraphs(draft) {
    const lessees = tenants(draft);
    return [
      `For the 12 months before this Lease was signed, the Aircraft, ${tidyIdentifier(draft)}, has been maintained and inspected under 14 CFR ${asked.MAINTENANCE_RULES[asked.maintainedUnder(draft)]}. Lessor and Lessee certify that it now complies with the maintenance and inspection requirements of 14 CFR Part 91 that apply to the operations to be conducted under this Lease.`,
      `${listOf(lessees.map(({ name, address }) => `${name}, of ${address},`))} ${lessees.length > 1 ? 'are' : 'is'} responsible for operational control of the Aircraft under this Lease. By signing below, ${namesOf(lessees)}, as Lessee, ${lessees.length > 1 ? 'certify' : 'certifies'} that Lessee understands its responsibilities for compliance with the applicable Federal Aviation Regulations.`,
      'An explanation of the factors bearing on operational control, and of the pertinent Federal Aviation Regulations, can be obtained from the responsible Flight Standards office. This statement is made under 14 CFR 91.23.',
    ];
  },
};

export const FAA_CLAUSES = [faaFilings, truthInLeasing];

export function faaReminders(answers: Answers, signedOn: CalendarDate): Reminder[] {
  if (!asked.needsTruthInLeasing(answers)) return [];
  const who = asked.isCitizen(answers) ? 'The lessee' : 'The registered owner';
  return [
    {
      id: 'faa-mail-lease',
      dueDate: addDays(signedOn, 1),
      title: 'Mail the lease to the FAA within 24 hours of signing',
      detail: `${who} must send a copy to the ${REGISTRY}. Another copy stays aboard.`,
      cite: FILING_CITE,
    },
    {
      id: 'faa-first-flight',
      dueDate: later(signedOn, addDays(asked.firstFlight(answers) || startDate(answers), -2)),
      title: 'Tell Flight Standards 48 hours before the first flight',
      detail: `${who} must give the airport, departure time and tail number, by phone or in person. The aircraft can’t fly until 48 hours later.`,
      cite: FILING_CITE,
    },
  ];
}
