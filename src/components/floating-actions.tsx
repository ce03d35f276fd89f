import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { PrimarySurface } from './primary-surface';

/** The bottom padding that lets a list's last row scroll clear of the floating actions. */
export const FLOATING_ACTIONS_CLEARANCE = 104;

interface FloatingAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

interface FloatingActionsProps {
  primary: FloatingAction;
  secondary?: FloatingAction;
}

/** The primary action is centred above the tab bar, with the secondary action beside it. */
export function FloatingActions({ primary, secondary }: FloatingActionsProps): ReactNode {
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-4 items-center justify-center"
    >
      <Pressable role="button" aria-label={primary.label} onPress={() => primary.onPress()}>
        {({ pressed }) => (
          <PrimarySurface
            isPressed={pressed}
            radiusClassName="rounded-[22px]"
            className="h-16 w-16"
          >
            <Icon icon={primary.icon} color="on-primary" size={30} />
          </PrimarySurface>
        )}
      </Pressable>
      {secondary && (
        <Pressable
          role="button"
          aria-label={secondary.label}
          onPress={() => secondary.onPress()}
          className="absolute left-1/2 ml-11 h-button w-button items-center justify-center rounded-[18px] bg-inverse-surface active:opacity-80"
        >
          <Icon icon={secondary.icon} color="inverse-content" size={24} />
        </Pressable>
      )}
    </View>
  );
}
