export { PushedTransactionListScreen as default } from '@/features/transaction-list/transaction-list-screen';
