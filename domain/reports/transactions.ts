import type { IncomeTotal, Payment } from '../rent/records';
import { sumOf } from '../values/money';
import { CATEGORIES, INCOME_PARTS } from './categories';
import { groupedBy } from './groupedBy';
import type { Expense } from './records';
import { column, type ReportTable } from './report';

const RENTS_RECEIVED_TAX_LINE = 3;

interface Books {
  income: IncomeTotal[];
  payments: Payment[];
  expenses: Expense[];
  propertyNames: Map<string, string>;
}

const leaseDay = ({ leaseId, date }: { leaseId: string; date: string }) => `${leaseId} ${date}`;

/** Every line behind the totals, for an accountant. Amounts are the reports' own, so they add up to the same net. */
export function transactionsTable({ income, payments, expenses, propertyNames }: Books): ReportTable {
  const paid = groupedBy(
    payments.filter(({ status }) => status === 'succeeded' || status === 'refunded'),
    leaseDay,
  );
  const incomeLines = income.flatMap((day) => {
    const words = (field: 'payerName' | 'memo') =>
      [...new Set(paid(leaseDay(day)).map((payment) => payment[field]))].filter(Boolean).join('; ');
    return INCOME_PARTS.filter(([part]) => day[part] !== 0).map(([part, label]) => ({
      ...day,
      label,
      taxLine: RENTS_RECEIVED_TAX_LINE,
      amount: day[part],
      payer: words('payerName'),
      note: words('memo'),
    }));
  });
  const expenseLines = expenses.map((expense) => ({
    ...expense,
    ...CATEGORIES[expense.category],
    amount: -expense.amount,
    payer: '',
  }));
  const lines = [...incomeLines, ...expenseLines].sort((a, b) => a.date.localeCompare(b.date));

  return {
    title: 'Transactions',
    columns: [
      column('Date', 'date'),
      column('Property', 'text'),
      column('Category', 'text'),
      column('Amount'),
      column('Paid by', 'text'),
      column('Memo', 'text'),
      column('US Schedule E line', 'count'),
    ],
    rows: lines.map((line) => [
      line.date,
      propertyNames.get(line.propertyId) ?? null,
      line.label,
      line.amount,
      line.payer,
      line.note,
      line.taxLine,
    ]),
    total: ['Net', null, null, sumOf(lines, ({ amount }) => amount), null, null, null],
  };
}
