import { daysFromTo } from '../rent/periods';
import { proratedRent } from '../rent/schedule';
import { daysInMonth, lastDayIn, monthOf } from '../values/dates';
import { understood, unreadable } from '../values/reading';
import type { Calculator } from './calculator';

export const proration: Calculator = {
  title: 'Prorated rent',
  about: 'The rent for part of a month',
  resultLabel: 'Prorated rent',
  fields: () => [
    { name: 'rent', type: 'money', label: 'Monthly rent' },
    { name: 'from', type: 'date', label: 'First day' },
    {
      name: 'to',
      type: 'date',
      label: 'Last day',
      hint: 'The end of the month, unless you choose one.',
      optional: true,
    },
  ],
  defaults: (today) => ({ from: today }),
  calculate({ rent, from, to }, { money, date }) {
    if (!rent || !from) return unreadable('Enter a rent above 0 and the first day.');
    const month = monthOf(from);
    const last = to ?? lastDayIn(month);
    if (last < from || monthOf(last) !== month) {
      return unreadable('Choose a last day in the same month, on or after the first day.');
    }
    const days = daysFromTo(from, last);
    const value = proratedRent(rent, from, last);
    return understood({
      value,
      working: [
        `${date(from)} to ${date(last)} is ${days} of ${daysInMonth(month)} days.`,
        `${money(rent)} × ${days} ÷ ${daysInMonth(month)} = ${money(value)}`,
      ],
    });
  },
  valueText: (value, { money }) => money(value),
};
