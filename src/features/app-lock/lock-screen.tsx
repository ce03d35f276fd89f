import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/action-bar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';

/** The size at which the splash screen draws the logo. */
export const LOGO_SIZE = 141;

const FAILURE_TITLE = "Couldn't confirm it's you";

interface LockScreenProps {
  hasUnlockFailed: boolean;
  onUnlock: () => void;
}

export function LockScreen({ hasUnlockFailed, onUnlock }: LockScreenProps): ReactNode {
  useAnnouncement(hasUnlockFailed ? FAILURE_TITLE : undefined);

  return (
    <Screen>
      <ScreenScrollView bottomPadding={4}>
        <View className="grow items-center justify-center pt-6">
          <View>
            <Logo size={LOGO_SIZE} />
            <View className="absolute bottom-0 right-1 size-14 items-center justify-center rounded-full border-4 border-background bg-content">
              <Icon icon={Lock} color="background" />
            </View>
          </View>
          <Text role="heading" variant="title" className="mt-5 text-center">
            Tallyslip is locked
          </Text>
          <Text color="content-muted" className="mt-2 max-w-[280px] text-center">
            Use your face, fingerprint or passcode to see your entries.
          </Text>
        </View>
        {hasUnlockFailed && (
          <Banner
            icon={CircleAlert}
            tone="danger"
            title={FAILURE_TITLE}
            message="Try again, and choose your phone's passcode when it's offered."
          />
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button label="Unlock" icon={LockOpen} onPress={onUnlock} />
      </ActionBar>
    </Screen>
  );
}
