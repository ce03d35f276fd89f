export { NewBudgetScreen as default } from '@/features/budget-editor/new-budget-screen';
