const ASCII_PATTERN = /^[ -~]*$/;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const DIRECTION_MARK_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// In both Arabic-Indic blocks, the last hexadecimal digit of a code point is the digit's value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Replaces the typographic and non-Latin forms of digits, signs and spaces with ASCII ones. */
export function normalizeCell(text: string): string {
  if (ASCII_PATTERN.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(DASH_PATTERN, '-')
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.')
    .replace(/[’\u066c]/g, "'");
}
