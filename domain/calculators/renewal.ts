import { share, type Minor } from '../values/money';
import { understood, unreadable } from '../values/reading';
import type { Calculator } from './calculator';
import { percentage } from './percentage';

export const renewedRent = (current: Minor, increasePercent: number): Minor =>
  share(current, 100 + increasePercent, 100);

/** Negative for a cut. */
export const increasePercentOf = (current: Minor, next: Minor) => percentage(next - current, current);

export const renewal: Calculator = {
  title: 'Renewal',
  about: 'The new rent after an increase',
  resultLabel: 'New rent',
  fields: () => [
    { name: 'rent', type: 'money', label: 'Current rent' },
    { name: 'increasePercent', type: 'percent', label: 'Increase' },
  ],
  calculate({ rent, increasePercent }, { money, number }) {
    if (!rent || typeof increasePercent !== 'number')
      return unreadable('Enter a rent above 0 and the increase.');
    const value = renewedRent(rent, increasePercent);
    const change = Math.abs(value - rent);
    const [sign, direction] = increasePercent < 0 ? ['−', 'less'] : ['+', 'more'];
    return understood({
      value,
      working: [
        `${money(rent)} × (1 ${sign} ${number(Math.abs(increasePercent))}%) = ${money(value)}`,
        `That is ${money(change)} ${direction} a month, or ${money(change * 12)} a year.`,
      ],
    });
  },
  valueText: (value, { money }) => money(value),
};
