export { FirstRunRestoreScreen as default } from '@/features/restore/restore-screen';
