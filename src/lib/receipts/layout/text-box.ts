import type { RecognizedLine } from '../receipt-types';

export interface TextBox {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

// Longer than any printed line; bounds the cost of every pattern.
const MAX_TEXT_LENGTH = 160;
const AMOUNT_BOX_PATTERN = /^\D{0,4}\d[\d.,' ]*[.,] ?\d{2,3}\D{0,4}$/;

/** Converts lines to boxes, in an order that does not depend on the order of lines. */
export function createTextBoxes(lines: readonly RecognizedLine[]): TextBox[] {
  return lines
    .filter(({ x, y, width, height }) => Number.isFinite(x + y + width + height))
    .map(({ text, x, y, width, height }) => ({
      text: text.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim(),
      centerX: x + width / 2,
      centerY: y + height / 2,
      width: Math.max(width, Number.EPSILON),
      height: Math.max(height, Number.EPSILON),
    }))
    .filter(({ text }) => /[\p{L}\p{Sc}\d&%]/u.test(text))
    .sort(compareBoxes);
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

export function isAmountBox(box: TextBox): boolean {
  return AMOUNT_BOX_PATTERN.test(box.text);
}

export function isLabelBox(box: TextBox): boolean {
  return /[a-z]{3}/i.test(box.text) && !/\d[.,]\d\d(?!\d* ?%)/.test(box.text);
}
