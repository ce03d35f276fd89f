import { calculateQuantile } from '@/lib/math/statistics';

import { areStacked, type BoxContent, isAmountBox, type TextBox } from './text-box';

/** Boxes of one row are at most this many positions apart in top-to-bottom order. */
export const NEIGHBOR_COUNT = 20;

// Vertical offset, in text heights, at which two boxes no longer count as aligned.
const ALIGNMENT_TOLERANCE = 0.5;
// How reliably a box with an amount on its right indicates a row. Any other pair counts as "other".
const PAIR_WEIGHTS: Record<BoxContent, number> = {
  summaryLabel: 1.3,
  label: 0.8,
  amount: 0.4,
  other: 0.4,
};

/** Returns evenly spaced slopes (dy/dx) from -maxSlope to maxSlope. */
export function createSlopeRange(maxSlope: number, step: number): number[] {
  const stepCount = Math.round(maxSlope / step);
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * step);
}

/**
 * For each box and each of slopes, scores how well a row with that slope connects the
 * box to another on its left. boxes are in top-to-bottom order; slopes are from createSlopeRange.
 */
export function scoreRowAlignment(boxes: TextBox[], slopes: number[]): number[][] {
  // Tilt inflates the height of wide boxes, so the lower quartile is nearer to the text height.
  const heights = boxes.map(({ height }) => height);
  const tolerance = ALIGNMENT_TOLERANCE * calculateQuantile(heights, 0.25);
  const [minSlope = 0, secondSlope = 0] = slopes;
  const step = secondSlope - minSlope;

  return boxes.map((box, boxIndex) => {
    const scores = new Array<number>(slopes.length).fill(0);
    const startIndex = Math.max(0, boxIndex - NEIGHBOR_COUNT);
    for (const neighbor of boxes.slice(startIndex, boxIndex + NEIGHBOR_COUNT)) {
      const distance = box.centerX - neighbor.centerX;
      if (distance <= 0 || areStacked(box, neighbor)) continue;
      const weight = PAIR_WEIGHTS[isAmountBox(box) ? neighbor.content : 'other'];
      const slope = (box.centerY - neighbor.centerY) / distance;
      applyKernel(scores, (slope - minSlope) / step, tolerance / distance / step, weight);
    }
    return scores;
  });
}

/** Raises scores to a parabola that is weight at centerIndex and 0 at a distance of radius. */
function applyKernel(scores: number[], centerIndex: number, radius: number, weight: number): void {
  const endIndex = Math.min(scores.length - 1, centerIndex + radius);
  for (let index = Math.max(0, Math.ceil(centerIndex - radius)); index <= endIndex; index++) {
    const offset = (index - centerIndex) / radius;
    scores[index] = Math.max(scores[index] ?? 0, weight * (1 - offset * offset));
  }
}
