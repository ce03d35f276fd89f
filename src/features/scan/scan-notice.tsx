import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { useSystemSettings } from '@/components/use-system-settings';

import type { CameraPermission } from './camera';

export type NoticeReason = Exclude<CameraPermission, 'granted'> | 'camera-error' | 'image-error';

const NOTICES: Record<NoticeReason, ComponentProps<typeof EmptyState>> = {
  undetermined: {
    icon: ScanText,
    tone: 'success',
    title: 'Photograph your receipt',
    message: 'Tallyslip fills in the total, date and shop. It all happens on your phone.',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow it, or choose a photo that you already have.',
  },
  blocked: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Turn it on in Settings, or choose a photo that you already have.',
  },
  'camera-error': {
    icon: CameraOff,
    tone: 'warning',
    title: "Couldn't start the camera",
    message: 'It may be missing or in use by another app. You can still choose a photo.',
  },
  'image-error': {
    icon: ImageOff,
    tone: 'danger',
    title: "Couldn't use that photo",
    message: 'It may be damaged, or your phone may be out of storage. Try another one.',
  },
};

interface ScanNoticeProps {
  reason: NoticeReason;
  onRequestPermission: () => void;
  onRetry: () => void;
  onOpenLibrary: () => void;
  onManualEntry?: () => void;
}

/** Explains why there is no viewfinder. The library is offered for every reason. */
export function ScanNotice({
  reason,
  onRequestPermission,
  onRetry,
  onOpenLibrary,
  onManualEntry,
}: ScanNoticeProps): ReactNode {
  const openSystemSettings = useSystemSettings();
  const canRequestPermission = reason === 'undetermined' || reason === 'denied';

  return (
    <ScreenScrollView bottomPadding={0}>
      <EmptyState {...NOTICES[reason]}>
        {canRequestPermission && (
          <Button icon={Camera} label="Allow camera" onPress={onRequestPermission} />
        )}
        <Button
          icon={ImageIcon}
          label="Choose from library"
          variant={canRequestPermission ? 'secondary' : 'primary'}
          onPress={onOpenLibrary}
        />
        {(reason === 'denied' || reason === 'blocked') && (
          <Button
            icon={Settings}
            label="Open Settings"
            variant="secondary"
            onPress={openSystemSettings}
          />
        )}
        {(reason === 'camera-error' || reason === 'image-error') && (
          <Button label="Try again" variant="secondary" onPress={onRetry} />
        )}
        {onManualEntry && (
          <Button label="Type it in instead" variant="text" onPress={onManualEntry} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
