import type { Clause } from '../../clauses/clause';
import { task, warning } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { choices, date, line, number, yesNo } from '../../drafting/inputs';
import { monthsInTerm, startDate } from '../../drafting/questions/term';
import { plural } from '../../values/text';

const isCondo = ({ assetType }: Answers) => assetType === 'condo';

const associationName = ask('asset', 'associationName', line(120), {
  label: (answers) => (isCondo(answers) ? 'Condo association' : 'Homeowners association'),
  hint: (answers) => (isCondo(answers) ? 'Its name.' : 'Its name, if there is one.'),
  when: (answers) => isCondo(answers) || answers.assetType === 'home',
});

export const hasAssociation = (answers: Answers) => isCondo(answers) || associationName(answers) !== '';

const needsApproval = ask('asset', 'needsApproval', yesNo, {
  label: 'The association must approve the lease',
  when: hasAssociation,
});

const shortestLease = ask('asset', 'shortestLease', number(1, 60, 'months'), {
  label: 'Shortest lease that the association allows',
  when: hasAssociation,
});

const standing = ask(
  'asset',
  'associationStanding',
  choices({ capReached: 'Has reached its cap on rentals', arrears: 'Is owed assessments on this home' }),
  { label: 'The association', when: hasAssociation },
);

const approvalDate = ask('term', 'approvalDate', date, {
  label: 'Association’s approval due by',
  hint: 'Left empty, it is the start date.',
  particular: true,
  when: needsApproval,
  check: (day, answers) => day > startDate(answers) && 'Choose a date on or before the start date.',
});

const approvalDeadline = (answers: Answers) => approvalDate(answers) || startDate(answers);

export const ASSOCIATION_QUESTIONS = [associationName, needsApproval, shortestLease, standing, approvalDate];

export const association: Clause = {
  id: 'association',
  title: (draft) => (isCondo(draft) ? 'Condominium association' : 'Homeowners association'),
  when: hasAssociation,
  paragraphs: (draft) => [
    `The Premises are in a common interest community governed by ${associationName(draft) || 'its owners’ association'} (the “Association”). Landlord will give Tenant its declaration, bylaws and rules before the Start Date, and any changes as they are made. Tenant will follow them, including rules on amenities, moving in and booking elevators, and will repay any fine caused by Tenant or Tenant’s guests.`,
    needsApproval(draft) &&
      `This ${draft.Lease} depends on the Association’s approval. Both parties will apply promptly, and Tenant may not move in before it is given. If it has not been given by ${draft.date(approvalDeadline(draft))}, either party may cancel by written notice at any time until it is, and Landlord will within 5 days refund everything paid. Landlord will credit the Rent for any days that Tenant waits for approval.`,
    'Landlord pays all regular and special assessments and keeps the right to vote. Tenant may use the common areas and amenities as the rules allow residents to. If the Association lawfully requires Tenant to pay Rent to it, what Tenant pays counts as paid to Landlord.',
  ],
};

export function associationFindings(answers: Answers) {
  const shortest = shortestLease(answers);
  return [
    (monthsInTerm(answers) ?? 1) < shortest &&
      warning(
        'association-term',
        startDate,
        `The association allows no lease shorter than ${plural(shortest, 'month')}, and could fine you or refuse this one.`,
      ),
    standing(answers).includes('capReached') &&
      warning(
        'association-cap',
        standing,
        'Leasing past the rental cap breaks the association’s rules. Get its written waiver before you send this lease.',
      ),
    standing(answers).includes('arrears') &&
      warning(
        'association-arrears',
        standing,
        'An association that is owed money may refuse the lease, suspend amenities or collect the rent itself.',
      ),
  ];
}

export const associationChecklist = (answers: Answers) =>
  hasAssociation(answers) &&
  task(
    'association-rules',
    'Association’s rules',
    'Give the tenant the declaration, bylaws and rules. The lease binds the tenant to them.',
  );

export const approvalReminder = (answers: Answers) =>
  needsApproval(answers) && {
    id: 'association-approval',
    dueDate: approvalDeadline(answers),
    title: 'Get the association’s approval',
    detail: 'After this date either side may cancel, and everything paid must be refunded.',
    cite: '',
  };
