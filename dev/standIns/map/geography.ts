import { feature } from 'topojson-client';
import atlasUrl from 'world-atlas/countries-10m.json?url';
import { projectCoordinate } from './projection';

/** `[longitude, latitude]` */
type Position = number[];
type Atlas = Parameters<typeof feature>[0];

const COUNTRY_NAMES = ['South Korea', 'North Korea', 'Japan', 'China'];

function projectPosition([longitude = 0, latitude = 0]: Position): string {
  const { x, y } = projectCoordinate({ longitude, latitude });
  return `${x.toFixed(4)} ${y.toFixed(4)}`;
}

function getMidpoint([startX = 0, startY = 0]: Position, [endX = 0, endY = 0]: Position): Position {
  return [(startX + endX) / 2, (startY + endY) / 2];
}

/** A smooth SVG path along the waypoints of each line, written as `longitude,latitude` pairs. */
function createCurves(lines: string[]): string {
  return lines
    .map((line) => line.split(' ').map((pair) => pair.split(',').map(Number)))
    .flatMap((positions) =>
      positions.map((position, index) => {
        const end = getMidpoint(position, positions[index + 1] ?? position);
        return index === 0 ? `M${projectPosition(position)}` : `Q${projectPosition(position)} ${projectPosition(end)}`;
      }),
    )
    .join('');
}

/** Natural Earth's coastlines, as an SVG path in Mercator degrees. */
export async function loadLandPath(): Promise<string> {
  const atlas: Atlas = await (await fetch(atlasUrl)).json();
  if (!atlas.objects.countries) throw new Error(`${atlasUrl} has no object named countries`);
  const countries = feature(atlas, atlas.objects.countries);
  return ('features' in countries ? countries.features : [])
    .filter(({ properties }) => COUNTRY_NAMES.includes(properties?.name))
    .flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []))
    .map((ring) => `M${ring.map(projectPosition).join('L')}Z`)
    .join('');
}

// Roads, rivers and mountains are schematic: they make the map recognisable and are not survey data.

export const EXPRESSWAY_PATH = createCurves([
  '127.02,37.52 127.1,37.38 127.1,37.16 127.18,36.82 127.43,36.6 127.42,36.37 127.8,36.2 128.35,36.12 128.6,35.91 129.17,35.85 129.12,35.55 129.06,35.22',
  '126.89,37.47 126.88,37.3 126.89,37.0 126.62,36.85 126.57,36.4 126.77,36.03 126.72,35.6 126.5,35.2 126.45,34.83',
  '126.72,37.41 127.04,37.31 127.45,37.24 127.93,37.39 128.45,37.58 128.84,37.73',
  '127.17,36.77 127.12,36.48 127.1,36.1 127.03,35.8 126.83,35.55 126.87,35.2 127.25,35.22 127.5,34.98 128.1,35.16 128.62,35.27 129.0,35.2',
  '127.58,37.23 127.87,36.97 128.15,36.62 128.22,36.2 128.42,35.7 128.5,35.27',
  '127.76,37.85 127.92,37.5 128.2,37.12 128.6,36.8 128.65,36.4 128.54,35.92 128.77,35.5 128.98,35.25',
  '127.1,37.56 127.42,37.67 127.8,37.75 128.35,37.93 128.6,38.04',
  '127.18,37.53 127.42,37.26 127.47,36.9 127.42,36.55 127.48,36.2 127.65,35.8 127.82,35.48 128.1,35.15 128.38,34.92',
  '126.93,35.2 127.15,35.37 127.6,35.47 127.95,35.68 128.5,35.83 128.95,35.98 129.32,36.04',
  '126.95,37.39 127.13,37.4 127.2,37.56 127.08,37.7 126.85,37.67 126.73,37.55 126.78,37.41 126.95,37.39',
]);

export const RIVER_PATH = createCurves([
  '128.45,37.17 128.25,36.97 127.9,37.0 127.7,37.25 127.48,37.48 127.3,37.52 127.14,37.58 127.07,37.51 127.0,37.53 126.95,37.51 126.82,37.59 126.68,37.7',
  '127.73,37.95 127.62,37.8 127.45,37.7 127.3,37.53',
  '128.8,36.57 128.3,36.55 128.28,36.25 128.42,35.95 128.35,35.6 128.45,35.37 128.85,35.38 129.0,35.27 128.95,35.12',
  '127.65,36.1 127.55,36.45 127.3,36.5 127.05,36.44 126.88,36.26 127.0,36.14 126.78,36.02',
]);

export const MOUNTAIN_PATH = createCurves([
  '128.35,38.15 128.5,37.8 128.75,37.45 128.92,37.1 128.5,36.95 128.05,36.78 127.87,36.5',
  '128.95,37.05 129.15,36.8 129.15,36.35',
  '127.85,35.95 127.68,35.7 127.62,35.3',
  '127.5,38.02 127.45,37.9',
  '126.47,33.36 126.6,33.39',
]);
