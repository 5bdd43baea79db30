import { profileOf } from '../assets/profiles';
import { present } from '../clauses/clause';
import type { Party } from '../leases/records';
import type { LeaseTerms } from '../leases/terms';
import type { Answers, AnswerValues } from './answers';
import { deposit } from './questions/deposit';
import {
  extras,
  getLateFeeUnpaidLimit,
  lateFeeTermsOf,
  returnedPaymentFee,
  signingCharges,
} from './questions/fees';
import { guarantors, lessorEmail, lessorName, lessorPhone, lessorSigner, tenants } from './questions/parties';
import { rentTermsOf } from './questions/rent';
import { continuesAfterEnd } from './questions/term';

const charged = (...lists: (LeaseTerms['extras'] | undefined)[]) =>
  lists.flatMap((list = []) => list.filter(({ amount }) => amount > 0));

/** What the ledger will bill. The lease's figures are written from this, never from the answers again. */
export function termsOf(answers: Answers): LeaseTerms {
  const profile = profileOf(answers);
  return {
    ...rentTermsOf(answers),
    afterEnd: continuesAfterEnd(answers) ? 'month_to_month' : 'ends',
    currency: answers.currency,
    ...lateFeeTermsOf(answers),
    lateFeeUnpaidLimit: getLateFeeUnpaidLimit(answers),
    returnedPaymentFee: returnedPaymentFee(answers),
    deposit: deposit(answers),
    extras: charged(profile.extras?.(answers), extras(answers)),
    signingCharges: charged(profile.signingCharges?.(answers), signingCharges(answers)),
    metered: present(profile.metered?.(answers)),
  };
}

const contactOf = ({ name, email, phone }: Omit<Party, 'role'>) => ({ name, email, phone });

const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;

/** Takes the name from a "Signed by" answer: "Jordan Ellis, Jr., Manager" gives "Jordan Ellis, Jr.". */
function parseRepresentative(signedBy: string): Pick<Party, 'representative'> {
  const [name = '', suffix = ''] = signedBy.split(/\s*[,(]\s*|\s[-–—]\s/);
  if (!name) return {};
  return { representative: NAME_SUFFIX.test(suffix) ? `${name}, ${suffix}` : name };
}

/** In the order in which they sign. */
export const partiesOf = (answers: Answers): Party[] => [
  ...tenants(answers).map((tenant): Party => ({
    role: 'tenant',
    ...contactOf(tenant),
    ...parseRepresentative(tenant.signer),
  })),
  ...guarantors(answers).map((guarantor): Party => ({ role: 'guarantor', ...guarantor })),
  {
    role: 'lessor',
    name: lessorName(answers),
    email: lessorEmail(answers),
    phone: lessorPhone(answers),
    ...parseRepresentative(lessorSigner(answers)),
  },
];

/** The answers that give these terms, for a lease that did not come from the wizard. */
export function valuesFromTerms(terms: LeaseTerms, parties: readonly Party[]): AnswerValues {
  const contacts = (wanted: Party['role']) => parties.filter(({ role }) => role === wanted).map(contactOf);
  return {
    tenants: contacts('tenant'),
    guarantors: contacts('guarantor'),
    termKind: terms.endDate ? 'fixed' : 'periodic',
    startDate: terms.startDate,
    endDate: terms.endDate,
    afterEnd: terms.afterEnd,
    rentAmount: terms.rentAmount,
    frequency: terms.frequency,
    dueDay: terms.dueDay,
    monthsRunFromDueDay: terms.monthsRunFromDueDay,
    increases: terms.rentSteps.length ? 'steps' : 'none',
    rentSteps: terms.rentSteps,
    deposit: terms.deposit || null,
    lateFeeKind: terms.lateFeeValue ? terms.lateFeeType : 'none',
    [terms.lateFeeType === 'flat' ? 'lateFeeAmount' : 'lateFeePercent']: terms.lateFeeValue || null,
    lateFeeCap: terms.lateFeeCap,
    graceDays: terms.graceDays,
    returnedPaymentFee: terms.returnedPaymentFee || null,
    extras: terms.extras,
    signingCharges: terms.signingCharges,
  };
}
