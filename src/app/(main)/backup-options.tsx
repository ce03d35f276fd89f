export { BackupOptionsScreen as default } from '@/features/backup/backup-options-screen';
