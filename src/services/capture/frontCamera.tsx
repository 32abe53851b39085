import { Camera, CameraView, PermissionStatus, type PermissionResponse } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { createCameraSession } from './cameraSession';
import type { CameraPermission, FaceCamera, PreviewProps } from './types';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function FrontCameraPreview({ onReady, onError }: PreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  function handleCameraReady() {
    if (cameraRef.current) onReady(createCameraSession(cameraRef.current));
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const frontCamera: FaceCamera = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: FrontCameraPreview,
};
