import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './types';

const FIT_WIDTH_POLICY = 0;

export function PhonePdfView({
  uri,
  style,
  accessibilityLabel,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View style={style} accessibilityLabel={accessibilityLabel}>
      <Pdf
        source={{ uri }}
        style={styles.pages}
        fitPolicy={FIT_WIDTH_POLICY}
        maxScale={4}
        trustAllCerts={false}
        onLoadComplete={(pageCount) => onLoad?.(pageCount)}
        onPageChanged={(pageNumber, pageCount) => onPageChange?.(pageNumber, pageCount)}
        onError={(cause) => onError(cause instanceof Error ? cause : new Error(JSON.stringify(cause)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
