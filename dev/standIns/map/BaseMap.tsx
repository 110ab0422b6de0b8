import { useEffect, useId, useState, type ReactElement } from 'react';
import { REGION_DATA } from '@/generated/regions';
import { getLanguage } from '@/i18n/i18n';
import { EXPRESSWAY_PATH, loadLandPath, MOUNTAIN_PATH, RIVER_PATH } from './geography';
import { convertToPixel, type Viewport } from './projection';

const WATER_COLOR = '#cfe2f2';
const LAND_COLOR = '#f6f5ef';
/** In pixels per degree. */
const MIN_SCALE_FOR_NAMES = 1200;
const MIN_SCALE_FOR_STREETS = 2500;
/** Overlaid translucent strokes, in degrees, give a ridge a soft edge. */
const MOUNTAIN_WIDTHS = [0.6, 0.5, 0.4, 0.3, 0.2];
const STREET_TILE_DEGREES = 0.02;
const STREET_TILE_PATH = 'M0 8H100M0 38H62M0 70H100M30 86H100M12 0V100M40 8V70M62 0V100M84 8V86M62 50H100';

let landPathPromise: Promise<string> | undefined;

function DistrictNames({ viewport }: { viewport: Viewport }): ReactElement[] {
  return REGION_DATA.provinces
    .flatMap((province) => [...province.districts])
    .map(({ code, lat, lng, nameKo, nameEn }) => {
      const { x, y } = convertToPixel({ latitude: lat, longitude: lng }, viewport);
      return (
        <text key={code} x={x} y={y + 18} textAnchor="middle" fontSize={12} fill="#7d8594">
          {getLanguage() === 'ko' ? nameKo : nameEn}
        </text>
      );
    });
}

export function BaseMap({ viewport }: { viewport: Viewport }): ReactElement {
  const { center, scale, width, height } = viewport;
  const id = useId();
  const [landPath, setLandPath] = useState<string>();
  useEffect(() => {
    landPathPromise ??= loadLandPath();
    void landPathPromise.then(setLandPath);
  }, []);

  const transform = `translate(${width / 2 - center.x * scale} ${height / 2 - center.y * scale}) scale(${scale})`;
  const streetTransform = `${transform} rotate(14) scale(${STREET_TILE_DEGREES / 100})`;

  return (
    <svg aria-hidden aria-busy={!landPath} width={width} height={height} style={{ background: WATER_COLOR }}>
      <clipPath id={`${id}land`}>
        <path d={landPath} transform={transform} />
      </clipPath>
      <pattern
        id={`${id}streets`}
        width={100}
        height={100}
        patternUnits="userSpaceOnUse"
        patternTransform={streetTransform}
      >
        <rect x={14} y={40} width={24} height={28} fill="#e3eedb" />
        <path d={STREET_TILE_PATH} stroke="white" strokeWidth={2.4} />
      </pattern>
      <g clipPath={`url(#${id}land)`} fill="none" strokeLinecap="round">
        <rect width={width} height={height} fill={LAND_COLOR} />
        {MOUNTAIN_WIDTHS.map((strokeWidth) => (
          <path
            key={strokeWidth}
            d={MOUNTAIN_PATH}
            transform={transform}
            stroke="#cfe5c0"
            strokeWidth={strokeWidth}
            opacity={0.14}
          />
        ))}
        {scale > MIN_SCALE_FOR_STREETS && <rect width={width} height={height} fill={`url(#${id}streets)`} />}
        <path d={RIVER_PATH} transform={transform} stroke={WATER_COLOR} strokeWidth={Math.max(0.006, 1.6 / scale)} />
        <path d={EXPRESSWAY_PATH} transform={transform} stroke="#f1d9a4" strokeWidth={Math.log10(scale) / scale} />
      </g>
      {scale > MIN_SCALE_FOR_NAMES && <DistrictNames viewport={viewport} />}
    </svg>
  );
}
