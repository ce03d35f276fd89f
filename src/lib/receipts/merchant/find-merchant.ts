import { findMaxBy } from '@/lib/math/statistics';

import { formatName } from './merchant-name';
import { scoreSegments } from './score-segments';
import { createSegments } from './segments';
import { joinWrappedNames } from './wrapped-names';
import type { Row } from '../layout/rows';
import { calculateEditDistance } from '../text/edit-distance';
import { compileTerms } from '../text/term-pattern';
import { SHARED_HOST_TERMS } from '../vocabulary/merchant-terms';

const SHARED_HOST_PATTERN = compileTerms(SHARED_HOST_TERMS);
const HOST_PATTERN =
  /www[.,]\s?([a-z][a-z\d-]*[a-z\d])|\b([a-z][a-z\d-]+)\.(?:com|co\.[a-z]{2})\b/g;
// After a single word, a number is part of the name: "Bistro 1901".
const BRANCH_NUMBER_PATTERN = /(?<=\S \S*\p{L})[ -]+\d{4,}$/u;

const HOST_SCORE = 3;
const MIN_SCORE = 1.5;
const MAX_LOGO_ERROR_RATE = 0.4;

/** Returns the merchant's name, formatted for display. */
export function findMerchant(rows: Row[]): string | undefined {
  const hosts = findHosts(rows);
  const candidates = [
    ...scoreSegments(joinWrappedNames(createSegments(rows)), hosts),
    ...hosts.map((name) => ({ name, score: HOST_SCORE })),
  ];
  const best = findMaxBy(candidates, ({ score }) => score);
  if (!best || best.score < MIN_SCORE) return undefined;
  return formatName(correctLogo(best.name.replace(BRANCH_NUMBER_PATTERN, ''), hosts));
}

/** Returns the second-level domain of each web or mail address, with spaces for hyphens. */
function findHosts(rows: Row[]): string[] {
  return rows
    .flatMap(({ text }) => [...text.matchAll(HOST_PATTERN)])
    .map((match) => (match[1] ?? match[2] ?? '').replaceAll('-', ' '))
    .filter((host) => !SHARED_HOST_PATTERN.test(host));
}

/** Replaces a one-word name with a similar host: plain print is recognized better than a logo. */
function correctLogo(name: string, hosts: string[]): string {
  const word = name.toLowerCase();
  if (!/^[\w@]+$/.test(word) || hosts.includes(word)) return name;
  const similarHost = hosts.find(
    (host) =>
      Math.abs(host.length - word.length) <= 2 &&
      !host.startsWith(word) &&
      calculateEditDistance(word, host) <= MAX_LOGO_ERROR_RATE * host.length,
  );
  return similarHost ?? name;
}
