import { firstLateDay, lateFeeOn } from '../rent/lateFee';
import { addDays, dayIn, monthOf } from '../values/dates';
import { understood, unreadable } from '../values/reading';
import type { Calculator } from './calculator';

export const lateFee: Calculator = {
  title: 'Late fee',
  about: 'What a late payment costs, and from which day',
  resultLabel: 'Late fee',
  fields: ({ lateFeeType }) => [
    { name: 'rent', type: 'money', label: 'Rent' },
    { name: 'lateFeeType', type: 'feeType', label: 'Kind of fee' },
    lateFeeType === 'flat'
      ? { name: 'flatFee', type: 'money', label: 'Flat fee' }
      : { name: 'feePercent', type: 'percent', label: 'Percent of rent' },
    { name: 'lateFeeCap', type: 'money', label: 'Cap', optional: true },
    { name: 'dueDate', type: 'date', label: 'Due date' },
    { name: 'graceDays', type: 'days', label: 'Grace period' },
  ],
  defaults: (today) => ({
    lateFeeType: 'percent',
    feePercent: 5,
    dueDate: dayIn(monthOf(today), 1),
    graceDays: 5,
  }),
  calculate(
    { rent, lateFeeType, flatFee, feePercent, lateFeeCap, dueDate, graceDays },
    { money, number, date },
  ) {
    const lateFeeValue = (lateFeeType === 'flat' ? flatFee : feePercent) ?? 0;
    if (!rent || !lateFeeType || lateFeeValue <= 0) return unreadable('Enter a rent and a fee above 0.');
    const uncapped = lateFeeOn(rent, { lateFeeType, lateFeeValue, lateFeeCap: null });
    const value = lateFeeOn(rent, { lateFeeType, lateFeeValue, lateFeeCap: lateFeeCap || null });
    const feeDay = dueDate && firstLateDay(dueDate, graceDays ?? 0);
    const working = [
      lateFeeType === 'percent' && `${number(lateFeeValue)}% × ${money(rent)} = ${money(uncapped)}`,
      value < uncapped && `The cap brings ${money(uncapped)} down to ${money(value)}.`,
      `${money(rent)} + ${money(value)} = ${money(rent + value)} owed`,
      feeDay ? `${date(addDays(feeDay, -1))} is on time. The fee applies on ${date(feeDay)}.` : false,
    ];
    return understood({ value, working: working.filter((line) => typeof line === 'string') });
  },
  valueText: (value, { money }) => money(value),
};
