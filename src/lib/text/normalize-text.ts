/** The stored form of a name or note: trimmed and in Unicode NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** A key that is equal for texts that differ only in letter case, in any script. */
export function foldCase(text: string): string {
  // The pass through upper case expands ß to ss; the final sigma is the one contextual mapping.
  return normalizeText(text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ'));
}

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Marks in Indic scripts,
// Thai and kana are letters of the word, so they stay.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

// Letters whose stroke or ligature has no Unicode decomposition.
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ħ: 'h', ł: 'l', ø: 'o', œ: 'oe' };

/** A key that ignores letter case, accents, apostrophe style and repeated white space. */
export function normalizeSearchText(text: string): string {
  return foldCase(text.normalize('NFKD').replace(ACCENT_PATTERN, ''))
    .replace(/[æđħłøœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
