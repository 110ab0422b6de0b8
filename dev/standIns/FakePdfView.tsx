import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type UIEvent } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '@/adapters/pdf/types';

/** Draws the pages with pdf.js. A double click zooms. */
export function FakePdfView({
  uri,
  style,
  accessibilityLabel,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const pagesRef = useRef<HTMLDivElement>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [loadedUri, setLoadedUri] = useState<string>();

  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...pages);
    setLoadedUri(uri);
    onLoad?.(pages.length);
    onPageChange?.(1, pages.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then((pages) => isCurrent && showPages(pages))
      .catch((error: Error) => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  function reportPage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const pageCount = pagesRef.current?.childElementCount ?? 0;
    const progress = currentTarget.scrollTop / Math.max(1, currentTarget.scrollHeight - currentTarget.clientHeight);
    onPageChange?.(Math.round(progress * (pageCount - 1)) + 1, pageCount);
  }

  return (
    <View style={style} accessibilityLabel={accessibilityLabel} aria-busy={loadedUri !== uri} testID="pdf-view">
      <div
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
        onScroll={reportPage}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
      >
        <div ref={pagesRef} className="pdf-pages" style={{ width: isZoomed ? '220%' : '100%' }} />
      </div>
    </View>
  );
}
