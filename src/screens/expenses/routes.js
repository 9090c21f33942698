import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';

export const routes = [
  { name: 'Expenses', component: ExpensesScreen, access: ['expenses'] },
  { name: 'ExpenseForm', component: ExpenseFormScreen, access: ['expenses'] },
];
