/** Returns the Levenshtein distance between source and target. */
export function calculateEditDistance(source: string, target: string): number {
  let previousRow = Array.from({ length: target.length + 1 }, (_, index) => index);
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    const row = [sourceIndex + 1];
    for (let targetIndex = 0; targetIndex < target.length; targetIndex++) {
      const substitutionCost = source[sourceIndex] === target[targetIndex] ? 0 : 1;
      row.push(
        Math.min(
          (previousRow[targetIndex] ?? 0) + substitutionCost,
          (previousRow[targetIndex + 1] ?? 0) + 1,
          (row[targetIndex] ?? 0) + 1,
        ),
      );
    }
    previousRow = row;
  }
  return previousRow[target.length] ?? 0;
}

/** Equivalent to calculateEditDistance(source, target) <= 1, in linear time. */
export function isWithinOneEdit(source: string, target: string): boolean {
  if (source.length > target.length) return isWithinOneEdit(target, source);
  if (target.length - source.length > 1) return false;
  let index = 0;
  while (index < source.length && source[index] === target[index]) index++;
  const sourceIndex = source.length === target.length ? index + 1 : index;
  return source.slice(sourceIndex) === target.slice(index + 1);
}
