export { NewTransactionScreen as default } from '@/features/transaction-form/new-transaction-screen';
