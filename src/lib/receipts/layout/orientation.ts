import { calculateMedian } from '@/lib/math/statistics';

import { compareBoxes, isAmountBox, isLabelBox, type TextBox } from './text-box';

const MIN_AMOUNT_COUNT = 3;
const MIN_REVERSED_SHARE = 0.8;

/** Undoes a rotation of the photo by 90, 180 or 270 degrees. */
export function correctOrientation(boxes: TextBox[]): TextBox[] {
  const isSideways = hasVerticalText(boxes);
  const horizontalBoxes = isSideways ? boxes.map(rotateQuarterTurn) : boxes;
  const reversedShare = calculateReversedShare(horizontalBoxes);
  // Both directions of a sideways photo are equally likely; an inverted photo is rare.
  const isInverted = isSideways
    ? reversedShare > 0.5
    : reversedShare > MIN_REVERSED_SHARE && boxes.filter(isAmountBox).length >= MIN_AMOUNT_COUNT;
  const uprightBoxes = isInverted
    ? horizontalBoxes.map(rotateQuarterTurn).map(rotateQuarterTurn)
    : horizontalBoxes;
  return [...uprightBoxes].sort(compareBoxes);
}

function hasVerticalText(boxes: TextBox[]): boolean {
  const longBoxes = boxes.filter(({ text }) => text.length >= 5);
  return calculateMedian(longBoxes.map(({ width, height }) => height / width)) > 1;
}

/** Returns the share of labels to the right of the amount column: near 0 on an upright receipt. */
function calculateReversedShare(boxes: TextBox[]): number {
  const amountBoxes = boxes.filter(isAmountBox);
  const labelBoxes = boxes.filter(isLabelBox);
  if (amountBoxes.length === 0 || labelBoxes.length === 0) return 0;
  const columnX = calculateMedian(amountBoxes.map(({ centerX }) => centerX));
  return labelBoxes.filter(({ centerX }) => centerX > columnX).length / labelBoxes.length;
}

function rotateQuarterTurn(box: TextBox): TextBox {
  const { centerX, centerY, width, height } = box;
  return { ...box, centerX: -centerY, centerY: centerX, width: height, height: width };
}
