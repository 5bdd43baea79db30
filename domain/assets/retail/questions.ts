import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { choices, line, number, percent, worth, yesNo } from '../../drafting/inputs';
import { usesMiles } from '../../drafting/localRules';
import { lastsOver } from '../../drafting/questions/term';
import { yearlyRentOf } from '../../drafting/tenancyOf';
import { share } from '../../values/money';

export const tradeName = ask('parties', 'tradeName', line(120), {
  label: 'Trade name',
  hint: 'The name over the door.',
});

export const salesPercent = ask('rent', 'salesPercent', percent, {
  label: 'Percentage rent',
  hint: 'Of yearly gross sales above a breakpoint. Leave empty for none.',
});

export const hasPercentageRent = (answers: Answers) => salesPercent(answers) > 0;
export const naturalBreakpoint = (answers: Answers) =>
  share(yearlyRentOf(answers), 100, salesPercent(answers));

export const breakpoint = ask('rent', 'breakpoint', worth, {
  label: 'Breakpoint',
  hint: 'Leave empty for the natural one: a year’s base rent divided by the percentage.',
  when: hasPercentageRent,
});

export const openingHours = ask('rules', 'openingHours', line(), {
  label: 'Opening hours',
  hint: 'Such as “10 a.m. to 6 p.m., Monday to Saturday”.',
});

export const mustStayOpen = ask('rules', 'mustStayOpen', yesNo, {
  label: 'The tenant must stay open for business',
  initial: hasPercentageRent,
});

export const serves = ask('rules', 'serves', choices({ food: 'Prepared food', liquor: 'Alcohol' }), {
  label: 'The tenant will sell',
});

export const exclusive = ask('rules', 'exclusive', line(300), {
  label: 'This tenant’s exclusive',
  hint: 'A main business that you won’t let in elsewhere on the property, such as “selling coffee”.',
  particular: true,
});

export const otherExclusives = ask('rules', 'otherExclusives', line(500), {
  label: 'Exclusives that other tenants hold',
  particular: true,
});

export const anchor = ask('rules', 'anchor', line(120), {
  label: 'Anchor store that this tenant relies on',
  hint: 'The tenant may leave if it stays closed. Leave empty for no co-tenancy clause.',
  particular: true,
});

export const radius = ask(
  'rules',
  'radius',
  number(0.5, 25, (answers) => (usesMiles(answers) ? 'mi' : 'km'), 1),
  {
    label: 'No second store within',
    when: hasPercentageRent,
  },
);

export const kickOutSales = ask('rules', 'kickOutSales', worth, {
  label: 'Either side may end it if third-year sales are under',
  when: (answers) => hasPercentageRent(answers) && lastsOver(42, answers),
});

export const RETAIL_QUESTIONS = [
  tradeName,
  salesPercent,
  breakpoint,
  openingHours,
  mustStayOpen,
  serves,
  exclusive,
  otherExclusives,
  anchor,
  radius,
  kickOutSales,
];
