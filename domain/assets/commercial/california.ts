import type { Clause } from '../../clauses/clause';
import { officialWording, task } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { choice, yesNo } from '../../drafting/inputs';
import { addDays, type CalendarDate } from '../../values/dates';
import { sharesExpenses } from './questions';

const CASP_CITE = 'Cal. Civ. Code § 1938';
const COSTS_CITE = 'Cal. Civ. Code § 1950.9';

const inCalifornia = ({ jurisdiction }: Answers) => jurisdiction === 'US-CA';

const casp = ask(
  'jurisdiction',
  'casp',
  choice({
    none: 'Not inspected',
    report: 'Inspected, with no certificate',
    certified: 'Inspected and certified',
  }),
  {
    label: 'Certified Access Specialist (CASp) inspection',
    hint: 'Every commercial lease in California must state this.',
    when: inCalifornia,
  },
);

const smallTenant = ask('parties', 'smallTenant', yesNo, {
  label: 'The tenant is a small business or nonprofit',
  hint: 'Up to 5 workers, a restaurant with under 10 or a nonprofit with under 20. California gives these more rights.',
  when: inCalifornia,
});

const otherLanguage = ask('parties', 'otherLanguage', yesNo, {
  label: 'You negotiated in Spanish, Chinese, Tagalog, Vietnamese or Korean',
  when: smallTenant,
});

export const CALIFORNIA_QUESTIONS = [casp, smallTenant, otherLanguage];

const INSPECTION = {
  none: 'The Premises have not been inspected by a Certified Access Specialist (CASp).',
  report:
    'The Premises have been inspected by a Certified Access Specialist (CASp). No disability access inspection certificate has been issued for them.',
  certified:
    'The Premises have been inspected by a Certified Access Specialist (CASp) and found to meet the construction-related accessibility standards that apply. Landlord will give Tenant the disability access inspection certificate within 7 days after signing.',
};

const accessInspection: Clause = {
  id: 'access-inspection',
  title: 'Accessibility inspection',
  when: inCalifornia,
  requiredBy: () => CASP_CITE,
  paragraphs: (draft) => [
    INSPECTION[casp(draft)],
    casp(draft) !== 'none' &&
      'If Tenant did not receive the CASp’s report at least 48 hours before signing, Tenant may rescind this Lease, on the basis of the report, within 72 hours after signing. Tenant will keep the report confidential except as needed to make repairs.',
    `The cost of correcting a violation falls as ${draft.section('compliance')} provides.`,
  ],
};

const qualifiedTenant: Clause = {
  id: 'qualified-tenant',
  title: 'Qualified commercial tenant',
  when: smallTenant,
  requiredBy: (draft) => sharesExpenses(draft) && COSTS_CITE,
  paragraphs: (draft) => [
    'Tenant gives notice that it is a qualified commercial tenant under California law, and attests that its number of employees is within the limit for its kind of business. It will repeat this in writing each year. While it qualifies, this section controls over the rest of this Lease.',
    'In a periodic tenancy, Landlord will give at least 30 days’ notice of a rent increase (90 days if it is more than 10%) and at least 30 days’ notice of termination (60 days once Tenant has been in the Premises for a year).',
    sharesExpenses(draft) &&
      'Landlord may charge building operating costs only if they are allocated proportionately, were incurred in the past 18 months or are reasonably expected in the next 12, are not repaid by anyone else, and have first been documented to Tenant. Tenant may inspect the supporting documents, which Landlord will supply within 30 days after a written request.',
  ],
};

export const CALIFORNIA_CLAUSES = [accessInspection, qualifiedTenant];

export const californiaChecklist = (answers: Answers) => [
  inCalifornia(answers) &&
    casp(answers) !== 'certified' &&
    officialWording(
      'us-ca-casp-notice',
      'CASp notice',
      'Premises with no access certificate need the statutory notice about inspections, word for word.',
      `${CASP_CITE}(e)`,
    ),
  casp(answers) !== 'none' &&
    task(
      'us-ca-casp-report',
      'CASp report',
      'Give it to the tenant at least 48 hours before signing, or the tenant may rescind for 72 hours.',
      CASP_CITE,
    ),
  smallTenant(answers) &&
    sharesExpenses(answers) &&
    task(
      'us-ca-cost-notice',
      'Notice about operating costs',
      'Before signing, tell the tenant in writing that it may inspect the documents behind them.',
      COSTS_CITE,
    ),
  otherLanguage(answers) &&
    task(
      'us-ca-translation',
      'Translation',
      'Give the tenant a full translation before signing, or the tenant may rescind. An interpreter is not enough.',
      'Cal. Civ. Code § 1632',
    ),
];

export const certificateReminder = (answers: Answers, signedOn: CalendarDate) =>
  casp(answers) === 'certified' && {
    id: 'casp-certificate',
    dueDate: addDays(signedOn, 7),
    title: 'Give the tenant the access certificate',
    detail: 'It is due within 7 days after signing.',
    cite: CASP_CITE,
  };
