import type { Selectable } from 'kysely';

import type { Weekday } from '@/lib/dates/periods';

import type { Database } from './database';
import type { SettingsTable } from './schema/transaction-tables';

export interface Settings {
  baseCurrency: string;
  theme: Selectable<SettingsTable>['theme'];
  weekStart: Weekday;
  notificationsOn: boolean;
  lastBackupAt: string | null;
}

export type InitialSettings = Pick<Settings, 'baseCurrency' | 'weekStart' | 'notificationsOn'>;

/** Returns null until onboarding has been completed. */
export async function findSettings(database: Database): Promise<Settings | null> {
  const row = await database
    .selectFrom('settings')
    .select(['baseCurrency', 'theme', 'weekStart', 'notificationsOn', 'lastBackupAt'])
    .executeTakeFirst();
  return row ? { ...row, notificationsOn: Boolean(row.notificationsOn) } : null;
}

export async function getSettings(database: Database): Promise<Settings> {
  const settings = await findSettings(database);
  if (!settings) throw new Error('settings row is missing: onboarding has not been completed');
  return settings;
}

export async function insertSettings(database: Database, settings: InitialSettings): Promise<void> {
  await database
    .insertInto('settings')
    .values({ ...settings, notificationsOn: Number(settings.notificationsOn) })
    .execute();
}

/** Writes the settings row only. Rows that depend on baseCurrency or weekStart are not converted. */
export async function updateSettings(
  database: Database,
  { notificationsOn, ...changes }: Partial<Settings>,
): Promise<void> {
  await database
    .updateTable('settings')
    .set({
      ...changes,
      ...(notificationsOn !== undefined && { notificationsOn: Number(notificationsOn) }),
    })
    .execute();
}
