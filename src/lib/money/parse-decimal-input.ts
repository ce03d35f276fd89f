import Big from 'big.js';

import type { Region } from '@/lib/region/region';

export type DecimalInput =
  | { status: 'valid'; value: string }
  | { status: 'ambiguous'; groupedValue: string; fractionalValue: string }
  | { status: 'invalid' };

const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_PATTERN = /^\d{1,3}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^\d{1,3}(\.\d{3})+(,\d*)?$/;

/**
 * Parses an unsigned number typed into a text field. Both "," and "." are decimal separators,
 * except that the region's grouping separator before exactly three digits is ambiguous.
 */
export function parseDecimalInput(input: string, region: Region): DecimalInput {
  const text = convertToLatinDigits(input).replace(/[\s'’]/g, '');
  if (SINGLE_GROUP_PATTERN.test(text) && text.includes(region.groupingSeparator)) {
    return {
      status: 'ambiguous',
      groupedValue: text.replace(region.groupingSeparator, ''),
      fractionalValue: normalizeDecimal(text),
    };
  }
  if (PLAIN_PATTERN.test(text)) return { status: 'valid', value: normalizeDecimal(text) };
  if (COMMA_GROUPED_PATTERN.test(text)) {
    return { status: 'valid', value: normalizeDecimal(text.replaceAll(',', '')) };
  }
  if (POINT_GROUPED_PATTERN.test(text)) {
    return { status: 'valid', value: normalizeDecimal(text.replaceAll('.', '')) };
  }
  return { status: 'invalid' };
}

/** The system's decimal keyboard types Arabic-Indic digits in the regions that use them. */
function convertToLatinDigits(text: string): string {
  // Both digit ranges start at a multiple of 16.
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

function normalizeDecimal(ungroupedText: string): string {
  return new Big(ungroupedText.replace(',', '.')).toFixed();
}

/** Formats a decimal string for a text field, so that parseDecimalInput reads it back unchanged. */
export function formatDecimalInput(decimal: string, region: Region): string {
  return decimal.replace('.', region.decimalSeparator);
}
