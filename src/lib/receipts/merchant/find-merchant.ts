import type { Row } from '../layout/rows';
import { calculateWeightedSum, findMaxBy } from '../statistics';
import { compileTerms } from '../text/term-pattern';
import {
  BUSINESS_TERMS,
  RETAINED_LEGAL_FORMS,
  SHARED_HOST_TERMS,
} from '../vocabulary/merchant-terms';
import { endsWithGreeting, formatName } from './merchant-name';
import { createSegments, type Segment } from './segments';
import type { TextKind } from './text-kind';
import { isGenericName, joinWrappedNames } from './wrapped-names';

interface MerchantCandidate {
  name: string;
  score: number;
}

const BUSINESS_PATTERN = compileTerms(BUSINESS_TERMS);
const RETAINED_LEGAL_FORM_PATTERN = compileTerms(RETAINED_LEGAL_FORMS);
const SHARED_HOST_PATTERN = compileTerms(SHARED_HOST_TERMS);
const HOST_PATTERN = /www\. ?([a-z][a-z\d-]+)\.|\b([a-z][a-z\d-]+)\.(?:com|co\.[a-z]{2})\b/g;

const KIND_SCORES: Partial<Record<TextKind, number>> = {
  name: 0,
  location: -2,
  message: -5,
  document: -5.5,
  address: -6,
};

const WEIGHTS = {
  kindScore: 1,
  isInHeader: 3,
  precedence: 2.5,
  logSize: 2,
  precedesAddress: 1,
  followsAddress: -1.5,
  followsGreeting: 3.5,
  hasBusinessTerm: 1.25,
  hasOmittedLegalForm: 2.5,
  hasRetainedLegalForm: 6,
  matchesHost: 2.5,
  isRepeated: 1.5,
  isOffCenter: -1,
  isOutsideReceipt: -3,
  isFragment: -3,
  isSentence: -2,
  isGarbled: -2,
  isGeneric: -3,
};

const HOST_SCORE = 3;
const MIN_SCORE = 1.5;
const MAX_HEADER_ROW_COUNT = 25;
const MAX_RELATIVE_SIZE = 2.5;

/** Returns the merchant's name, formatted for display. */
export function findMerchant(rows: Row[]): string | undefined {
  const hosts = findHosts(rows);
  const candidates = [
    ...scoreSegments(joinWrappedNames(createSegments(rows)), hosts),
    ...hosts.map((host) => ({ name: host.replaceAll('-', ' '), score: HOST_SCORE })),
  ];
  const best = findMaxBy(candidates, ({ score }) => score);
  return best && best.score >= MIN_SCORE ? formatName(best.name) : undefined;
}

/** Returns the second-level domain of each web or mail address. */
function findHosts(rows: Row[]): string[] {
  return rows
    .flatMap(({ text }) => [...text.matchAll(HOST_PATTERN)])
    .map((match) => match[1] ?? match[2] ?? '')
    .filter((host) => !SHARED_HOST_PATTERN.test(host));
}

export function scoreSegments(segments: Segment[], hosts: string[]): MerchantCandidate[] {
  const keys = segments.map(({ text }) => createKey(text));
  const hostKeys = hosts.map(createKey);
  const firstPrice = segments.find(({ kind, rowIndex }) => kind === 'price' && rowIndex > 0);
  const headerRowCount = Math.min(firstPrice?.rowIndex ?? Infinity, MAX_HEADER_ROW_COUNT);
  const addressRowIndex =
    segments.find(({ kind, rowIndex }) => kind === 'address' && rowIndex > 0)?.rowIndex ?? Infinity;
  const headerNames = segments.filter(
    (segment) =>
      segment.kind === 'name' &&
      segment.rowIndex < headerRowCount &&
      !isFragment(segment.name) &&
      !isSentence(segment.name) &&
      !isGarbled(segment.name) &&
      segment.centerOffset < 0.5,
  );

  return segments.flatMap((segment, index) => {
    const { name, text, rowIndex, hasOmittedLegalForm } = segment;
    const kindScore = KIND_SCORES[segment.kind];
    if (kindScore === undefined) return [];
    const isInHeader = rowIndex < headerRowCount;
    const followsGreeting =
      segment.followsGreeting || endsWithGreeting(segments[index - 1]?.text ?? '');
    const hasRetainedLegalForm = text.search(RETAINED_LEGAL_FORM_PATTERN) > 3;
    const key = createKey(text);
    const matchesHost = hostKeys.some(
      (hostKey) => hostKey === key || (key.length >= 5 && hostKey.startsWith(key)),
    );
    if (
      !isInHeader &&
      !followsGreeting &&
      !hasOmittedLegalForm &&
      !hasRetainedLegalForm &&
      !matchesHost
    )
      return [];
    const score = calculateWeightedSum(WEIGHTS, {
      kindScore,
      isInHeader,
      precedence:
        isInHeader && 1 / (1 + headerNames.filter((other) => other.rowIndex < rowIndex).length),
      logSize: Math.log2(Math.min(segment.relativeSize, MAX_RELATIVE_SIZE)),
      precedesAddress: rowIndex < addressRowIndex && addressRowIndex - rowIndex <= 3,
      followsAddress: isInHeader && rowIndex > addressRowIndex,
      followsGreeting,
      hasBusinessTerm: BUSINESS_PATTERN.test(text),
      hasOmittedLegalForm,
      hasRetainedLegalForm,
      matchesHost,
      isRepeated:
        key.length >= 4 &&
        keys.some(
          (otherKey, otherIndex) =>
            otherIndex !== index &&
            otherKey.includes(key) &&
            segments[otherIndex]?.kind !== 'address',
        ),
      isOffCenter: segment.centerOffset > 0.25,
      isOutsideReceipt: segment.centerOffset > 0.55,
      isFragment: isFragment(name),
      isSentence: isSentence(name),
      isGarbled: isGarbled(name),
      isGeneric: isGenericName(text),
    });
    return { name, score };
  });
}

function createKey(text: string): string {
  return text.replace(/[^a-z\d]/g, '');
}

function isFragment(name: string): boolean {
  return !/\p{L}{4}|[\p{Lu}&]{3}|\p{L}{3} \p{L}{3}/u.test(name);
}

function isSentence(name: string): boolean {
  return name.split(' ').length > 8 || (name.match(/(?:^| )\p{Ll}{2}/gu)?.length ?? 0) >= 3;
}

function isGarbled(name: string): boolean {
  return /[^\p{L}\d\s&'’.,()/+@!®-]|^\(|\p{Ll}\p{Lu}+(?!\p{L})|\p{L}\d+\p{L}/u.test(name);
}
