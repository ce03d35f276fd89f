// Shorter terms occur inside unrelated words too often.
const MIN_SUBSTRING_LENGTH = 6;

/** Splits a comma-separated list of terms. */
export function splitTerms(termList: string): string[] {
  return termList
    .split(',')
    .map((term) => term.trim())
    .filter((term) => term !== '');
}

/**
 * Compiles comma-separated terms into a pattern for text from normalizeSearchText. Recognizers drop
 * spaces, so a space in a term is optional and a long term also matches inside a word. A short term
 * matches a whole word. Modifiers:
 *
 * - "*tax", "promo*": no word boundary on that side.
 * - "=s total": word boundaries on a long term.
 * - "^sum": the first word of its box.
 * - "^bar$": also followed by no word longer than a currency code.
 */
export function compileTerms(...termLists: string[]): RegExp {
  const terms = [...new Set(termLists.flatMap(splitTerms))].sort((a, b) => b.length - a.length);
  // Terms are grouped by their start condition, which is then tested once at each position.
  const sources = [...new Set(terms.map(getStartSource))].map((startSource) => {
    const groupTerms = terms.filter((term) => getStartSource(term) === startSource);
    return `${startSource}(?:${groupTerms.map(convertTermToSource).join('|')})`;
  });
  return new RegExp(sources.join('|'));
}

function isWholeWord(term: string): boolean {
  return /^[=^]/.test(term) || term.replace(/[ *]/g, '').length < MIN_SUBSTRING_LENGTH;
}

function getStartSource(term: string): string {
  // "x" masks card numbers.
  if (term.startsWith('^')) return '(?:^|\\t)[^a-wyz]*';
  return isWholeWord(term) && !term.startsWith('*') ? '(?<![a-z])' : '';
}

function convertTermToSource(term: string): string {
  const source = term.replace(/[=*^$]/g, '').replaceAll(' ', "[\\s.'/-]{0,3}");
  if (term.endsWith('$')) return `${source}(?![a-z]|.*[a-wyz]{4})`;
  return isWholeWord(term) && !term.endsWith('*') ? `${source}(?![a-z])` : source;
}
