import type { Weekday } from '@/lib/dates/periods';
import { createRegion, type Region } from '@/lib/region/region';
import { getCalendars } from 'expo-localization';

/** A browser reports no currency, so first run starts from the fallback currency. */
export function getBrowserRegion(): Region {
  return createRegion({
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    // Unlike a phone, a browser already numbers weekdays as ISO 8601 does.
    weekStart: getCalendars()[0].firstWeekday as Weekday | null,
  });
}
