import { familyOf, wordsOf } from '../../assets/family';
import type { LeaseTerms, RentFrequency } from '../../leases/terms';
import { addMonths, dayOfMonth } from '../../values/dates';
import { maxAmount, percentOf } from '../../values/money';
import { capitalized } from '../../values/text';
import type { Answers } from '../answers';
import { ask } from '../ask';
import { amount, choice, date, number, yesNo } from '../inputs';
import { list } from '../listInput';
import { localRules } from '../localRules';
import { endDate, isFixedTerm, lastsOver, startDate } from './term';

const FREQUENCY_LABELS: Record<RentFrequency, string> = {
  monthly: 'Monthly',
  weekly: 'Weekly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
  once: 'Once for the term',
};

export const rentAmount = ask('rent', 'rentAmount', amount, {
  label: (answers) => (familyOf(answers) === 'commercial' ? 'Base rent' : capitalized(wordsOf(answers).rent)),
  hint: 'The amount of each payment.',
  required: true,
});

export const frequency = ask('rent', 'frequency', choice(FREQUENCY_LABELS), {
  label: 'How often is it paid?',
  check: (chosen, answers) =>
    chosen === 'once' && !isFixedTerm(answers) && 'A single payment needs an end date.',
});

const dueDay = ask('rent', 'dueDay', number(1, 28), {
  label: 'Due day of the month',
  required: true,
  initial: 1,
  when: (answers) => frequency(answers) === 'monthly',
});

const monthsRunFromDueDay = ask('rent', 'monthsRunFromDueDay', yesNo, {
  label: 'Run each month from the due day',
  hint: 'The first payment is then a whole month. Otherwise months follow the calendar and the first is prorated.',
  initial: true,
  when: (answers) => dueDay(answers) > 1 && dayOfMonth(startDate(answers)) === dueDay(answers),
});

export const increases = ask(
  'rent',
  'increases',
  choice({ none: 'No change', percent: 'A percentage each year', steps: 'Set amounts on set dates' }),
  {
    label: 'Changes during the term',
    when: (answers) =>
      isFixedTerm(answers) && frequency(answers) !== 'once' && !localRules(answers)?.rentStepsBanned,
  },
);

/** Each anniversary's rent is the year before's, as rounded, plus the percentage. */
function compounded(percent: number, answers: Answers) {
  const steps: LeaseTerms['rentSteps'] = [];
  let rent = rentAmount(answers);
  for (let months = 12; lastsOver(months, answers) && rent <= maxAmount(answers.currency); months += 12) {
    rent += percentOf(rent, percent);
    steps.push({ from: addMonths(startDate(answers), months), amount: rent });
  }
  return steps;
}

const increasePercent = ask('rent', 'increasePercent', number(0.01, 50, '%', 2), {
  label: 'Yearly increase',
  hint: 'Compounded on each anniversary of the start date.',
  required: true,
  initial: 3,
  when: (answers) => increases(answers) === 'percent',
  check: (percent, answers) =>
    compounded(percent, answers).some((step) => step.amount > maxAmount(answers.currency)) &&
    'This would take a payment past 1,000,000.',
});

const rentSteps = ask(
  'rent',
  'rentSteps',
  list('change', 30, {
    from: { input: date, label: 'From', required: true },
    amount: { input: amount, label: 'New amount', required: true },
  }),
  {
    label: 'Scheduled changes',
    required: true,
    particular: true,
    initial: [{}],
    when: (answers) => increases(answers) === 'steps',
    check(steps, answers) {
      if (new Set(steps.map(({ from }) => from)).size < steps.length)
        return 'Two changes have the same date.';
      const outside = steps.some(({ from }) => from <= startDate(answers) || from > endDate(answers));
      return outside && 'Each change must fall after the start date and within the term.';
    },
  },
);

export const rentStepsOf = (answers: Answers) =>
  increasePercent(answers)
    ? compounded(increasePercent(answers), answers)
    : rentSteps(answers).sort((a, b) => (a.from < b.from ? -1 : 1));

/** The terms that fix what rent falls due, and when. */
export const rentTermsOf = (answers: Answers) => ({
  startDate: startDate(answers),
  endDate: endDate(answers) || null,
  rentAmount: rentAmount(answers),
  frequency: frequency(answers),
  dueDay: dueDay(answers) || 1,
  monthsRunFromDueDay: monthsRunFromDueDay(answers),
  rentSteps: rentStepsOf(answers),
});

export const RENT_QUESTIONS = [
  rentAmount,
  frequency,
  dueDay,
  monthsRunFromDueDay,
  increases,
  increasePercent,
  rentSteps,
];
