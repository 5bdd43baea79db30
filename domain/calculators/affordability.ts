import { understood, unreadable } from '../values/reading';
import type { Calculator } from './calculator';

const PASSING_RATIO = 3;

export const affordability: Calculator = {
  title: 'Rent affordability',
  about: 'Whether an income covers the rent three times over',
  resultLabel: 'Income to rent',
  fields: () => [
    { name: 'income', type: 'sum', label: 'Monthly income', hint: 'The whole household’s, before tax.' },
    { name: 'rent', type: 'money', label: 'Monthly rent' },
  ],
  calculate({ income, rent }, { money, number }) {
    if (!income || !rent) return unreadable('Enter an income and a rent above 0.');
    // Rounded down, so that a near miss is never shown as 3.
    const value = Math.floor((income * 100) / rent) / 100;
    const good = value >= PASSING_RATIO;
    return understood({
      value,
      verdict: { good, words: good ? 'Pass' : 'Below 3×' },
      working: [
        `${money(income)} ÷ ${money(rent)} = ${number(value)}`,
        `This rent needs an income of ${money(rent * PASSING_RATIO)}.`,
        `This income supports a rent of up to ${money(Math.floor(income / PASSING_RATIO))}.`,
      ],
    });
  },
  valueText: (value, { number }) => `${number(value)}×`,
};
