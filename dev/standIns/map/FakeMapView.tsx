import { useRef, useState, type MouseEvent, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '@/adapters/map/types';
import { BaseMap } from './BaseMap';
import {
  convertToCoordinate,
  fitRegion,
  getVisibleRegion,
  panViewport,
  ViewportContext,
  zoomViewport,
  type Point,
  type Viewport,
} from './projection';

const MAX_PRESS_DISTANCE = 5;
const ZOOM_PER_WHEEL_PIXEL = 0.003;

function getPixel(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** Drag to pan, scroll to zoom, click to pick a point. */
export function FakeMapView({ region, ...props }: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // The user's panning and zooming applies until `region` changes.
  const regionKey = JSON.stringify(region);
  const [moved, setMoved] = useState<{ regionKey: string; viewport: Viewport }>();
  if (moved && moved.regionKey !== regionKey) setMoved(undefined);
  const viewport = moved ? { ...moved.viewport, ...size } : fitRegion(region, size.width, size.height);
  const dragRef = useRef<{ start: Point; viewport: Viewport }>(undefined);

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { start: getPixel(event), viewport };
  }

  function continueDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag) return;
    const { x, y } = getPixel(event);
    setMoved({ regionKey, viewport: panViewport(drag.viewport, { x: x - drag.start.x, y: y - drag.start.y }) });
  }

  function endDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    dragRef.current = undefined;
    if (!drag) return;
    const pixel = getPixel(event);
    if (Math.hypot(pixel.x - drag.start.x, pixel.y - drag.start.y) <= MAX_PRESS_DISTANCE) {
      props.onPress?.(convertToCoordinate(pixel, viewport));
    } else {
      props.onRegionChange?.(getVisibleRegion(viewport));
    }
  }

  function zoomMap(factor: number, pixel: Point): void {
    const zoomed = zoomViewport(viewport, factor, pixel);
    setMoved({ regionKey, viewport: zoomed });
    props.onRegionChange?.(getVisibleRegion(zoomed));
  }

  return (
    <View
      style={props.style}
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <div
        style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none', userSelect: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onWheel={(event) => zoomMap(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL), getPixel(event))}
      >
        {viewport.scale > 0 && (
          <ViewportContext value={viewport}>
            <BaseMap viewport={viewport} />
            {props.children}
          </ViewportContext>
        )}
      </div>
    </View>
  );
}
