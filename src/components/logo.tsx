import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/theme-provider';

import {
  LOGO_RECEIPT_PATH,
  LOGO_ROTATION,
  LOGO_SHADOW_OFFSET,
  LOGO_TALLY_PATH,
} from './logo-paths';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G transform={LOGO_ROTATION} strokeLinecap="round" strokeLinejoin="round">
          <Path d={LOGO_RECEIPT_PATH} transform={LOGO_SHADOW_OFFSET} fill={colors.shadow} />
          <Path
            d={LOGO_RECEIPT_PATH}
            fill={colors.primary}
            stroke={colors.outline}
            strokeWidth={3}
          />
          <Path d={LOGO_TALLY_PATH} stroke={colors['on-primary']} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
