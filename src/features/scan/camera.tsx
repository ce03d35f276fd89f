import { CameraView, type PermissionResponse, useCameraPermissions } from 'expo-camera';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { useForegroundEffect } from '@/services/use-foreground-effect';

/** "denied" can be requested again; only the system Settings app can change "blocked". */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

interface CameraPermissionState {
  /** null until the permission has been read. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

function getCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export function useCameraPermission(): CameraPermissionState {
  const [response, requestPermission, refreshPermission] = useCameraPermissions();
  // The owner can change the permission in Settings and come back.
  useForegroundEffect(() => void refreshPermission());
  return {
    permission: response && getCameraPermission(response),
    requestPermission: () => void runWithoutLocking(requestPermission),
  };
}

export interface CameraHandle {
  /** Returns the URI of a temporary file. The preview must stay mounted until it resolves. */
  takePhoto: () => Promise<string>;
}

interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

/** Fills its parent. Requires the camera permission. */
export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto requires a mounted CameraView');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
