import type { Coordinate } from '@/adapters/map/types';
import type { RegionCount } from '@/components/catalog/regionCounts';
import type { MarkerContent } from './markerSize';
import { projectCoordinate } from './projection';

/** One marker's areas. The first of `areas` gives it its code, name and coordinate. */
export interface Cluster extends MarkerContent, Coordinate {
  code: string;
  areas: [RegionCount, ...RegionCount[]];
}

export function createCluster(firstArea: RegionCount, ...otherAreas: RegionCount[]): Cluster {
  const { code, name, latitude, longitude } = firstArea;
  return {
    code,
    name: otherAreas.length > 0 ? `${name} +${otherAreas.length}` : name,
    count: otherAreas.reduce((sum, { count }) => sum + count, firstArea.count),
    latitude,
    longitude,
    areas: [firstArea, ...otherAreas],
  };
}

function getDistance(first: Coordinate, second: Coordinate): number {
  const [start, end] = [projectCoordinate(first), projectCoordinate(second)];
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Adds each of `areas` to the nearest of `clusters`, which must not be empty. */
export function mergeIntoNearest(clusters: Cluster[], areas: RegionCount[]): Cluster[] {
  const findNearest = (area: RegionCount): Cluster =>
    clusters.reduce((nearest, cluster) =>
      getDistance(area, cluster) < getDistance(area, nearest) ? cluster : nearest,
    );
  return clusters.map((cluster) =>
    createCluster(...cluster.areas, ...areas.filter((area) => findNearest(area) === cluster)),
  );
}
