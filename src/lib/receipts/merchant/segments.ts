import { calculateMedian, calculateQuantile } from '@/lib/math/statistics';
import { normalizeSearchText } from '@/lib/text/normalize-text';

import { type ExtractedName, extractName } from './merchant-name';
import { classifyText, type TextKind } from './text-kind';
import { calculateMedianHeight, type Row } from '../layout/rows';
import { getLeftEdge, getRightEdge, isAmountBox, type TextBox } from '../layout/text-box';

/** Adjacent boxes of one row that read as one phrase. */
export interface Segment extends ExtractedName {
  /** name in lower case without accents. */
  text: string;
  kind: TextKind;
  rowIndex: number;
  /** Character size as a multiple of the receipt's median. */
  relativeSize: number;
  /** Horizontal distance from the receipt's center, in receipt widths. */
  centerOffset: number;
}

export const MAX_HEADER_ROW_COUNT = 25;

// In text heights.
const MAX_WORD_GAP = 2;
const MAX_HEIGHT_RATIO = 1.8;

/** Splits rows at wide gaps and changes of size, which separate logos and background text. */
export function createSegments(rows: Row[]): Segment[] {
  const allBoxes = rows.flatMap(({ boxes }) => boxes);
  const characterSize = calculateCharacterSize(allBoxes);
  const leftEdge = calculateQuantile(allBoxes.map(getLeftEdge), 0.1);
  const receiptWidth = calculateQuantile(allBoxes.map(getRightEdge), 0.9) - leftEdge;

  return rows.flatMap((row, rowIndex) => {
    if (rowIndex >= MAX_HEADER_ROW_COUNT && row.boxes.some(isAmountBox)) return [];
    return splitBoxes(row.boxes).map((boxes) => {
      const { name, followsGreeting, hasOmittedLegalForm } = extractName(
        boxes.map((box) => box.text).join(' '),
      );
      const text = normalizeSearchText(name);
      return {
        name,
        followsGreeting,
        hasOmittedLegalForm,
        text,
        kind: classifyText(text),
        rowIndex,
        relativeSize: calculateCharacterSize(boxes) / characterSize,
        centerOffset: Math.abs((calculateCenterX(boxes) - leftEdge) / receiptWidth - 0.5),
      };
    });
  });
}

function calculateCenterX(boxes: TextBox[]): number {
  return (Math.min(...boxes.map(getLeftEdge)) + Math.max(...boxes.map(getRightEdge))) / 2;
}

/** The geometric mean of height and character width: printers can double either one. */
function calculateCharacterSize(boxes: TextBox[]): number {
  const characterWidth = calculateMedian(boxes.map(({ width, text }) => width / text.length));
  return Math.sqrt(characterWidth * calculateMedianHeight(boxes));
}

function splitBoxes(boxes: TextBox[]): TextBox[][] {
  const groups: TextBox[][] = [];
  boxes.forEach((box, index) => {
    const previousBox = boxes[index - 1];
    if (previousBox && areAdjacent(previousBox, box)) groups.at(-1)?.push(box);
    else groups.push([box]);
  });
  return groups;
}

function areAdjacent(left: TextBox, right: TextBox): boolean {
  const minHeight = Math.min(left.height, right.height);
  return (
    getLeftEdge(right) - getRightEdge(left) < MAX_WORD_GAP * minHeight &&
    Math.max(left.height, right.height) < MAX_HEIGHT_RATIO * minHeight
  );
}
