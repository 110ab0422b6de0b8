import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera, type CameraDevice } from 'react-native-vision-camera';
import { convertPathToUri, moveToCache } from '../fileSystem/cacheFiles';
import type { CameraAdapter, ViewfinderProps } from './types';

/** `useCameraDevice` returns undefined both while loading and when there is no camera, so it cannot report the latter. */
async function findBackCamera(): Promise<CameraDevice> {
  const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
  if (!device) throw new Error('The device has no back camera');
  return device;
}

function PhoneViewfinder({ ref, isTorchOn, style, onError }: ViewfinderProps): ReactElement {
  const [device, setDevice] = useState<CameraDevice>();
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    findBackCamera().then(setDevice, (error: Error) => reportError(error));
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return moveToCache({ uri: convertPathToUri(filePath), name: 'photo.jpg', mimeType: 'image/jpeg' });
    },
  }));

  if (!device) return <View style={style} />;

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={device}
      isActive
      outputs={[photoOutput]}
      torchMode={device.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}

export const phoneCamera: CameraAdapter = {
  requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  Viewfinder: PhoneViewfinder,
};
