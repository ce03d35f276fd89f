import { calculateWeightedSum } from '@/lib/math/statistics';

import { endsWithGreeting } from './merchant-name';
import { MAX_HEADER_ROW_COUNT, type Segment } from './segments';
import type { TextKind } from './text-kind';
import { isGenericName, removeGenericWords } from './wrapped-names';
import { compileTerms } from '../text/term-pattern';
import {
  BUSINESS_TERMS,
  DESCRIPTOR_TERMS,
  RETAINED_LEGAL_FORMS,
} from '../vocabulary/merchant-terms';

export interface MerchantCandidate {
  name: string;
  score: number;
}

/** The rows above the first price. */
interface Header {
  rowCount: number;
  addressRowIndex: number;
  /** The rows that hold a plausible name. */
  nameRowIndexes: number[];
}

const BUSINESS_PATTERN = compileTerms(BUSINESS_TERMS);
const DESCRIPTOR_PATTERN = new RegExp(compileTerms(DESCRIPTOR_TERMS), 'g');
const RETAINED_LEGAL_FORM_PATTERN = compileTerms(RETAINED_LEGAL_FORMS);

// Text that matches none of these is a fragment of a logo or of the background.
const NAME_PATTERNS = [
  /\p{L}{4}|\p{L}{3}\W+\p{L}{3}|\p{L}{2}['’]s/u,
  // "A&B", "A-B-C"
  /[\p{Lu}&]{3}|\p{Lu}[.-]\p{Lu}[.-]\p{Lu}/u,
  // "El Sol", "Pho 21"
  /^\p{Lu}\p{Ll} \p{Lu}\p{Ll}{2}$|^\p{Lu}\p{Ll}{2} ?\d\d$/u,
];

// A kind without a score cannot be the merchant.
const KIND_SCORES: Partial<Record<TextKind, number>> = {
  name: 0,
  location: -2,
  message: -5,
  document: -5.5,
  address: -6,
};
// Multiplies the kind's score: "Round Table Pizza" has a document term by coincidence.
const BUSINESS_KIND_FACTOR = 0.4;

const WORDING_WEIGHTS = {
  kindScore: 1,
  hasBusinessTerm: 1.25,
  hasOmittedLegalForm: 1,
  hasRetainedLegalForm: 7,
  numberCount: -1.25,
  startsInLowerCase: -1,
  isFragment: -3,
  isSentence: -2.5,
  isGarbled: -2,
  isGeneric: -3,
};

const POSITION_WEIGHTS = {
  isInHeader: 3,
  precedence: 3,
  logSize: 2,
  precedesAddress: 1,
  followsAddress: -1.5,
  isOffCenter: -1,
  isOutsideReceipt: -3,
};

const REFERENCE_WEIGHTS = {
  followsGreeting: 3.5,
  matchesHost: 4,
  isFooterCompany: 4.5,
  isRepeated: 1.5,
};

const MIN_BRAND_KEY_LENGTH = 4;
const MIN_PARTIAL_KEY_LENGTH = 5;
const MAX_RELATIVE_SIZE = 2;
const MAX_ADDRESS_DISTANCE = 4;
const MAX_CENTERED_OFFSET = 0.25;
const MAX_RECEIPT_OFFSET = 0.55;

/** Scores the segments of the header, and those elsewhere that are marked as a merchant's name. */
export function scoreSegments(segments: Segment[], hosts: string[]): MerchantCandidate[] {
  const header = findHeader(segments);
  const hostKeys = hosts.map(createKey);
  const keys = segments.map(({ text, kind }) => (kind === 'address' ? '' : createKey(text)));

  return segments.flatMap((segment, index) => {
    if (!(segment.kind in KIND_SCORES)) return [];
    const key = createKey(segment.text);
    const isInHeader = segment.rowIndex < header.rowCount;
    const markers = {
      followsGreeting: segment.followsGreeting || endsWithGreeting(segments[index - 1]?.text ?? ''),
      matchesHost: hostKeys.some((hostKey) => isHostOf(hostKey, key)),
      isFooterCompany: !isInHeader && segment.hasOmittedLegalForm,
    };
    const isMarked = Object.values(markers).includes(true) || hasRetainedLegalForm(segment.text);
    if (!isInHeader && !isMarked) return [];

    const brandKey = createBrandKey(segment.text);
    const isRepeated =
      brandKey.length >= MIN_BRAND_KEY_LENGTH &&
      keys.some((otherKey, otherIndex) => otherIndex !== index && otherKey.includes(brandKey));
    const referenceScore = calculateWeightedSum(REFERENCE_WEIGHTS, { ...markers, isRepeated });
    return {
      name: segment.name,
      score: scoreWording(segment) + scorePosition(segment, header) + referenceScore,
    };
  });
}

function findHeader(segments: Segment[]): Header {
  const ownSegments = segments.filter(({ centerOffset }) => centerOffset <= MAX_RECEIPT_OFFSET);
  const firstPrice = ownSegments.find(({ kind }) => kind === 'price');
  // On the first row, an address is more likely a name that contains a number.
  const address = ownSegments.find(({ kind, rowIndex }) => kind === 'address' && rowIndex > 0);
  return {
    rowCount: Math.min(firstPrice?.rowIndex ?? Infinity, MAX_HEADER_ROW_COUNT),
    addressRowIndex: address?.rowIndex ?? Infinity,
    nameRowIndexes: ownSegments
      .filter(
        ({ kind, name }) =>
          kind === 'name' && !isFragment(name) && !isSentence(name) && !isGarbled(name),
      )
      .map(({ rowIndex }) => rowIndex),
  };
}

function scoreWording({ name, text, kind, hasOmittedLegalForm }: Segment): number {
  const hasBusinessTerm = BUSINESS_PATTERN.test(text);
  const kindFactor = hasBusinessTerm && !/\d{3}/.test(text) ? BUSINESS_KIND_FACTOR : 1;
  return calculateWeightedSum(WORDING_WEIGHTS, {
    kindScore: (KIND_SCORES[kind] ?? 0) * kindFactor,
    hasBusinessTerm,
    hasOmittedLegalForm,
    hasRetainedLegalForm: hasRetainedLegalForm(text),
    numberCount: text.match(/\d+/g)?.length ?? 0,
    startsInLowerCase: /^\p{Ll}/u.test(name),
    isFragment: isFragment(name),
    isSentence: isSentence(name),
    isGarbled: isGarbled(name),
    isGeneric: isGenericName(text.replace(DESCRIPTOR_PATTERN, '')),
  });
}

function scorePosition({ rowIndex, relativeSize, centerOffset }: Segment, header: Header): number {
  const isInHeader = rowIndex < header.rowCount;
  const precedingNameCount = header.nameRowIndexes.filter((index) => index < rowIndex).length;
  const addressDistance = header.addressRowIndex - rowIndex;
  return calculateWeightedSum(POSITION_WEIGHTS, {
    isInHeader,
    precedence: isInHeader ? 1 / (1 + precedingNameCount) : 0,
    logSize: Math.log2(Math.min(relativeSize, MAX_RELATIVE_SIZE)),
    precedesAddress: addressDistance > 0 && addressDistance <= MAX_ADDRESS_DISTANCE,
    followsAddress: isInHeader && addressDistance < 0,
    isOffCenter: centerOffset > MAX_CENTERED_OFFSET,
    isOutsideReceipt: centerOffset > MAX_RECEIPT_OFFSET,
  });
}

function createKey(text: string): string {
  return text.replace(/[^a-z\d]/g, '');
}

/** Other rows often shorten "fernleys restaurant" to "fernleys". */
function createBrandKey(text: string): string {
  const key = createKey(text);
  const shortKey = createKey(removeGenericWords(text));
  return shortKey.length >= MIN_BRAND_KEY_LENGTH && key.includes(shortKey) ? shortKey : key;
}

/** A host can add words to the name ("eatfernleys"), and a name can add a branch to the host. */
function isHostOf(hostKey: string, key: string): boolean {
  if (Math.min(hostKey.length, key.length) < MIN_PARTIAL_KEY_LENGTH) return hostKey === key;
  return hostKey.includes(key) || key.startsWith(hostKey);
}

function hasRetainedLegalForm(text: string): boolean {
  return text.search(RETAINED_LEGAL_FORM_PATTERN) > 3;
}

function isFragment(name: string): boolean {
  return !NAME_PATTERNS.some((pattern) => pattern.test(name));
}

function isSentence(name: string): boolean {
  const lowerCaseWordCount = name.match(/(?:^| )\p{Ll}{2}/gu)?.length ?? 0;
  return name.split(' ').length > 8 || lowerCaseWordCount >= 3;
}

/** Whether name has a stray symbol, a word that ends in one capital, or a digit inside a word. */
function isGarbled(name: string): boolean {
  return /[^\p{L}\d\s&'’".,()/+@!®*·-]|^\(|\p{Ll}\p{Lu}(?!\p{L})|\p{L}\d+\p{L}/u.test(name);
}
