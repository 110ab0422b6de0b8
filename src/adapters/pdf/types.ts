import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** The URI of a `LocalFile`. A remote address would bypass token refresh. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  onLoad?(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange?(pageNumber: number, pageCount: number): void;
  onError(error: Error): void;
}

export interface PdfAdapter {
  /** Pages fitted to the width, with vertical scrolling and zoom. */
  PdfView: ComponentType<PdfViewProps>;
}
