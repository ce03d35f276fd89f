import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/lib/dates/periods';
import { createRegion, type Region } from '@/lib/region/region';

// expo-localization numbers weekdays from Sunday (1) to Saturday (7).
const ISO_WEEKDAYS: Record<number, Weekday> = { 1: 7, 2: 1, 3: 2, 4: 3, 5: 4, 6: 5, 7: 6 };

export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const { languageCode, regionCode } = locale;
  return createRegion({
    // On iOS the region is a separate setting, which languageTag does not always include.
    locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : locale.languageTag,
    currency: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator,
    uses24HourClock: calendar.uses24hourClock,
    weekStart: ISO_WEEKDAYS[calendar.firstWeekday ?? 0],
  });
}
