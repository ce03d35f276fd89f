import { calculateMedian } from '@/lib/math/statistics';
import { normalizeSearchText } from '@/lib/text/normalize-text';

import type { RecognizedLine } from '../receipt-types';
import { removeBackground } from './background';
import { correctOrientation } from './orientation';
import { NEIGHBOR_COUNT } from './row-alignment';
import { correctSkew } from './skew';
import {
  areStacked,
  compareBoxes,
  createTextBoxes,
  getLeftEdge,
  getRightEdge,
  type TextBox,
} from './text-box';
import { correctWarp } from './warp';

/** One printed row of the receipt. */
export interface Row {
  /** From left to right. */
  boxes: TextBox[];
  /** The text of boxes in lower case without accents. A tab separates boxes, except digit groups. */
  text: string;
  /** Text height as a multiple of the receipt's median. */
  relativeHeight: number;
}

interface BoxPair {
  upper: TextBox;
  lower: TextBox;
  /** Vertical distance between the centers, in text heights. */
  offset: number;
}

// In text heights.
const MAX_ROW_OFFSET = 0.6;
const MAX_DIGIT_GROUP_GAP = 0.8;

const MAX_BOXES_PER_ROW = 12;

// A longer receipt loses boxes from its middle, which holds only items. This bounds the parse time.
const MAX_BOX_COUNT = 400;
const HEADER_BOX_COUNT = 150;
const MAX_REGROUPED_BOX_COUNT = 250;
const ALTERNATIVE_SLOPES = [-0.04, 0.04, -0.08, 0.08];

/** Reconstructs the printed rows, from top to bottom. */
export function buildRows(lines: readonly RecognizedLine[]): Row[] {
  const boxes = correctOrientation(createTextBoxes(lines));
  boxes.splice(HEADER_BOX_COUNT, Math.max(0, boxes.length - MAX_BOX_COUNT));
  return createRows(correctWarp(removeBackground(correctSkew(boxes))));
}

/** Regroups rows at nearby slopes, which pair labels with the amounts above or below. */
export function buildAlternativeRows(rows: Row[]): Row[][] {
  const boxes = rows.flatMap((row) => row.boxes);
  if (boxes.length > MAX_REGROUPED_BOX_COUNT) return [];
  return ALTERNATIVE_SLOPES.map((slope) =>
    createRows(
      boxes
        .map((box) => ({ ...box, centerY: box.centerY - slope * box.centerX }))
        .sort(compareBoxes),
    ),
  );
}

function createRows(boxes: TextBox[]): Row[] {
  const textHeight = calculateMedianHeight(boxes);
  return groupBoxes(boxes).map((rowBoxes) => ({
    boxes: rowBoxes,
    text: rowBoxes
      .map((box, index) => getSeparator(rowBoxes[index - 1], box) + normalizeSearchText(box.text))
      .join(''),
    relativeHeight: calculateMedianHeight(rowBoxes) / textHeight,
  }));
}

/** A recognizer can return the digit groups of "2 480,00" as separate boxes. */
function getSeparator(left: TextBox | undefined, right: TextBox): string {
  if (!left) return '';
  const isAdjacent = getLeftEdge(right) - getRightEdge(left) < MAX_DIGIT_GROUP_GAP * right.height;
  return isAdjacent && /^\d{1,3}$/.test(left.text) && /^\d{3}\b/.test(right.text) ? ' ' : '\t';
}

/** Merges the best-aligned pairs first, so that an ambiguous box joins the row with room for it. */
function groupBoxes(boxes: TextBox[]): TextBox[][] {
  const groupsByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { upper, lower } of findAlignedPairs(boxes)) {
    const upperGroup = groupsByBox.get(upper) ?? [];
    const lowerGroup = groupsByBox.get(lower) ?? [];
    if (!canMerge(upperGroup, lowerGroup)) continue;
    const mergedGroup = [...upperGroup, ...lowerGroup];
    for (const box of mergedGroup) groupsByBox.set(box, mergedGroup);
  }
  return [...new Set(groupsByBox.values())].map((group) =>
    group.sort((a, b) => a.centerX - b.centerX),
  );
}

function findAlignedPairs(boxes: TextBox[]): BoxPair[] {
  const pairs: BoxPair[] = [];
  boxes.forEach((upper, index) => {
    for (const lower of boxes.slice(index + 1, index + NEIGHBOR_COUNT)) {
      const offset = (2 * (lower.centerY - upper.centerY)) / (upper.height + lower.height);
      if (offset < MAX_ROW_OFFSET) pairs.push({ upper, lower, offset });
    }
  });
  return pairs.sort((a, b) => a.offset - b.offset);
}

function canMerge(group: TextBox[], otherGroup: TextBox[]): boolean {
  return (
    group !== otherGroup &&
    group.length + otherGroup.length <= MAX_BOXES_PER_ROW &&
    !group.some((box) => otherGroup.some((otherBox) => areStacked(box, otherBox)))
  );
}

export function calculateMedianHeight(boxes: TextBox[]): number {
  return calculateMedian(boxes.map(({ height }) => height));
}
