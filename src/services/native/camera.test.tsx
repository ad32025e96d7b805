import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { createNativeCamera } from './camera';

function renderPreview(props) {
  const { Preview } = createNativeCamera();
  const ref = createRef();
  render(
    <Preview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return { handle: ref.current, cameraView: screen.UNSAFE_getByType(CameraView) };
}

test('reads the permission', async () => {
  jest
    .spyOn(Camera, 'getCameraPermissionsAsync')
    .mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true });

  expect(await createNativeCamera().getPermission()).toBe('undetermined');
});

test('requests the permission', async () => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  expect(await createNativeCamera().requestPermission()).toBe('denied');
});

test.each([true, false])('passes isTorchOn %s to the camera', (isTorchOn) => {
  expect(renderPreview({ isTorchOn }).cameraView.props.enableTorch).toBe(isTorchOn);
});

test('reports that the camera is ready', () => {
  const onReady = jest.fn();

  renderPreview({ onReady }).cameraView.props.onCameraReady();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports that the camera could not start', () => {
  const onError = jest.fn();

  renderPreview({ onError }).cameraView.props.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('takePhoto resolves to the URI of the photo', async () => {
  const { handle, cameraView } = renderPreview();
  jest
    .spyOn(cameraView.instance, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/Camera/photo.jpg' });

  expect(await handle.takePhoto()).toBe('file:///cache/Camera/photo.jpg');
});

test('takePhoto rejects after the preview is unmounted', async () => {
  const { handle } = renderPreview();

  screen.unmount();

  await expect(handle.takePhoto()).rejects.toThrow('not mounted');
});
