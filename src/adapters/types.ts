/** A file on the device. `uri` can be the source of an `<Image>` or a PDF view. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;
