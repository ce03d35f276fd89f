import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { PrimarySurface } from './primary-surface';
import { useIsShortScreen } from './use-is-short-screen';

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
  // A short screen shows few rows, so the buttons must cover less of them.
  const isCompact = useIsShortScreen();
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 z-10 items-center justify-center ${isCompact ? 'bottom-2.5' : 'bottom-4'}`}
    >
      <Pressable role="button" aria-label={primary.label} onPress={() => primary.onPress()}>
        {({ pressed }) => (
          <PrimarySurface
            isPressed={pressed}
            radiusClassName={isCompact ? 'rounded-[18px]' : 'rounded-[22px]'}
            className={isCompact ? 'h-14 w-14' : 'h-16 w-16'}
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
          hitSlop={2}
          className={`absolute left-1/2 items-center justify-center bg-inverse-surface active:opacity-80 ${isCompact ? 'ml-9 h-11 w-11 rounded-button' : 'ml-11 h-button w-button rounded-[18px]'}`}
        >
          <Icon icon={secondary.icon} color="inverse-content" size={24} />
        </Pressable>
      )}
    </View>
  );
}
