import { pie } from 'd3-shape';

const FULL_ANGLE = 2 * Math.PI;
// A smaller slice would be narrower than its rounded corners and the gaps beside it.
const MIN_SLICE_FRACTION = 0.02;

/** Angles are in radians, clockwise from the top. */
export interface DonutSlice<Item> {
  /** More than one when the smallest items have been merged. */
  items: Item[];
  spentMinor: number;
  startAngle: number;
  endAngle: number;
}

export function sumSpending(items: readonly { spentMinor: number }[]): number {
  return items.reduce((sum, { spentMinor }) => sum + spentMinor, 0);
}

/** Keeps the order of items. Those below MIN_SLICE_FRACTION share a last slice of at least that size. */
export function createDonutSlices<Item extends { spentMinor: number }>(
  items: readonly Item[],
): DonutSlice<Item>[] {
  const minSliceMinor = sumSpending(items) * MIN_SLICE_FRACTION;
  if (minSliceMinor === 0) return [];
  const groups = items.filter((item) => item.spentMinor >= minSliceMinor).map((item) => [item]);
  const smallItems = items.filter((item) => item.spentMinor < minSliceMinor);
  if (smallItems.length > 0) groups.push(smallItems);

  const createArcs = pie<Item[]>()
    .sort(null)
    .value((group) => Math.max(sumSpending(group), minSliceMinor));
  return createArcs(groups).map(({ data, startAngle, endAngle }) => ({
    items: data,
    spentMinor: sumSpending(data),
    startAngle,
    endAngle,
  }));
}

/** x and y are offsets from the centre of the donut; y increases downwards. */
export function findSliceAtPoint<Item>(
  slices: readonly DonutSlice<Item>[],
  x: number,
  y: number,
): DonutSlice<Item> | undefined {
  const angle = (Math.atan2(x, -y) + FULL_ANGLE) % FULL_ANGLE;
  return slices.find(({ endAngle }) => angle < endAngle);
}
