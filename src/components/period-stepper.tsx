import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PeriodUnit } from '@/lib/dates/periods';

import { IconButton } from './icon-button';
import { Text } from './text';

interface PeriodStepperProps {
  unit: PeriodUnit;
  label: string;
  onStep: (periodOffset: -1 | 1) => void;
  /** Makes the label a button. */
  onLabelPress?: () => void;
}

export function PeriodStepper({
  unit,
  label,
  onStep,
  onLabelPress,
}: PeriodStepperProps): ReactNode {
  const labelText = (
    <Text variant="heading" aria-live="polite" className="text-center">
      {label}
    </Text>
  );

  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      {onLabelPress ? (
        <Pressable
          role="button"
          accessibilityHint={`Chooses another ${unit}`}
          onPress={() => onLabelPress()}
          className="min-h-12 flex-1 justify-center active:opacity-60"
        >
          {labelText}
        </Pressable>
      ) : (
        <View className="flex-1">{labelText}</View>
      )}
      <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}
