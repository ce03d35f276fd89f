import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/icon';
import { PrimarySurface } from '@/components/primary-surface';
import { Text } from '@/components/text';

import { type CameraHandle, CameraPreview } from './camera';
import { ScanLayout } from './scan-layout';
import type { ImageSource } from './use-receipt-scan';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface ViewfinderProps {
  isTorchOn: boolean;
  onShutterPress: (takePhoto: ImageSource) => void;
  onCameraError: () => void;
  onOpenLibrary: () => void;
  onManualEntry?: () => void;
}

export function Viewfinder({
  isTorchOn,
  onShutterPress,
  onCameraError,
  onOpenLibrary,
  onManualEntry,
}: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  function handleShutterPress(): void {
    if (cameraRef.current) onShutterPress(cameraRef.current.takePhoto);
  }

  return (
    <ScanLayout
      caption={
        <Text variant="secondary" color="content-muted" className="shrink text-center">
          Fit the whole receipt in. It&apos;s read on your phone.
        </Text>
      }
      controls={
        <View className="flex-row items-center justify-between px-3">
          <SideButton icon={ImageIcon} label="Choose from library" onPress={onOpenLibrary} />
          <ShutterButton isDisabled={!isCameraReady} onPress={handleShutterPress} />
          {onManualEntry ? (
            <SideButton icon={Keyboard} label="Type it in instead" onPress={onManualEntry} />
          ) : (
            <View className="w-14" />
          )}
        </View>
      }
    >
      <CameraPreview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsCameraReady(true)}
        onError={onCameraError}
      />
      <View className="pointer-events-none absolute inset-x-6 inset-y-[8%]">
        {CORNER_CLASSES.map((className) => (
          <View key={className} className={`absolute h-11 w-11 border-primary ${className}`} />
        ))}
      </View>
    </ScanLayout>
  );
}

function ShutterButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={isDisabled ? 'opacity-50' : 'opacity-100'}
    >
      {({ pressed }) => (
        <PrimarySurface
          isPressed={pressed}
          radiusClassName="rounded-full"
          className="h-[76px] w-[76px]"
        >
          <Icon icon={Camera} color="on-primary" size={30} />
        </PrimarySurface>
      )}
    </Pressable>
  );
}

interface SideButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function SideButton({ icon, label, onPress }: SideButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-button w-14 items-center justify-center rounded-button bg-surface-muted active:opacity-60"
    >
      <Icon icon={icon} size={22} />
    </Pressable>
  );
}
