import { useContext, type ReactElement } from 'react';
import type { MapMarkerProps } from '@/adapters/map/types';
import { convertToPixel, ViewportContext } from './projection';

export function FakeMarker({
  coordinate,
  anchor,
  accessibilityLabel,
  children,
  onPress,
}: MapMarkerProps): ReactElement {
  const { x, y } = convertToPixel(coordinate, useContext(ViewportContext));

  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={onPress}
      onPointerDown={(event) => event.stopPropagation()}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: 'max-content',
        transform: `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'})`,
        pointerEvents: onPress ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      <div style={{ display: 'flex', flexDirection: 'column', pointerEvents: 'none' }}>{children}</div>
    </div>
  );
}
