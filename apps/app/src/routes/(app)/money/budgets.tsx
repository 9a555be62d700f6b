export { BudgetsScreen as default } from '../../../features/money/budgets-screen';
