import type { RecognizedLine } from '../receipt-types';
import { compileTerms } from '../text/term-pattern';
import { TAX_TERMS } from '../vocabulary/adjustment-terms';
import { CHANGE_TERMS, TENDER_TERMS } from '../vocabulary/payment-terms';
import { TOTAL_TERMS } from '../vocabulary/total-terms';

/** A summary label, such as "total" or "cash", almost always has an amount on its row. */
export type BoxContent = 'amount' | 'summaryLabel' | 'label' | 'other';

export interface TextBox {
  text: string;
  content: BoxContent;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

// Longer than any printed line; bounds the cost of every pattern.
const MAX_TEXT_LENGTH = 160;
const AMOUNT_PATTERN = /^\D{0,5}\d[\d.,' ]*[.,] ?\d{2,3}\D{0,5}$|^[$£€.]\d+$|^\d{2,4}00$/;
const SUMMARY_LABEL_PATTERN = compileTerms(
  ...Object.values(TOTAL_TERMS),
  TAX_TERMS,
  TENDER_TERMS,
  CHANGE_TERMS,
);

/** Converts lines to boxes, leaving out separators and lines without finite coordinates. */
export function createTextBoxes(lines: readonly RecognizedLine[]): TextBox[] {
  return lines.flatMap(({ text: rawText, x, y, width, height }) => {
    const text = rawText.replace(/\s+/g, ' ').slice(0, MAX_TEXT_LENGTH).trim();
    if (!Number.isFinite(x + y + width + height) || !/[\p{L}\p{Sc}\d&%]/u.test(text)) return [];
    return {
      text,
      content: classifyContent(text),
      centerX: x + width / 2,
      centerY: y + height / 2,
      width: Math.max(width, Number.EPSILON),
      height: Math.max(height, Number.EPSILON),
    };
  });
}

function classifyContent(text: string): BoxContent {
  if (AMOUNT_PATTERN.test(text)) return 'amount';
  if (!/[a-z]{3}/i.test(text) || /\d[.,]\d\d(?!\d* ?%)|\d:\d\d/.test(text)) return 'other';
  return SUMMARY_LABEL_PATTERN.test(text.toLowerCase()) ? 'summaryLabel' : 'label';
}

/** A total order: top to bottom, then left to right. */
export function compareBoxes(a: TextBox, b: TextBox): number {
  return (
    a.centerY - b.centerY ||
    a.centerX - b.centerX ||
    a.width - b.width ||
    a.height - b.height ||
    Number(a.text > b.text) - Number(a.text < b.text)
  );
}

export function getLeftEdge(box: TextBox): number {
  return box.centerX - box.width / 2;
}

export function getRightEdge(box: TextBox): number {
  return box.centerX + box.width / 2;
}

/** Whether a and b overlap horizontally by too much to be on one row. */
export function areStacked(a: TextBox, b: TextBox): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.centerX - b.centerX);
  return overlap > Math.min(a.width / 2, b.width / 2, a.height, b.height);
}

export function isAmountBox({ content }: TextBox): boolean {
  return content === 'amount';
}

export function isLabelBox({ content }: TextBox): boolean {
  return content === 'label' || content === 'summaryLabel';
}
