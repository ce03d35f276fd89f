export { BudgetHistoryScreen as default } from '@/features/budget-history/budget-history-screen';
