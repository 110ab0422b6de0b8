import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraAdapter, ViewfinderProps } from '@/adapters/camera/types';
import { getDeviceSetting } from '../preview/deviceSettings';
import { createLocalFile } from './fakeFiles';

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 2000;
const DOCUMENT_LINES = [
  '성명  홍길동',
  '주민등록번호  900101-1234567',
  '주소  경기도 화성시 동탄대로 1',
  '발급일  2024. 3. 15.',
];

/** A sample document on a desk, with a resident number for the server to mask. */
function drawScene(canvas: HTMLCanvasElement | OffscreenCanvas | null): void {
  const context = canvas?.getContext('2d');
  if (!context) return;
  context.fillStyle = '#55504a';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  context.fillStyle = '#fbfaf5';
  context.fillRect(220, 480, 760, 1000);
  context.fillStyle = '#1c1c1e';
  context.font = '64px Pretendard-Bold';
  context.fillText('견본 서류', 480, 650);
  context.font = '44px Pretendard-Medium';
  DOCUMENT_LINES.forEach((line, index) => context.fillText(line, 280, 830 + index * 130));
}

function FakeViewfinder({ ref, style }: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
      drawScene(canvas);
      return createLocalFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'photo.jpg');
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={drawScene}
        width={PHOTO_WIDTH}
        height={PHOTO_HEIGHT}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}

export class FakeCamera implements CameraAdapter {
  Viewfinder = FakeViewfinder;

  requestPermission = async (): Promise<'granted' | 'denied'> =>
    getDeviceSetting('isMediaDenied') ? 'denied' : 'granted';
}
