import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from '../types';

export interface ViewfinderHandle {
  /** Writes a JPEG to the cache. Rejects when the capture fails. */
  capturePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  /** The device has no back camera, or the camera session failed. */
  onError(error: Error): void;
}

export interface CameraAdapter {
  /** Shows the system prompt if the user has not decided yet. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** The live picture, without controls. Render it only after permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
