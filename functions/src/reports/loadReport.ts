import { buildIncomeSumQuery } from '@/domain/rent/monthlyIncome';
import { ABOVE_ZERO, arrearsByAge, leasesByDeposit } from '@/domain/rent/queries';
import { buildMonthlyReport, operatingStatement } from '@/domain/reports/cashReports';
import { EXPENSE_CATEGORIES } from '@/domain/reports/categories';
import { expensesPaid, rentUnderLease } from '@/domain/reports/queries';
import { monthsOf } from '@/domain/reports/range';
import { rentRollSummary } from '@/domain/reports/rentRoll';
import type { Report, ReportKind } from '@/domain/reports/report';
import type { Scope } from './scope';

async function income({ store, where, range }: Scope) {
  const months = monthsOf(range).map(async (month) => {
    const [received, paid] = await Promise.all([
      store.totals(buildIncomeSumQuery(where, month)),
      store.totals(expensesPaid(where, month)),
    ]);
    return { month: month.from, income: received.income, spent: paid.amount };
  });
  return buildMonthlyReport(await Promise.all(months));
}

async function operating({ store, where, range }: Scope) {
  const [received, spending] = await Promise.all([
    store.totals(buildIncomeSumQuery(where, range)),
    Promise.all(
      EXPENSE_CATEGORIES.map(async (category) => ({
        category,
        ...(await store.totals(expensesPaid({ ...where, category }, range))),
      })),
    ),
  ]);
  return operatingStatement(received, spending);
}

async function rentRoll({ store, where, propertiesQuery }: Scope) {
  const [held, active, deposits, arrears] = await Promise.all([
    store.totals(propertiesQuery),
    store.totals(rentUnderLease({ ...where, status: 'active' })),
    store.totals(leasesByDeposit(where, ABOVE_ZERO)),
    store.totals(arrearsByAge(where, ABOVE_ZERO)),
  ]);
  return rentRollSummary({
    units: held.unitCount,
    occupied: active.count,
    monthlyRent: active['billing.monthlyRent'],
    depositsHeld: deposits['billing.depositHeld'],
    arrears: [
      ['1–30 days', arrears['billing.overdue1To30']],
      ['31–60 days', arrears['billing.overdue31To60']],
      ['61–90 days', arrears['billing.overdue61To90']],
      ['91+ days', arrears['billing.overdueOver90']],
    ],
  });
}

const LOADERS = { income, operating, rentRoll };

/** Every figure is a sum that the database takes, by the same queries as Home. No payment is read. */
export const loadReport = (kind: ReportKind, scope: Scope): Promise<Report> => LOADERS[kind](scope);
