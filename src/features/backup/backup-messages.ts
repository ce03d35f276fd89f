import { isCorruptionError } from '@/database/backup-queries';
import { TimeoutError } from '@/lib/async/run-with-timeout';
import { CLOUD_RETENTION } from '@/lib/backup/retention';
import { SnapshotError, type SnapshotProblem } from '@/lib/backup/snapshot-error';
import { type BackupStore, BackupStoreError } from '@/services/backup-store';

type Provider = BackupStore['provider'];

export const PROVIDER_NAMES: Record<Provider, string> = {
  icloud: 'iCloud',
  'google-drive': 'Google Drive',
};

export const SIGN_IN_PROMPTS: Record<Provider, { message: string; buttonLabel: string }> = {
  icloud: {
    message:
      'In the Settings app, tap your name, then iCloud, and turn on iCloud Drive and Tallyslip.',
    buttonLabel: 'Open Settings',
  },
  'google-drive': {
    message:
      "Backups go to a private folder in your own Drive. Tallyslip can't see your other files.",
    buttonLabel: 'Connect Drive',
  },
};

const { newestCount, dayCount, monthCount } = CLOUD_RETENTION;
export const RETENTION_MESSAGE = `Runs daily when something changed. Keeps the latest ${newestCount}, one a day for ${dayCount} days and one a month for ${monthCount} months.`;

const PROBLEM_MESSAGES: Record<SnapshotProblem, string> = {
  foreign: "This isn't a Tallyslip backup. Look for a file named Tallyslip-backup.",
  damaged: 'This backup is damaged and unreadable. Try another one.',
  incomplete: 'Part of this backup is missing. If it is still uploading, try again later.',
  newer: 'This backup is from a newer Tallyslip. Update the app, then try again.',
  'too-large': 'This backup is larger than Tallyslip can restore.',
  'unsafe-name': "This backup has file names that aren't safe to use. Try another one.",
};

/** Explains why a backup or a restore failed and what to do about it. */
export function describeFailure(error: unknown, provider: Provider): string {
  const providerName = PROVIDER_NAMES[provider];
  if (error instanceof SnapshotError) return PROBLEM_MESSAGES[error.problem];
  if (error instanceof TimeoutError)
    return `${providerName} took too long to answer. Check your connection and try again.`;
  if (isCorruptionError(error))
    return 'Some data on this phone is damaged. Restore your latest backup to repair it.';
  if (!(error instanceof BackupStoreError))
    return 'Check that your phone has free storage, then try again.';

  switch (error.failure) {
    case 'signed-out':
      return `Sign in to ${providerName}, then try again.`;
    case 'offline':
      return "You're offline. Connect to the internet and try again.";
    case 'storage-full':
      return `Your ${providerName} storage is full. Free up some space and try again.`;
    case 'not-found':
      return 'This backup is no longer there.';
    case 'refused':
      return `${providerName} refused the request. Try again in a few minutes.`;
  }
}
