import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { amount, choice, date, longText, number, percent, worth, year } from '../../drafting/inputs';
import { usesFeet } from '../../drafting/localRules';
import { isFixedTerm, startDate } from '../../drafting/questions/term';

export const isOffice = ({ assetType }: Answers) => assetType === 'office';
export const areaUnit = (answers: Answers) => (usesFeet(answers) ? 'sq ft' : 'm²');

const area = number(1, 50_000_000, areaUnit);

export const rentableArea = ask('asset', 'rentableArea', area, {
  label: 'Rentable area',
  required: ({ assetType }) => assetType !== 'other',
});

export const usableArea = ask('asset', 'usableArea', area, {
  label: 'Usable area',
  hint: 'The rentable area less its share of lobbies and corridors.',
  when: isOffice,
  check: (usable, answers) => usable > rentableArea(answers) && 'This can’t be more than the rentable area.',
});

export const buildOut = ask(
  'term',
  'buildOut',
  choice({ none: 'None: leased as it is', landlord: 'The landlord does it', tenant: 'The tenant does it' }),
  { label: 'Build-out' },
);

export const buildOutWork = ask('term', 'buildOutWork', longText(), {
  label: 'The work',
  required: true,
  particular: true,
  when: (answers) => buildOut(answers) !== 'none',
});

export const allowance = ask('term', 'allowance', worth, {
  label: 'Improvement allowance',
  hint: 'The most that the landlord puts toward the work.',
  when: buildOutWork.applies,
});

export const accessDate = ask('term', 'accessDate', date, {
  label: 'Rent-free access from',
  hint: 'For fitting out. Rent begins on the start date.',
  particular: true,
  check: (day, answers) => day !== '' && day >= startDate(answers) && 'Choose a date before the start date.',
});

export const optionYears = ask('term', 'optionYears', number(1, 25, 'years'), {
  label: 'Option to renew for',
  hint: 'At market rent. Leave empty for no option.',
  when: isFixedTerm,
});

export const EXPENSE_STRUCTURES = { gross: 'Gross', modified: 'Modified gross', nnn: 'Triple net (NNN)' };

export const expenses = ask('fees', 'expenses', choice(EXPENSE_STRUCTURES), {
  label: 'Operating expenses',
  hint: 'Gross: the landlord pays. Modified: the tenant shares increases over a base year. NNN: the tenant shares them all.',
  when: ({ assetType }) => assetType !== 'other',
});

export const sharesExpenses = (answers: Answers) => expenses(answers) !== 'gross';

export const buildingArea = ask('fees', 'buildingArea', area, {
  label: 'Leasable area of the whole property',
  hint: 'Occupied or not. The tenant’s share is its own area divided by this.',
  required: true,
  particular: true,
  when: sharesExpenses,
  check: (whole, answers) =>
    whole < rentableArea(answers) && 'This can’t be less than the tenant’s own area.',
});

export const baseYear = ask('fees', 'baseYear', year, {
  label: 'Base year',
  required: true,
  particular: true,
  initial: (answers) => Number(startDate(answers).slice(0, 4)) || null,
  when: (answers) => expenses(answers) === 'modified',
});

export const expenseEstimate = ask('fees', 'expenseEstimate', amount, {
  label: 'Estimate of the tenant’s share',
  hint: 'Billed with each rent payment, and reconciled yearly.',
  required: (answers) => expenses(answers) === 'nnn',
  when: sharesExpenses,
});

export const expenseCap = ask('fees', 'expenseCap', percent, {
  label: 'Yearly cap on increases',
  hint: 'For costs that the landlord controls. Leave empty for no cap.',
  when: sharesExpenses,
});

export const hvacKeeper = ask('rules', 'hvacKeeper', choice({ landlord: 'Landlord', tenant: 'Tenant' }), {
  label: 'Who maintains the heating and cooling?',
  initial: (answers) => (isOffice(answers) ? 'landlord' : 'tenant'),
  when: expenses.applies,
});

export const headcount = ask('rules', 'headcount', number(1, 50_000, 'people'), {
  label: 'Most people who may work there',
  when: isOffice,
});

export const parkingSpaces = ask('rules', 'parkingSpaces', number(1, 5000, 'spaces'), {
  label: 'Parking included',
  when: expenses.applies,
});

export const COMMERCIAL_QUESTIONS = [
  rentableArea,
  usableArea,
  buildOut,
  buildOutWork,
  allowance,
  accessDate,
  optionYears,
  expenses,
  buildingArea,
  baseYear,
  expenseEstimate,
  expenseCap,
  hvacKeeper,
  headcount,
  parkingSpaces,
];
