import { compareBoxes, getLeftEdge, getRightEdge, isAmountBox, type TextBox } from './text-box';

const MIN_RECEIPT_SHARE = 0.6;

/**
 * Removes text beside a deskewed receipt, such as a menu or a keyboard in the same photo. Keeps
 * every box when the receipt's own labels and amounts are in separate columns.
 */
export function removeBackground(boxes: TextBox[]): TextBox[] {
  const amountCount = boxes.filter(isAmountBox).length;
  const receiptColumn = splitColumns(boxes).find(
    (column) =>
      column.length > MIN_RECEIPT_SHARE * boxes.length &&
      column.filter(isAmountBox).length > MIN_RECEIPT_SHARE * amountCount &&
      column.some(({ content }) => content === 'summaryLabel'),
  );
  return receiptColumn?.sort(compareBoxes) ?? boxes;
}

/** Splits boxes at each vertical strip that no box crosses, from left to right. */
function splitColumns(boxes: TextBox[]): TextBox[][] {
  const columns: TextBox[][] = [];
  let rightEdge = -Infinity;
  for (const box of [...boxes].sort((a, b) => getLeftEdge(a) - getLeftEdge(b))) {
    if (getLeftEdge(box) > rightEdge) columns.push([]);
    columns.at(-1)?.push(box);
    rightEdge = Math.max(rightEdge, getRightEdge(box));
  }
  return columns;
}
