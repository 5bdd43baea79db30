import { depositCap } from '../../places/moneyLimits';
import { maxAmount, toMinor, type Minor } from '../../values/money';
import type { Answers } from '../answers';
import { ask } from '../ask';
import { amount, line } from '../inputs';
import { localRules, placeAsksAbout } from '../localRules';
import { monthlyRentOf, tenancyOf } from '../tenancyOf';

export const wholeUnits = (sum: Minor, { currency }: Answers) => sum - (sum % toMinor(1, currency));

export function depositLimit(answers: Answers) {
  const rules = localRules(answers);
  return rules && depositCap(rules, tenancyOf(answers));
}

export const deposit = ask('deposit', 'deposit', amount, {
  label: 'Security deposit',
  hint: 'Everything refundable, in one sum. Leave empty for none.',
  initial: (answers) =>
    Math.min(
      wholeUnits(monthlyRentOf(answers), answers),
      depositLimit(answers)?.max ?? Infinity,
      maxAmount(answers.currency),
    ) || null,
});

export const depositBank = ask('deposit', 'depositBank', line(300), {
  label: 'Where the deposit will be held',
  hint: 'The bank’s name and address, which this place makes you tell the tenant. You can also give it later.',
  when: (answers) => deposit(answers) > 0 && placeAsksAbout(answers, 'deposit_notice'),
  particular: true,
});
