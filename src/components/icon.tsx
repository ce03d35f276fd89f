import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import type { ColorToken } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon; the control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'content', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
