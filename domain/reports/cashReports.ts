import type { Income } from '../rent/records';
import type { CalendarDate } from '../values/dates';
import { share, sumOf, type Minor } from '../values/money';
import { CATEGORIES, INCOME_PARTS, type ExpenseCategory } from './categories';
import { column, figure, type Report, type ReportTable } from './report';

const CASH_BASIS =
  'Cash basis, by date received or paid. Deposits and bank payments still processing are not income. Refunds and reversals are netted out.';

export function buildMonthlyReport(months: { month: CalendarDate; income: Minor; spent: Minor }[]): Report {
  const income = sumOf(months, (month) => month.income);
  const spent = sumOf(months, (month) => month.spent);
  return {
    figures: [
      figure('Income', income),
      figure('Expenses', spent),
      figure('Net', income - spent),
      figure('Net per month', share(income - spent, 1, months.length)),
    ],
    tables: [
      {
        title: 'By month',
        columns: [column('Month', 'month'), column('Income'), column('Expenses'), column('Net')],
        rows: months.map((row) => [row.month, row.income, row.spent, row.income - row.spent]),
        total: ['Total', income, spent, income - spent],
      },
    ],
    note: CASH_BASIS,
  };
}

type Line = [label: string, amount: Minor];

const totalOf = (lines: Line[]) => sumOf(lines, ([, amount]) => amount);

const statementPart = (title: string, lines: Line[], totalLabel: string): ReportTable => ({
  title,
  columns: [column('Item', 'text'), column('Amount')],
  rows: lines,
  total: [totalLabel, totalOf(lines)],
});

export function operatingStatement(
  received: Income,
  spending: { category: ExpenseCategory; amount: Minor }[],
): Report {
  const linesFor = (operating: boolean) =>
    spending
      .filter(({ category, amount }) => amount !== 0 && CATEGORIES[category].operating === operating)
      .map(({ category, amount }): Line => [CATEGORIES[category].label, amount]);
  const income = INCOME_PARTS.map(([part, label]): Line => [label, received[part]]);
  const operating = linesFor(true);
  const net: Line = ['Net operating income', totalOf(income) - totalOf(operating)];
  const result = [net, ...linesFor(false).map(([label, amount]): Line => [label, -amount])];
  return {
    figures: [
      figure('Income', totalOf(income)),
      figure('Operating expenses', totalOf(operating)),
      figure(...net),
      figure('Net cash flow', totalOf(result)),
    ],
    tables: [
      statementPart('Income', income, 'Total income'),
      statementPart('Operating expenses', operating, 'Total operating expenses'),
      statementPart('Result', result, 'Net cash flow'),
    ],
    note: `${CASH_BASIS} Net operating income is before interest and capital improvements.`,
  };
}
