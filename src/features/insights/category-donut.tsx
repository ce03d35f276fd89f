import { arc } from 'd3-shape';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { createElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path, Svg } from 'react-native-svg';

import { getCategoryIcon } from '@/components/category-icons';
import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import type { CategoryTotal } from '@/database/spending-queries';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import {
  createDonutSlices,
  type DonutSlice,
  findSliceAtPoint,
  sumSpending,
} from '@/lib/insights/donut-slices';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useTheme } from '@/theme/theme-provider';

const OUTER_RADIUS = 104;
const RING_WIDTH = 28;
const INNER_RADIUS = OUTER_RADIUS - RING_WIDTH;
const DIAMETER = 2 * OUTER_RADIUS;
const VIEW_BOX = `${-OUTER_RADIUS} ${-OUTER_RADIUS} ${DIAMETER} ${DIAMETER}`;
const LABEL_WIDTH = 2 * INNER_RADIUS - 16;
const ICON_SIZE = 16;
// In radians. A narrower slice has no room for its icon.
const MIN_ICON_ANGLE = 0.3;
// A tap nearer to the centre clears the selection.
const MIN_TAP_RADIUS = OUTER_RADIUS - 48;
const UNSELECTED_OPACITY = 0.3;

type CategorySlice = DonutSlice<CategoryTotal>;

const sliceArc = arc<CategorySlice>()
  .innerRadius(INNER_RADIUS)
  .outerRadius(OUTER_RADIUS)
  .cornerRadius(5)
  .padAngle(0.024);

/** Returns undefined for the slice that merges the smallest categories. */
function getSliceCategory({ items }: CategorySlice): CategoryTotal | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function getSliceName(slice: CategorySlice): string {
  return getSliceCategory(slice)?.name ?? `${slice.items.length} others`;
}

/** The centre shows the total, or the slice that was tapped. totals is sorted highest first. */
export function CategoryDonut({ totals }: { totals: readonly CategoryTotal[] }): ReactNode {
  const { colors } = useTheme();
  const formatBaseMoney = useMoneyFormatter();
  const summary = useDonutSummary(totals);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const slices = createDonutSlices(totals);
  const selectedSlice = selectedIndex === null ? undefined : slices[selectedIndex];

  function toggleSlice(x: number, y: number): void {
    const slice = Math.hypot(x, y) < MIN_TAP_RADIUS ? undefined : findSliceAtPoint(slices, x, y);
    setSelectedIndex(slice && slice !== selectedSlice ? slices.indexOf(slice) : null);
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => toggleSlice(x - OUTER_RADIUS, y - OUTER_RADIUS));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        className="items-center justify-center"
        style={{ width: DIAMETER, height: DIAMETER }}
      >
        <Svg width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
          {slices.length === 0 && (
            <Circle
              r={OUTER_RADIUS - RING_WIDTH / 2}
              fill="none"
              stroke={colors['surface-muted']}
              strokeWidth={RING_WIDTH}
            />
          )}
          {slices.map((slice, index) => (
            <Path
              key={index}
              testID="donut-slice"
              d={sliceArc(slice) ?? ''}
              fill={getSliceCategory(slice)?.colorHex ?? colors['outline-muted']}
              fillOpacity={selectedSlice && slice !== selectedSlice ? UNSELECTED_OPACITY : 1}
            />
          ))}
        </Svg>
        {(selectedSlice ? [selectedSlice] : slices).map((slice) => (
          <SliceIcon key={slice.startAngle} slice={slice} />
        ))}
        <View className="absolute" style={{ width: LABEL_WIDTH }}>
          <Text
            variant="secondary"
            color="content-muted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="px-3.5 text-center"
          >
            {selectedSlice ? getSliceName(selectedSlice) : 'Spent'}
          </Text>
          <FittedText
            variant="subtitle"
            text={formatBaseMoney(selectedSlice?.spentMinor ?? sumSpending(totals))}
            className="text-center"
          />
        </View>
      </View>
    </GestureDetector>
  );
}

function SliceIcon({ slice }: { slice: CategorySlice }): ReactNode {
  const { colors } = useTheme();
  if (slice.endAngle - slice.startAngle < MIN_ICON_ANGLE) return null;
  const category = getSliceCategory(slice);
  const [translateX, translateY] = sliceArc.centroid(slice);
  return (
    <View className="absolute" style={{ transform: [{ translateX }, { translateY }] }}>
      {createElement(category ? getCategoryIcon(category.icon) : Ellipsis, {
        color: colors.background,
        size: ICON_SIZE,
      })}
    </View>
  );
}

function useDonutSummary(totals: readonly CategoryTotal[]): string {
  const region = useRegion();
  const formatBaseMoney = useMoneyFormatter();
  const [largest] = totals;
  if (!largest) return 'Nothing spent';
  const countText = formatCount(totals.length, 'category', region);
  return `Spent ${formatBaseMoney(sumSpending(totals))} in ${countText}, most on ${largest.name}`;
}
