import {
  compareBoxes,
  getLeftEdge,
  getRightEdge,
  isAmountBox,
  isLabelBox,
  type TextBox,
} from './text-box';

const MIN_COLUMN_SHARE = 0.3;
const MIN_RETAINED_LABEL_SHARE = 0.8;

/** Removes text beside a deskewed receipt, such as a menu or a keyboard in the same photo. */
export function removeBackground(boxes: TextBox[]): TextBox[] {
  const amountCount = boxes.filter(isAmountBox).length;
  const isReceiptColumn = (column: TextBox[]): boolean =>
    column.length >= MIN_COLUMN_SHARE * boxes.length ||
    column.filter(isAmountBox).length >= MIN_COLUMN_SHARE * amountCount ||
    column.some(({ content }) => content === 'summaryLabel');
  const columns = splitColumns(boxes);
  const receiptBoxes = columns
    .slice(columns.findIndex(isReceiptColumn), columns.findLastIndex(isReceiptColumn) + 1)
    .flat();

  // Short labels can form a column of their own, which shows in amounts that lose their label.
  const amountBoxes = receiptBoxes.filter(isAmountBox);
  const retainsLabels =
    countLabelledAmounts(amountBoxes, receiptBoxes) >
    MIN_RETAINED_LABEL_SHARE * countLabelledAmounts(amountBoxes, boxes);
  return retainsLabels ? receiptBoxes.sort(compareBoxes) : boxes;
}

function countLabelledAmounts(amountBoxes: TextBox[], boxes: TextBox[]): number {
  const labelBoxes = boxes.filter(isLabelBox);
  return amountBoxes.filter(({ centerY, height }) =>
    labelBoxes.some((label) => Math.abs(label.centerY - centerY) < height / 2),
  ).length;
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
