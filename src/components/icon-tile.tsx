import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { type Tone, TONES } from './tone';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** The large tile illustrates a whole-screen state; the default leads a row. */
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge = false }: IconTileProps): ReactNode {
  const { surfaceClassName, color } = TONES[tone];
  const sizeClassName = isLarge ? 'h-20 w-20 rounded-sheet' : 'h-10 w-10 rounded-chip';
  return (
    <View className={`items-center justify-center ${sizeClassName} ${surfaceClassName}`}>
      <Icon icon={icon} color={color} size={isLarge ? 36 : 20} />
    </View>
  );
}
