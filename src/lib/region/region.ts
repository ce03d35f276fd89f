import type { Weekday } from '@/lib/dates/periods';
import { isCurrencyCode } from '@/lib/money/currencies';

/** The device's conventions for numbers and dates. Words and digits are always English. */
export interface Region {
  /** A BCP 47 language tag. */
  locale: string;
  currency: string;
  decimalSeparator: '.' | ',';
  groupingSeparator: string;
  /** 12,34,567 in place of 1,234,567. */
  usesLakhGrouping: boolean;
  isSymbolFirst: boolean;
  hasSymbolSpace: boolean;
  isDayFirst: boolean;
  uses24HourClock: boolean;
  weekStart: Weekday;
}

/** What the operating system reports. Missing values are derived from locale. */
export interface DevicePreferences {
  locale: string;
  currency?: string | null;
  decimalSeparator?: string | null;
  groupingSeparator?: string | null;
  uses24HourClock?: boolean | null;
  weekStart?: Weekday | null;
}

const FALLBACK_CURRENCY = 'USD';

// Hermes has no formatToParts on iOS, so conventions are read from formatted samples.
export function createRegion(preferences: DevicePreferences): Region {
  // Unicode extensions ("-u-mu-celsius") carry no convention that is used here.
  const locale = preferences.locale.replace(/-u-.*$/, '');
  const latinLocale = `${locale}-u-ca-gregory-nu-latn`;
  const numberSample = new Intl.NumberFormat(latinLocale).format(1234567.5);
  const moneySample = (1).toLocaleString(latinLocale, { style: 'currency', currency: 'EUR' });
  const sampleDate = new Date(2000, 10, 22, 13);
  const dateSample = sampleDate.toLocaleDateString(latinLocale);
  const timeSample = sampleDate.toLocaleTimeString(latinLocale);
  const decimalSeparator =
    (preferences.decimalSeparator ?? numberSample.at(-2)) === ',' ? ',' : '.';
  const { currency } = preferences;

  return {
    locale,
    currency: currency && isCurrencyCode(currency) ? currency : FALLBACK_CURRENCY,
    decimalSeparator,
    groupingSeparator: resolveGroupingSeparator(
      preferences.groupingSeparator ?? /\D/.exec(numberSample)?.[0],
      decimalSeparator,
    ),
    usesLakhGrouping: numberSample.startsWith('12'),
    isSymbolFirst: /\d$/.test(moneySample),
    hasSymbolSpace: /€\s/.test(moneySample),
    isDayFirst: dateSample.indexOf('22') <= dateSample.indexOf('11'),
    uses24HourClock: preferences.uses24HourClock ?? timeSample.includes('13'),
    weekStart: preferences.weekStart ?? 1,
  };
}

/** Replaces a separator that is missing, is for non-Latin digits, or equals decimalSeparator. */
function resolveGroupingSeparator(separator: string | undefined, decimalSeparator: string): string {
  if (separator && separator !== decimalSeparator && /^[.,\s'’]$/.test(separator)) return separator;
  return decimalSeparator === ',' ? '.' : ',';
}
