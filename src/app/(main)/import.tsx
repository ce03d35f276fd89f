export { ImportScreen as default } from '@/features/csv-import/import-screen';
