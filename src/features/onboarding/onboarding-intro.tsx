import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Text } from '@/components/text';
import { useIsShortScreen } from '@/components/use-is-short-screen';

interface OnboardingIntroProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function OnboardingIntro({
  illustration,
  title,
  message,
  children,
}: OnboardingIntroProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <ScreenScrollView bottomPadding={12}>
      <View className="grow justify-center gap-3 pt-4">
        {illustration}
        <Text role="heading" variant={isShortScreen ? 'title' : 'displaySmall'}>
          {title}
        </Text>
        <Text color="content-muted">{message}</Text>
        {children}
      </View>
    </ScreenScrollView>
  );
}
