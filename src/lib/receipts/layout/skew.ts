import { calculateMedian, calculateWeightedSum, findMaxBy } from '../statistics';
import { createSlopeRange, NEIGHBOR_COUNT, scoreRowAlignment } from './row-alignment';
import { compareBoxes, getLeftEdge, getRightEdge, type TextBox } from './text-box';

// About 27 degrees.
const MAX_SLOPE = 0.5;
const SLOPE_STEP = 0.01;
const SLOPES = createSlopeRange(MAX_SLOPE, SLOPE_STEP);
const MAX_SAMPLE_SIZE = 200;

// Rows are evenly spaced, so a slope that pairs each label with the next row's amount aligns almost
// as well as the true one. Box heights and the direction of the columns resolve that ambiguity.
const WEIGHTS = { rowAlignment: 1, heightAgreement: 0.5, columnAgreement: 0.25, steepness: -0.3 };
const AGREEMENT_TOLERANCE = 0.06;

/** Rotates boxes so that rows are horizontal, and shrinks each to the size of its text. */
export function correctSkew(boxes: TextBox[]): TextBox[] {
  const angle = Math.atan(estimateSlope(boxes.slice(0, MAX_SAMPLE_SIZE)));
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

/** Returns the row slope that is perpendicular to the most frequent direction of box edges. */
function estimateSlopeFromColumns(boxes: TextBox[]): number {
  const voteCounts = new Map([[0, 1]]);
  forEachNeighborPair(boxes, (a, b) => {
    const distance = b.centerY - a.centerY;
    if (distance < a.height + b.height) return;
    for (const offset of [getLeftEdge(a) - getLeftEdge(b), getRightEdge(a) - getRightEdge(b)]) {
      if (Math.abs(offset / distance) > MAX_SLOPE) continue;
      const bin = Math.round(offset / distance / SLOPE_STEP);
      voteCounts.set(bin, (voteCounts.get(bin) ?? 0) + 1);
    }
  });
  const [modeBin = 0] = findMaxBy([...voteCounts], ([, voteCount]) => voteCount) ?? [];
  return modeBin * SLOPE_STEP;
}

function forEachNeighborPair(boxes: TextBox[], visit: (a: TextBox, b: TextBox) => void): void {
  boxes.forEach((box, index) => {
    for (const neighbor of boxes.slice(index + 1, index + NEIGHBOR_COUNT)) visit(box, neighbor);
  });
}

function unrotateBox({ text, centerX, centerY, width, height }: TextBox, angle: number): TextBox {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const determinant = cos ** 2 - sin ** 2;
  // The lower bounds apply to background text, which does not share the receipt's angle.
  const minHeight = Math.min(height, width / text.length);
  return {
    text,
    centerX: centerX * cos + centerY * sin,
    centerY: centerY * cos - centerX * sin,
    width: Math.max((width * cos - height * Math.abs(sin)) / determinant, width / 2),
    height: Math.max((height * cos - width * Math.abs(sin)) / determinant, minHeight),
  };
}
