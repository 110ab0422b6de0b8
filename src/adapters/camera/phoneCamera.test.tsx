import { moveFile } from '@dr.pogodin/react-native-fs';
import { renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { phoneCamera } from './phoneCamera';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@dev/jest/fileSystemMock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: { createDeviceFactory: jest.fn(), requestCameraPermission: jest.fn() },
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/capture.jpeg' }) }),
}));

function renderViewfinder(device, props) {
  jest.mocked(VisionCamera.createDeviceFactory).mockResolvedValue({ getDefaultCamera: () => device });
  return renderAsync(<phoneCamera.Viewfinder isTorchOn={false} onError={jest.fn()} {...props} />);
}

test('reports a refused permission as denied', async () => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);

  expect(await phoneCamera.requestPermission()).toBe('denied');
});

test('turns the captured path into a file URI in the cache', async () => {
  const ref = createRef();
  await renderViewfinder({ hasTorch: true }, { ref });

  const photo = await ref.current.capturePhoto();

  expect(moveFile).toHaveBeenCalledWith('/tmp/capture.jpeg', photo.uri.replace('file://', ''));
  expect(photo.uri).toMatch(/^file:\/\/\/app\/cache\/files\/.+\/photo\.jpg$/);
});

test('reports a device without a back camera', async () => {
  const onError = jest.fn();

  await renderViewfinder(undefined, { onError });

  expect(onError).toHaveBeenCalledWith(new Error('The device has no back camera'));
});

test('sets no torch mode on a camera without a torch', async () => {
  await renderViewfinder({ hasTorch: false }, { isTorchOn: true });

  expect(screen.UNSAFE_getByType(Camera).props.torchMode).toBeUndefined();
});
