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
 * matches a whole word; "*" lifts that boundary on one side, and a leading "=" imposes it on a long
 * term.
 */
export function compileTerms(...termLists: string[]): RegExp {
  const terms = [...new Set(termLists.flatMap(splitTerms))].sort((a, b) => b.length - a.length);
  const wordStartSources = terms.filter(requiresWordStart).map(convertTermToSource);
  const sources = terms.filter((term) => !requiresWordStart(term)).map(convertTermToSource);
  if (wordStartSources.length > 0) sources.push(`(?<![a-z])(?:${wordStartSources.join('|')})`);
  return new RegExp(sources.join('|'));
}

function isWholeWord(term: string): boolean {
  return term.startsWith('=') || term.replace(/[ *]/g, '').length < MIN_SUBSTRING_LENGTH;
}

function requiresWordStart(term: string): boolean {
  return isWholeWord(term) && !term.startsWith('*');
}

function convertTermToSource(term: string): string {
  const source = term.replace(/[=*]/g, '').replaceAll(' ', "[\\s.'/-]{0,3}");
  return isWholeWord(term) && !term.endsWith('*') ? `${source}(?![a-z])` : source;
}
