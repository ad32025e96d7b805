import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera, CameraPreviewProps } from '../src/services/types';
import type { FakeFiles } from './files.fake';
import { createFakePermission, type FakePermission } from './permission.fake';

export interface FakeCamera extends Camera {
  permission: FakePermission;
  shouldFailToStart: boolean;
  shouldFailToCapture: boolean;
  /** How long the preview takes to report that it is ready or has failed. */
  startDelayInMilliseconds: number;
  photoCount: number;
  isTorchOn: boolean;
}

export function createFakeCamera(files: FakeFiles): FakeCamera {
  const permission = createFakePermission();

  async function takePhoto(): Promise<string> {
    if (camera.shouldFailToCapture)
      throw new Error('takePhoto failed: shouldFailToCapture is true.');
    const uri = `file:///cache/photo-${++camera.photoCount}.jpg`;
    files.cachedUris.add(uri);
    return uri;
  }

  function Preview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const reportStart = useEffectEvent(() => (camera.shouldFailToStart ? onError() : onReady()));
    useEffect(() => {
      if (camera.startDelayInMilliseconds === 0) return reportStart();
      const timer = setTimeout(() => reportStart(), camera.startDelayInMilliseconds);
      return () => clearTimeout(timer);
    }, []);
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
      return () => {
        camera.isTorchOn = false;
      };
    }, [isTorchOn]);
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#6B7674' : '#39423F' }]}
      />
    );
  }

  const camera: FakeCamera = {
    permission,
    shouldFailToStart: false,
    shouldFailToCapture: false,
    startDelayInMilliseconds: 0,
    photoCount: 0,
    isTorchOn: false,
    getPermission: permission.getStatus,
    requestPermission: permission.request,
    Preview,
  };
  return camera;
}
