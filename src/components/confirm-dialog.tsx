import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { Button } from './button';
import { OverlayContent, useOverlay } from './overlay-stack';
import { Text } from './text';

export interface ConfirmOptions {
  title: string;
  message: string;
  /** Names the result, such as "Delete entry". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmOptions & { onResult: (isConfirmed: boolean) => void }): ReactNode {
  const handleCancel = (): void => onResult(false);
  useOverlay(true, handleCancel);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <View className="flex-1 items-center justify-center px-6 py-16">
        <Pressable
          accessible={false}
          onPress={handleCancel}
          className="absolute inset-0 bg-backdrop"
        />
        <OverlayContent
          role="alertdialog"
          onClose={handleCancel}
          className="max-h-full w-full max-w-[400px] rounded-sheet bg-surface"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <Text color="content-muted" className="mb-3">
              {message}
            </Text>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResult(true)}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={handleCancel}
              className="mt-1"
            />
          </ScrollView>
        </OverlayContent>
      </View>
    </Animated.View>
  );
}
