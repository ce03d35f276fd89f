import Papa from 'papaparse';

/**
 * Text that a spreadsheet would run as a formula. The writer prefixes it with an apostrophe. Leading
 * apostrophes are part of the pattern, so that removing one always restores the original text.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

const TAG_SEPARATOR_PATTERN = /[,;|]|\s#/;

/** Removes the apostrophe that escapes a formula, and NUL, at which SQLite's text functions stop. */
export function parseTextCell(text: string): string {
  const isEscaped = text.startsWith("'") && FORMULA_PATTERN.test(text);
  return (isEscaped ? text.slice(1) : text).replaceAll('\0', '');
}

/** Joins tagNames with commas. A name that contains a separator is quoted, as in a CSV row. */
export function formatTagsCell(tagNames: readonly string[]): string {
  if (tagNames.length === 0) return '';
  return Papa.unparse([tagNames], { quotes: (name: string) => TAG_SEPARATOR_PATTERN.test(name) });
}

export function splitTagsCell(text: string): string[] {
  if (text === '') return [];
  if (!text.includes('"')) return text.split(TAG_SEPARATOR_PATTERN);
  return Papa.parse<string[]>(text, { delimiter: ',' }).data.flat();
}
