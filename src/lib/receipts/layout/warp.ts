import { calculateMedian } from '@/lib/math/statistics';

import { createSlopeRange, scoreRowAlignment } from './row-alignment';
import { compareBoxes, type TextBox } from './text-box';

const SLOPES = createSlopeRange(0.12, 0.01);
// In units of alignment score: for each step in SLOPES between consecutive boxes, and for each box
// per unit of slope.
const TRANSITION_COST = 0.2;
const STEEPNESS_COST = 0.5;
// Keeps a short receipt, whose few boxes say little about slope, level.
const INITIAL_STEEPNESS_COST = 8;
const INITIAL_SCORES = SLOPES.map((slope) => -INITIAL_STEEPNESS_COST * Math.abs(slope));

/** Levels rows whose slope varies along a deskewed receipt, through perspective or curled paper. */
export function correctWarp(boxes: TextBox[]): TextBox[] {
  const pivotX = calculateMedian(boxes.map(({ centerX }) => centerX));
  const slopes = estimateLocalSlopes(boxes);
  return boxes
    .map((box, index) => ({
      ...box,
      centerY: box.centerY - (slopes[index] ?? 0) * (box.centerX - pivotX),
    }))
    .sort(compareBoxes);
}

/** Returns one slope for each box: the smooth sequence with the best alignment (Viterbi). */
function estimateLocalSlopes(boxes: TextBox[]): number[] {
  const pathScores: number[][] = [];
  for (const alignments of scoreRowAlignment(boxes, SLOPES)) {
    const previousScores = applyTransitions(pathScores.at(-1) ?? INITIAL_SCORES);
    pathScores.push(
      SLOPES.map(
        (slope, index) =>
          (previousScores[index] ?? 0) +
          (alignments[index] ?? 0) -
          STEEPNESS_COST * Math.abs(slope),
      ),
    );
  }

  const slopeIndexes: number[] = [];
  for (const scores of pathScores.reverse()) {
    const nextIndex = slopeIndexes.at(-1);
    const netScores = scores.map(
      (score, index) => score - TRANSITION_COST * Math.abs(index - (nextIndex ?? index)),
    );
    slopeIndexes.push(netScores.indexOf(Math.max(...netScores)));
  }
  return slopeIndexes.reverse().map((index) => SLOPES[index] ?? 0);
}

/** Returns, for each slope, the best of scores after the cost of moving to that slope. */
function applyTransitions(scores: number[]): number[] {
  const result = [...scores];
  for (let index = 1; index < result.length; index++) {
    result[index] = Math.max(result[index] ?? 0, (result[index - 1] ?? 0) - TRANSITION_COST);
  }
  for (let index = result.length - 2; index >= 0; index--) {
    result[index] = Math.max(result[index] ?? 0, (result[index + 1] ?? 0) - TRANSITION_COST);
  }
  return result;
}
