import type { DateOrder } from './date-readings';

const MONTH_FIRST_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'PH'];
const YEAR_FIRST_REGIONS = ['CN', 'HU', 'JP', 'KR', 'LT', 'SE', 'TW'];
const MIXED_ORDER_REGIONS = ['CA'];

/**
 * Returns the order of a date's parts, or undefined where several are common. A stated
 * currency identifies the merchant's region, which differs from that of locale on a trip abroad.
 */
export function getExpectedDateOrder(
  locale: string,
  statedCurrency?: string,
): DateOrder | undefined {
  // An ISO 4217 code starts with its region's code.
  const region = statedCurrency?.slice(0, 2) ?? /[-_]([A-Z]{2})(?![a-z])/.exec(locale)?.[1];
  if (region === undefined) return locale === 'en' ? undefined : 'dayFirst';
  if (MIXED_ORDER_REGIONS.includes(region)) return undefined;
  if (YEAR_FIRST_REGIONS.includes(region)) return 'yearFirst';
  return MONTH_FIRST_REGIONS.includes(region) ? 'monthFirst' : 'dayFirst';
}
