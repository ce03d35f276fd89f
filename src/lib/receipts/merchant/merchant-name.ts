import { normalizeSearchText } from '@/lib/text/normalize-text';

import { compileTerms, splitTerms } from '../text/term-pattern';
import {
  CAPITALIZED_ABBREVIATIONS,
  GREETING_TERMS,
  LOWER_CASE_WORDS,
  OMITTED_LEGAL_FORMS,
  PRONOUN_TERMS,
} from '../vocabulary/merchant-terms';

export interface ExtractedName {
  name: string;
  followsGreeting: boolean;
  hasOmittedLegalForm: boolean;
}

const GREETING_PATTERN = compileTerms(GREETING_TERMS);
const PRONOUN_PATTERN = new RegExp(`^\\s*(?:${compileTerms(PRONOUN_TERMS).source})`);
const LEGAL_FORM_PATTERN = compileTerms(OMITTED_LEGAL_FORMS);
const LETTER_SPACING_PATTERN = /(?<!\S)\p{L}(?: \p{L}){3,}(?!\S)/gu;
// Each of these ends the name.
const SUFFIX_PATTERNS = [
  /(?:\bstore ?)?# ?\d|\bstore \d/,
  // A company registration number.
  /\((?:co\b|[a-z]{0,3} ?\d{3})|\b\d{5,}-[a-z]\b| 0\d{5,}$/,
  // A phone number.
  /\b\d{3}[ .-]\d{3}[ .-]\d{4}| (?:tel|phone)\W+\d/,
  // A street address.
  / - \d+ \p{L}/u,
  // A quoted slogan.
  / "\S+ \S+ [^"]+"/,
  /welcomes ?you|vous ?remercie/,
];
const SUFFIX_PATTERN = new RegExp(
  `(?<=\\p{L}.*)(?:${SUFFIX_PATTERNS.map(({ source }) => source).join('|')}).*$`,
  'iu',
);
const LEADING_STORE_NUMBER_PATTERN = /^# ?\d+/;

/** Removes the greeting, identifiers, legal form and decoration around a name in printed text. */
export function extractName(printedText: string): ExtractedName {
  const text = printedText
    .normalize('NFC')
    .replace(LETTER_SPACING_PATTERN, (letters) => letters.replaceAll(' ', ''));
  const greetingEndIndex = findGreetingEndIndex(foldCharacters(text));
  const remainder = text.slice(greetingEndIndex);
  const followsGreeting =
    greetingEndIndex > 0 &&
    /\p{L}{2}/u.test(remainder) &&
    !PRONOUN_PATTERN.test(foldCharacters(remainder));
  const fullName = (followsGreeting ? remainder.replace(/!.*/, '') : text)
    .replace(LEADING_STORE_NUMBER_PATTERN, '')
    .replace(SUFFIX_PATTERN, '');
  const legalFormIndex = findLegalFormIndex(foldCharacters(fullName));
  const name = fullName.slice(0, legalFormIndex).replace(/^[^\p{L}\d(&]+|[^\p{L}\d)&]+$/gu, '');
  return { name, followsGreeting, hasOmittedLegalForm: legalFormIndex !== undefined };
}

/** Whether normalized text ends with a greeting, so that the name is on the next row. */
export function endsWithGreeting(text: string): boolean {
  return text !== '' && findGreetingEndIndex(text) === text.length;
}

/** Returns 0 when text has no greeting. */
function findGreetingEndIndex(text: string): number {
  const match = GREETING_PATTERN.exec(text);
  return match ? match.index + match[0].length : 0;
}

function findLegalFormIndex(text: string): number | undefined {
  const match = LEGAL_FORM_PATTERN.exec(text);
  if (!match || match.index < 2) return undefined;
  // Without dots, two-letter forms are also words ("as", "sa") and units ("kg").
  const isAmbiguous =
    match[0].replace(/[^a-z.]/g, '').length === 2 || text[match.index - 1] === '.';
  const isSuffix = !/\w/.test(text.slice(match.index + match[0].length)) && !/\d/.test(text);
  return isAmbiguous && !isSuffix ? undefined : match.index;
}

/** Like normalizeSearchText, but an index in the result is also an index in text. */
function foldCharacters(text: string): string {
  return text
    .replace(/[^ -~]/g, (character) => normalizeSearchText(character)[0] ?? ' ')
    .toLowerCase();
}

const lowerCaseWords = new Set(splitTerms(LOWER_CASE_WORDS));
const capitalizedAbbreviations = new Set(splitTerms(CAPITALIZED_ABBREVIATIONS));

/** Converts a name in a single letter case to title case. Mixed case is the merchant's own. */
export function formatName(name: string): string {
  if (name !== name.toLowerCase() && /[a-z]/.test(name)) return name;
  return name.replace(/\p{L}+/gu, (word, index: number) => {
    const lowerCaseWord = word.toLowerCase();
    const isPossessive = lowerCaseWord === 's' && /['’`]/.test(name.charAt(index - 1));
    const isInnerWord = index > 0 && index + word.length < name.length;
    if (isPossessive || (isInnerWord && lowerCaseWords.has(lowerCaseWord))) return lowerCaseWord;
    const isInitialism =
      /^[b-df-hj-np-tv-xz]{2,4}$/.test(lowerCaseWord) &&
      !capitalizedAbbreviations.has(lowerCaseWord);
    return isInitialism
      ? word.toUpperCase()
      : word.charAt(0).toUpperCase() + word.slice(1).replaceAll('İ', 'i').toLowerCase();
  });
}
