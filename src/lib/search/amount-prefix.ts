import { getCurrency } from '@/lib/money/currencies';
import { convertToMinorUnits } from '@/lib/money/minor-units';
import { parseDecimalInput } from '@/lib/money/parse-decimal-input';
import type { Region } from '@/lib/region/region';

/** An amount whose remaining fraction digits are unknown: "23.4" stands for 23.40 to 23.49. */
export interface AmountPrefix {
  decimal: string;
  fractionDigitCount: number;
}

/** Both bounds are inclusive. */
export interface AmountRange {
  minMinor: number;
  maxMinor: number;
}

const SIGN_AND_SYMBOL_PATTERN = /^[-+\u2212\p{Sc}]+|\p{Sc}$/gu;
const LAST_DIGIT_GROUP_PATTERN = /([.,])(\d*)$/;

/** Returns null when text is not a number. A sign and a currency symbol are ignored. */
export function parseAmountPrefix(text: string, region: Region): AmountPrefix | null {
  const numberText = text.replace(SIGN_AND_SYMBOL_PATTERN, '');
  const input = parseDecimalInput(numberText, region);
  if (input.status === 'invalid') return null;

  const [, separator, digits = ''] = LAST_DIGIT_GROUP_PATTERN.exec(numberText) ?? [];
  const isThousandsGroup = separator === region.groupingSeparator && digits.length === 3;
  return {
    // Rows show amounts with the region's grouping separator, so that reading wins.
    decimal: input.status === 'ambiguous' ? input.groupedValue : input.value,
    fractionDigitCount: isThousandsGroup ? 0 : digits.length,
  };
}

/** Returns the amounts in currency that start with prefix, or null when there can be none. */
export function getAmountRange(prefix: AmountPrefix, currency: string): AmountRange | null {
  const minMinor = convertToMinorUnits(prefix.decimal, currency);
  if (minMinor === undefined || !Number.isSafeInteger(minMinor)) return null;
  const { minorDigits } = getCurrency(currency);
  const unknownDigitCount = Math.max(minorDigits - prefix.fractionDigitCount, 0);
  return { minMinor, maxMinor: minMinor + 10 ** unknownDigitCount - 1 };
}
