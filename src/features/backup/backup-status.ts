import * as v from 'valibot';

import { setLastBackupAt } from '@/database/backup-queries';
import { getRevision } from '@/database/change-tracking';
import { findSettings } from '@/database/settings';
import { hasTransactions } from '@/database/transaction-queries';
import type { OperationContext } from '@/features/data/operation-context';
import { formatLocalDate, getToday, type LocalDate, shiftDate } from '@/lib/dates/local-date';
import type { SecureStorage } from '@/services/secure-storage';

const OVERDUE_DAY_COUNT = 7;
export const REMINDER_DELAY_DAYS = 30;

const MARKER_KEY = 'backup.marker';
const FIRST_CHANGE_DATE_KEY = 'backup.firstChangeDate';
const NEXT_REMINDER_DATE_KEY = 'backup.nextReminderDate';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
/** Identifies this install's last complete cloud backup. */
const markerSchema = v.object({
  revision: v.string(),
  createdAt: timestampSchema,
  /** createdAt of the oldest snapshot that was not known to have left the device. */
  pendingSince: timestampSchema,
});
const dateSchema = v.pipe(v.string(), v.isoDate());

type StatusContext = Pick<OperationContext, 'database' | 'secureStorage'>;

export interface BackupStatus {
  lastBackupAt: string | null;
  /** There are transactions, and the data differs from the last backup. */
  hasChanges: boolean;
  /** The day on which recordFirstChange noticed hasChanges. */
  firstChangeDate: LocalDate | null;
  isDue: boolean;
  isOverdue: boolean;
  /** An upload that is still pending counts as an overdue backup. */
  isPastUploadDeadline: boolean;
  isReminderPostponed: boolean;
}

export async function getBackupStatus({
  database,
  secureStorage,
}: StatusContext): Promise<BackupStatus> {
  const [marker, firstChangeDate, nextReminderDate] = await Promise.all([
    readValue(secureStorage, MARKER_KEY, markerSchema),
    readValue(secureStorage, FIRST_CHANGE_DATE_KEY, dateSchema),
    readValue(secureStorage, NEXT_REMINDER_DATE_KEY, dateSchema),
  ]);
  const today = getToday();
  const overdueDate = shiftDate(today, -OVERDUE_DAY_COUNT);
  const recordedBackupAt = (await findSettings(database))?.lastBackupAt ?? null;
  const hasChanges =
    (await hasTransactions(database)) && marker?.revision !== (await getRevision(database));
  // The two times differ when the marker belongs to another database.
  const isBackedUpToday =
    marker?.createdAt === recordedBackupAt && formatLocalDate(new Date(marker.createdAt)) === today;

  return {
    // A restored database holds the time of an earlier backup, so the marker comes first.
    lastBackupAt: marker?.createdAt ?? recordedBackupAt,
    hasChanges,
    firstChangeDate,
    isDue: hasChanges && !isBackedUpToday,
    isOverdue: hasChanges && firstChangeDate !== null && firstChangeDate <= overdueDate,
    isPastUploadDeadline:
      marker !== null && formatLocalDate(new Date(marker.pendingSince)) <= overdueDate,
    isReminderPostponed: nextReminderDate !== null && today < nextReminderDate,
  };
}

/** Pass null when this install's backups are gone. */
export async function recordLastBackup(
  { database, secureStorage }: StatusContext,
  marker: v.InferOutput<typeof markerSchema> | null,
): Promise<void> {
  await writeValue(secureStorage, MARKER_KEY, marker);
  await writeValue(secureStorage, FIRST_CHANGE_DATE_KEY, null);
  await setLastBackupAt(database, marker?.createdAt ?? null);
}

export function recordFirstChange(secureStorage: SecureStorage): Promise<void> {
  return writeValue(secureStorage, FIRST_CHANGE_DATE_KEY, getToday());
}

export function postponeReminder({ secureStorage }: StatusContext): Promise<void> {
  const nextReminderDate = shiftDate(getToday(), REMINDER_DELAY_DAYS);
  return writeValue(secureStorage, NEXT_REMINDER_DATE_KEY, nextReminderDate);
}

/** Returns null for a value that is missing, unreadable or invalid. */
async function readValue<Value>(
  secureStorage: SecureStorage,
  key: string,
  schema: v.GenericSchema<Value>,
): Promise<Value | null> {
  try {
    return v.parse(v.nullable(schema), JSON.parse((await secureStorage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}

function writeValue(secureStorage: SecureStorage, key: string, value: unknown): Promise<void> {
  return secureStorage.setItem(key, JSON.stringify(value));
}
