import { getCalendars, getLocales, type Locale } from 'expo-localization';

import type { Weekday } from '@/lib/dates/periods';
import { createRegion, type Region } from '@/lib/region/region';

// expo-localization numbers weekdays from Sunday (1) to Saturday (7).
const ISO_WEEKDAYS: Record<number, Weekday> = { 1: 7, 2: 1, 3: 2, 4: 3, 5: 4, 6: 5, 7: 6 };

/** On iOS and Xiaomi phones the region is a separate setting, which languageTag can leave out. */
function getLanguageTag({ languageTag, languageCode, regionCode }: Locale): string {
  // Xiaomi's value is an unvalidated system property, and Intl throws on a malformed tag.
  const hasValidRegion = /^([a-z]{2}|\d{3})$/i.test(regionCode ?? '');
  return languageCode && hasValidRegion ? `${languageCode}-${regionCode}` : languageTag;
}

export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return createRegion({
    locale: getLanguageTag(locale),
    currency: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator,
    uses24HourClock: calendar.uses24hourClock,
    weekStart: ISO_WEEKDAYS[calendar.firstWeekday ?? 0],
  });
}
