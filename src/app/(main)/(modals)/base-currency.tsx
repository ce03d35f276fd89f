export { BaseCurrencyScreen as default } from '@/features/base-currency/base-currency-screen';
