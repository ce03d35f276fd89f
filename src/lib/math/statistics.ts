export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the value at fraction (0 to 1) of the sorted values, or 0 when values is empty. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = values.length > 1 ? new Float64Array(values).sort() : values;
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)] ?? 0;
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item, index: number) => number,
): Item | undefined {
  let maxItem: Item | undefined;
  let maxScore = -Infinity;
  items.forEach((item, index) => {
    const score = getScore(item, index);
    if (score <= maxScore) return;
    maxItem = item;
    maxScore = score;
  });
  return maxItem;
}

/** Returns the sum of each feature multiplied by its weight; true counts as 1. */
export function calculateWeightedSum<Feature extends string>(
  weights: Record<Feature, number>,
  features: Record<NoInfer<Feature>, number | boolean>,
): number {
  const names = Object.keys(weights) as Feature[];
  return calculateSum(names.map((name) => weights[name] * Number(features[name])));
}
