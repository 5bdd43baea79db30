export { ExpenseScreen, NewExpenseScreen } from './expenses/ExpenseScreen';
export { ExpensesScreen } from './expenses/ExpensesScreen';
export { ReportsScreen } from './ReportsScreen';
