import { Camera, CameraView, PermissionStatus, type PermissionResponse } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FileStore } from '../fileStore';
import { FrontCameraSession, INITIAL_SETTINGS, type CameraSettings } from './FrontCameraSession';
import type { CameraPermission, FaceCamera, PreviewProps } from './types';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

interface FrontCameraPreviewProps extends PreviewProps {
  deleteFile: FileStore['deleteTemporaryFile'];
}

function FrontCameraPreview({ onReady, onError, ...sessionOptions }: FrontCameraPreviewProps) {
  const [settings, renderView] = useState<CameraSettings | null>(INITIAL_SETTINGS);
  const [session] = useState(() => new FrontCameraSession({ ...sessionOptions, renderView }));
  const hasStartedRef = useRef(false);

  function handleCameraReady() {
    session.handleReady();
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    session.prepareSampling().then(() => onReady(session), onError);
  }

  function handleMountError() {
    if (!session.handleError()) onError();
  }

  return (
    settings && (
      <CameraView
        {...settings}
        ref={(view) => session.attachView(view)}
        facing="front"
        animateShutter={false}
        onCameraReady={handleCameraReady}
        onMountError={handleMountError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export function createFrontCamera(fileStore: Pick<FileStore, 'deleteTemporaryFile'>): FaceCamera {
  return {
    getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
    Preview: (props) => (
      <FrontCameraPreview {...props} deleteFile={fileStore.deleteTemporaryFile} />
    ),
  };
}
