import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { amount, choice, line, number, worth, yesNo } from '../../drafting/inputs';
import { inUnitedStates, usesMiles } from '../../drafting/localRules';
import { isFixedTerm } from '../../drafting/questions/term';
import { toMinor } from '../../values/money';
import { isConsumerLease } from '../goods/questions';

export const distanceUnit = (answers: Answers) => (usesMiles(answers) ? 'mi' : 'km');
export const distanceWord = (answers: Answers) => (usesMiles(answers) ? 'mile' : 'kilometer');

export const bodyStyle = ask('asset', 'bodyStyle', line(60), {
  label: 'Color and body',
  hint: 'Such as “gray sedan”.',
});
export const plate = ask('asset', 'plate', line(20), { label: 'License plate' });
export const odometer = ask('asset', 'odometer', number(0, 5_000_000, distanceUnit), {
  label: 'Odometer',
  required: true,
});

export const titleBrand = ask(
  'asset',
  'titleBrand',
  choice({ clean: 'Clean', salvage: 'Salvage', rebuilt: 'Rebuilt', flood: 'Flood', lemon: 'Lemon buyback' }),
  { label: 'Title' },
);

export const isHeavy = ask('asset', 'isHeavy', yesNo, {
  label: 'Its weight rating is over 16,000 lb',
  hint: 'Heavy trucks need no federal odometer statement.',
  when: inUnitedStates,
});

export const drivers = ask('parties', 'drivers', line(300), {
  label: 'Other drivers',
  hint: 'Their full names.',
});

export const allowance = ask('rent', 'mileageAllowance', number(1, 500_000, distanceUnit), {
  label: 'Mileage allowance per year',
  hint: 'Leave empty for no limit.',
  initial: (answers) => (usesMiles(answers) ? 12_000 : 20_000),
});

export const excessRate = ask('rent', 'mileageRate', amount, {
  label: (answers) => `Charge for each extra ${distanceWord(answers)}`,
  required: true,
  initial: ({ currency }) => Math.max(1, toMinor(0.25, currency)),
  when: (answers) => allowance(answers) > 0,
});

const endRisk = ask(
  'rent',
  'endRisk',
  choice({ closed: 'The lessor (closed-end)', open: 'The lessee (open-end)' }),
  {
    label: 'Who bears a fall in its value?',
    when: isFixedTerm,
  },
);

export const isOpenEnd = (answers: Answers) => endRisk(answers) === 'open';

export const capitalizedCost = ask('rent', 'capitalizedCost', worth, {
  label: 'Gross capitalized cost',
  hint: 'The vehicle’s agreed value, plus anything paid for over the term.',
  required: true,
  particular: true,
  when: isConsumerLease,
});

export const downPayment = ask('rent', 'downPayment', amount, {
  label: 'Down payment',
  hint: 'Due with the first payment, and not refundable.',
});

export const tradeIn = ask('rent', 'tradeIn', worth, {
  label: 'Trade-in and rebates',
  particular: true,
  when: isConsumerLease,
});

export const costReduction = (answers: Answers) => downPayment(answers) + tradeIn(answers);
export const adjustedCost = (answers: Answers) => capitalizedCost(answers) - costReduction(answers);

export const residual = ask('rent', 'residual', worth, {
  label: 'Residual value',
  hint: 'What you expect it to be worth at the end.',
  required: true,
  particular: true,
  when: (answers) => isConsumerLease(answers) || isOpenEnd(answers),
  check: (value, answers) =>
    isConsumerLease(answers) &&
    value > adjustedCost(answers) &&
    'This can’t be more than the cost less the down payment and trade-in.',
});

export const servicer = ask('rules', 'servicer', choice({ lessee: 'Lessee', lessor: 'Lessor' }), {
  label: 'Who pays for routine servicing?',
});

export const paidDriving = ask('rules', 'paidDriving', yesNo, {
  label: 'Rideshare and delivery work allowed',
});
export const tracked = ask('rules', 'tracked', yesNo, { label: 'It has a location tracker' });

export const VEHICLE_QUESTIONS = [
  bodyStyle,
  plate,
  odometer,
  titleBrand,
  isHeavy,
  drivers,
  allowance,
  excessRate,
  endRisk,
  capitalizedCost,
  downPayment,
  tradeIn,
  residual,
  servicer,
  paidDriving,
  tracked,
];
