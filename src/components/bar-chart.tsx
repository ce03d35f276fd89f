import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/theme-provider';
import type { ColorToken } from '@/theme/tokens';

import { Text } from './text';

const MAX_BAR_HEIGHT = 140;
const MIN_BAR_HEIGHT = 4;
// Leaves room for a value label above the tallest bar.
const PLOT_HEIGHT = MAX_BAR_HEIGHT + 24;
const BAR_WIDTH = 32;
const BAR_RADIUS = 8;
// Labels are as wide as their columns at this scale.
const MAX_LABEL_SCALE = 1.15;

export interface Bar {
  value: number;
  /** Drawn as a dashed line across the bar's column. */
  limit?: number;
  color: ColorToken;
  axisLabel: string;
  valueLabel?: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress: () => void;
}

interface BarChartProps {
  width: number;
  bars: readonly Bar[];
  /** Read by screen readers before the bars. */
  summary: string;
}

/** Converts a value to its distance from the baseline, in points. */
type ScaleHeight = (value: number) => number;

function createHeightScale(bars: readonly Bar[]): ScaleHeight {
  const maxValue = Math.max(1, ...bars.flatMap(({ value, limit = 0 }) => [value, limit]));
  return (value) => Math.max((value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
}

/** Adjacent bars with the same limit share a segment, so that its dashes stay evenly spaced. */
function createLimitPath(
  bars: readonly Bar[],
  columnWidth: number,
  scaleHeight: ScaleHeight,
): string {
  const commands = bars.map(({ limit }, index) => {
    if (limit === undefined) return '';
    const lineCommand = `H${(index + 1) * columnWidth}`;
    if (limit === bars[index - 1]?.limit) return lineCommand;
    return `M${index * columnWidth},${PLOT_HEIGHT - scaleHeight(limit)}${lineCommand}`;
  });
  return commands.join('');
}

/** Bars in columns of equal width. Each whole column is a button. */
export function BarChart({ width, bars, summary }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const columnWidth = width / bars.length;
  const scaleHeight = createHeightScale(bars);
  const limitPath = createLimitPath(bars, columnWidth, scaleHeight);

  return (
    <View className="flex-row" style={{ width: width || '100%' }}>
      <View accessible role="img" aria-label={summary} className="absolute">
        <Svg width={width} height={PLOT_HEIGHT}>
          {bars.map(({ value, color }, index) => (
            <Rect
              key={index}
              testID="chart-bar"
              x={(index + 0.5) * columnWidth - BAR_WIDTH / 2}
              y={PLOT_HEIGHT - scaleHeight(value)}
              width={BAR_WIDTH}
              height={scaleHeight(value)}
              rx={Math.min(BAR_RADIUS, scaleHeight(value) / 2)}
              fill={colors[value > 0 ? color : 'divider']}
            />
          ))}
          {limitPath !== '' && (
            <Path
              testID="chart-limit-line"
              d={limitPath}
              fill="none"
              stroke={colors.content}
              strokeWidth={2}
              strokeDasharray={[4, 6]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {bars.map((bar, index) => (
        <BarColumn key={index} bar={bar} barHeight={scaleHeight(bar.value)} />
      ))}
    </View>
  );
}

function BarColumn({ bar, barHeight }: { bar: Bar; barHeight: number }): ReactNode {
  const labelProps = {
    variant: 'caption',
    color: bar.isSelected ? 'content' : 'content-muted',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
    className: 'text-center',
  } as const;

  return (
    <Pressable
      role="button"
      aria-label={bar.accessibilityLabel}
      aria-selected={bar.isSelected}
      onPress={() => bar.onPress()}
      // The bar is drawn behind the column, so a translucent background dims it.
      className="flex-1 gap-1.5 pb-1 active:bg-surface active:opacity-50"
    >
      <View className="justify-end" style={{ height: PLOT_HEIGHT, paddingBottom: barHeight + 3 }}>
        {bar.valueLabel !== undefined && <Text {...labelProps}>{bar.valueLabel}</Text>}
      </View>
      <Text {...labelProps}>{bar.axisLabel}</Text>
    </Pressable>
  );
}
