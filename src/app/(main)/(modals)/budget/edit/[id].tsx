export { EditBudgetScreen as default } from '@/features/budget-editor/edit-budget-screen';
