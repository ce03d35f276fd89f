import {
  calculateMedian,
  calculateSum,
  calculateWeightedSum,
  findMaxBy,
} from '@/lib/math/statistics';

import { createSlopeRange, NEIGHBOR_COUNT, scoreRowAlignment } from './row-alignment';
import { compareBoxes, getLeftEdge, getRightEdge, isAmountBox, type TextBox } from './text-box';

// About 27 degrees.
const MAX_SLOPE = 0.5;
const SLOPE_STEP = 0.01;
const SLOPES = createSlopeRange(MAX_SLOPE, SLOPE_STEP);

// Rows are evenly spaced, so a slope that pairs each label with the next row's amount aligns almost
// as well as the true one. Box heights and the direction of the columns resolve that ambiguity.
const WEIGHTS = { rowAlignment: 1, heightAgreement: 0.5, columnAgreement: 0.25, steepness: -0.3 };
const AGREEMENT_TOLERANCE = 0.06;
// In steps of SLOPE_STEP.
const VOTE_WINDOW = [-2, -1, 0, 1, 2];

/** Rotates boxes so that rows are horizontal, and shrinks each to the size of its text. */
export function correctSkew(boxes: TextBox[]): TextBox[] {
  const angle = Math.atan(estimateSlope(boxes));
  return boxes.map((box) => unrotateBox(box, angle)).sort(compareBoxes);
}

function estimateSlope(boxes: TextBox[]): number {
  const boxScores = scoreRowAlignment(boxes, SLOPES);
  const alignments = SLOPES.map((_, index) =>
    boxScores.reduce((sum, scores) => sum + (scores[index] ?? 0), 0),
  );
  const maxAlignment = Math.max(1, ...alignments);
  const slopeMagnitude = estimateSlopeMagnitude(boxes);
  const columnSlope = estimateSlopeFromColumns(boxes);
  const bestSlope = findMaxBy(SLOPES, (slope, index) =>
    calculateWeightedSum(WEIGHTS, {
      rowAlignment: (alignments[index] ?? 0) / maxAlignment,
      heightAgreement: scoreAgreement(Math.abs(slope), slopeMagnitude),
      columnAgreement: scoreAgreement(slope, columnSlope),
      steepness: Math.abs(slope),
    }),
  );
  return bestSlope ?? 0;
}

function scoreAgreement(slope: number, estimate: number): number {
  return 1 / (1 + ((slope - estimate) / AGREEMENT_TOLERANCE) ** 2);
}

/** The box around tilted text grows in height by |slope| for each unit of width (Theil-Sen fit). */
function estimateSlopeMagnitude(boxes: TextBox[]): number {
  const gradients: number[] = [];
  forEachNeighborPair(boxes, (a, b) => {
    if (Math.abs(a.width - b.width) < Math.min(a.width, b.width)) return;
    gradients.push((a.height - b.height) / (a.width - b.width));
  });
  return Math.max(0, calculateMedian(gradients));
}

/** Returns the row slope that is perpendicular to the most frequent direction of the columns. */
function estimateSlopeFromColumns(boxes: TextBox[]): number {
  const voteCounts = SLOPES.map(() => 0);
  forEachNeighborPair(boxes, (a, b) => {
    const distance = b.centerY - a.centerY;
    if (distance < Math.min(a.height, b.height) / 2) return;
    for (const offset of getColumnOffsets(a, b)) {
      const index = Math.round((offset / distance + MAX_SLOPE) / SLOPE_STEP);
      if (index >= 0 && index < SLOPES.length) voteCounts[index] = (voteCounts[index] ?? 0) + 1;
    }
  });
  const countNearbyVotes = (index: number): number =>
    calculateSum(VOTE_WINDOW.map((offset) => voteCounts[index + offset] ?? 0));
  // The flatter slope wins a tie.
  return findMaxBy(SLOPES, (slope, index) => countNearbyVotes(index) - Math.abs(slope)) ?? 0;
}

/** Amounts are aligned on the right; other text is aligned on the left or centered. */
function getColumnOffsets(a: TextBox, b: TextBox): number[] {
  if (isAmountBox(a) !== isAmountBox(b)) return [];
  if (isAmountBox(a)) return [getRightEdge(a) - getRightEdge(b)];
  return [getLeftEdge(a) - getLeftEdge(b), a.centerX - b.centerX];
}

function forEachNeighborPair(boxes: TextBox[], visit: (a: TextBox, b: TextBox) => void): void {
  boxes.forEach((box, index) => {
    for (const neighbor of boxes.slice(index + 1, index + NEIGHBOR_COUNT)) visit(box, neighbor);
  });
}

function unrotateBox(box: TextBox, angle: number): TextBox {
  const { text, centerX, centerY, width, height } = box;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const determinant = cos ** 2 - sin ** 2;
  // The lower bounds apply to background text, which does not share the receipt's angle.
  const minHeight = Math.min(height, width / text.length);
  return {
    ...box,
    centerX: centerX * cos + centerY * sin,
    centerY: centerY * cos - centerX * sin,
    width: Math.max((width * cos - height * Math.abs(sin)) / determinant, width / 2),
    height: Math.max((height * cos - width * Math.abs(sin)) / determinant, minHeight),
  };
}
