import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { type LinkAction, TextLink } from './text-link';
import { type Tone, TONES } from './tone';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  actions?: readonly LinkAction[];
}

export function Banner({ icon, tone, title, message, actions = [] }: BannerProps): ReactNode {
  const { surfaceClassName, color } = TONES[tone];
  return (
    <View className={`flex-row gap-3 rounded-card px-4 pt-3 ${surfaceClassName}`}>
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <Text variant="label" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
        <View className="min-h-3 flex-row flex-wrap gap-x-6">
          {actions.map((action) => (
            <TextLink key={action.label} color="content" {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}
