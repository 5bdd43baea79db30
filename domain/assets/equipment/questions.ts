import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { amount, code, line, number, worth, yesNo } from '../../drafting/inputs';
import { list } from '../../drafting/listInput';
import { identifier } from '../../drafting/questions/asset';
import { isFixedTerm } from '../../drafting/questions/term';

export const items = ask(
  'asset',
  'items',
  list('item', 50, {
    description: { input: line(120), label: 'Make, model and description', required: true },
    serial: { input: code, label: 'Serial number' },
    quantity: { input: number(1, 10_000), label: 'Quantity', required: true },
    lossValue: {
      input: worth,
      label: 'Loss value of each',
      hint: 'What is owed if it is lost or destroyed.',
      required: true,
    },
  }),
  {
    label: 'Equipment schedule',
    required: true,
    initial(answers) {
      const { description } = answers.values;
      return [
        {
          description: typeof description === 'string' ? description : '',
          serial: identifier(answers),
          quantity: 1,
        },
      ];
    },
  },
);

export const supplier = ask('asset', 'supplier', line(120), {
  label: 'Supplier that the lessee chose',
  hint: 'Only if you are buying the equipment just to lease it to them, which makes this a finance lease.',
});

export const usefulYears = ask('term', 'usefulYears', number(0.5, 100, 'years', 1), {
  label: 'Useful life that it has left',
  particular: true,
  when: isFixedTerm,
});

export const overageRate = ask('rent', 'overageRate', amount, {
  label: 'Charge per extra hour',
  hint: 'Leave empty unless use is limited by an hour meter.',
});

export const isMetered = (answers: Answers) => overageRate(answers) > 0;

export const includedHours = ask('rent', 'includedHours', number(0, 744, 'hours'), {
  label: 'Hours included each month',
  required: true,
  initial: 160,
  when: isMetered,
});

export const startHours = ask('rent', 'startHours', number(0, 500_000, 'hours', 1), {
  label: 'Hour meter at the start',
  required: true,
  particular: true,
  when: isMetered,
});

export const site = ask('rules', 'site', line(300), {
  label: 'Where it will be kept',
  hint: 'Left empty, it is the lessee’s address.',
  particular: true,
});

export const isAttached = ask('rules', 'isAttached', yesNo, { label: 'It will be attached to a building' });

export const operators = ask('rules', 'operators', line(300), {
  label: 'Training that operators need',
  hint: 'Beyond what the law requires.',
});

export const EQUIPMENT_QUESTIONS = [
  items,
  supplier,
  usefulYears,
  overageRate,
  includedHours,
  startHours,
  site,
  isAttached,
  operators,
];
