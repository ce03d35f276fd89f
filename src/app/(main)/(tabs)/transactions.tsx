export { TransactionsTabScreen as default } from '@/features/transaction-list/transaction-list-screen';
