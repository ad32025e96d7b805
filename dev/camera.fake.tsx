import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera, CameraPreviewProps } from '../src/services/types';
import type { FakeFiles } from './files.fake';
import { createFakePermission, type FakePermission } from './permission.fake';

export interface FakeCamera extends Camera {
  permission: FakePermission;
  shouldFailToStart: boolean;
}

export function createFakeCamera(files: FakeFiles): FakeCamera {
  const permission = createFakePermission();
  let photoCount = 0;

  async function takePhoto(): Promise<string> {
    const uri = `file:///cache/photo-${++photoCount}.jpg`;
    files.cachedUris.add(uri);
    return uri;
  }

  function Preview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const reportStart = camera.shouldFailToStart ? onError : onReady;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera reports its start once
    useEffect(() => reportStart(), []);
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#6B7674' : '#39423F' }]}
      />
    );
  }

  const camera: FakeCamera = {
    permission,
    shouldFailToStart: false,
    getPermission: permission.getStatus,
    requestPermission: permission.request,
    Preview,
  };
  return camera;
}
