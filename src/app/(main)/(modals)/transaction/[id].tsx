export { EditTransactionScreen as default } from '@/features/transaction-form/edit-transaction-screen';
