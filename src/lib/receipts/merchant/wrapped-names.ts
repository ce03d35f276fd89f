import type { Segment } from './segments';
import { compileTerms } from '../text/term-pattern';
import { BUSINESS_TERMS, RETAINED_LEGAL_FORMS } from '../vocabulary/merchant-terms';

const GENERIC_WORD_PATTERN = new RegExp(
  compileTerms(BUSINESS_TERMS, RETAINED_LEGAL_FORMS, 'and, the').source,
  'g',
);
const LEGAL_FORM_PATTERN = compileTerms(RETAINED_LEGAL_FORMS);
const OPEN_ENDING_PATTERN = /(?:&|\b(?:and|of|the|de)|\([^)]*)$/;
const MAX_SIZE_RATIO = 1.35;
const MIN_LOGO_SIZE = 1.4;
const MAX_LOGO_SIZE_RATIO = 1.7;
const MAX_LOGO_ROW_LENGTH = 14;

/** Joins each name that continues on the next row into one segment. */
export function joinWrappedNames(segments: Segment[]): Segment[] {
  const joinedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    if (!previous || !isContinuation(previous, segment)) {
      joinedSegments.push(segment);
      continue;
    }
    joinedSegments[joinedSegments.length - 1] = {
      ...previous,
      name: `${previous.name} ${segment.name}`,
      text: `${previous.text} ${segment.text}`,
      hasOmittedLegalForm: segment.hasOmittedLegalForm,
      rowIndex: segment.rowIndex,
      relativeSize: Math.max(previous.relativeSize, segment.relativeSize),
    };
  }
  return joinedSegments;
}

/** Whether text has only words such as "bar & grill", which do not identify a merchant. */
export function isGenericName(text: string): boolean {
  return !/\p{L}{2}|\p{L}[&-]\p{L}/u.test(removeGenericWords(text));
}

export function removeGenericWords(text: string): string {
  return text.replace(/\([^)]*\)?/g, '').replace(GENERIC_WORD_PATTERN, '');
}

function isContinuation(upper: Segment, lower: Segment): boolean {
  if (upper.kind !== 'name' || lower.kind !== 'name') return false;
  if (lower.rowIndex !== upper.rowIndex + 1 || lower.followsGreeting) return false;
  if (upper.hasOmittedLegalForm || upper.text.endsWith('bhd') || lower.text.includes(upper.text))
    return false;
  if (OPEN_ENDING_PATTERN.test(upper.text) || lower.text.startsWith('&')) return true;
  if (startsWithLegalForm(lower.text)) return true;
  if (/^\d/.test(lower.text)) return false;
  if (isStackedLogo(upper, lower)) return true;

  const sizeRatio = upper.relativeSize / lower.relativeSize;
  if (sizeRatio > MAX_SIZE_RATIO) return false;
  return isGenericName(upper.text) || (sizeRatio > 1 / MAX_SIZE_RATIO && isGenericName(lower.text));
}

/** Whether both rows are short, large and in the same letter case. */
function isStackedLogo(upper: Segment, lower: Segment): boolean {
  const minSize = Math.min(upper.relativeSize, lower.relativeSize);
  return (
    minSize >= MIN_LOGO_SIZE &&
    Math.max(upper.relativeSize, lower.relativeSize) <= MAX_LOGO_SIZE_RATIO * minSize &&
    Math.max(upper.text.length, lower.text.length) <= MAX_LOGO_ROW_LENGTH &&
    /\p{Ll}/u.test(upper.name) === /\p{Ll}/u.test(lower.name)
  );
}

/** Whether text is the end of a name: "(m) sdn bhd", "trading sdn bhd". */
function startsWithLegalForm(text: string): boolean {
  return (
    LEGAL_FORM_PATTERN.test(text) && (isGenericName(text) || /^(?:.{0,4}\()?[^(]*\)/.test(text))
  );
}
