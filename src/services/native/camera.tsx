import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../types';
import { toPermissionStatus } from './permissionStatus';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync();
      if (!photo) {
        throw new Error('takePhoto was called while the camera preview is not mounted.');
      }
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createNativeCamera(): Camera {
  return {
    async getPermission() {
      return toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync());
    },
    async requestPermission() {
      return toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync());
    },
    Preview: CameraPreview,
  };
}
