import { understood, unreadable } from '../values/reading';
import type { Calculator } from './calculator';
import { percentage } from './percentage';

export const roi: Calculator = {
  title: 'ROI',
  about: 'The yearly return on what an asset cost',
  resultLabel: 'Yearly return',
  fields: () => [
    { name: 'annualRent', type: 'sum', label: 'Annual rent' },
    { name: 'annualExpenses', type: 'sum', label: 'Annual expenses' },
    { name: 'purchasePrice', type: 'sum', label: 'Purchase price' },
  ],
  calculate({ annualRent, annualExpenses, purchasePrice }, { money, number }) {
    if (!annualRent || !purchasePrice)
      return unreadable('Enter an annual rent and a purchase price above 0.');
    const spent = annualExpenses ?? 0;
    const net = annualRent - spent;
    const value = percentage(net, purchasePrice);
    return understood({
      value,
      verdict: net < 0 ? { good: false, words: 'A loss' } : undefined,
      working: [
        `${money(annualRent)} − ${money(spent)} = ${money(net)}`,
        `${money(net)} ÷ ${money(purchasePrice)} × 100 = ${number(value)}%`,
      ],
    });
  },
  valueText: (value, { number }) => `${number(value)}%`,
};
