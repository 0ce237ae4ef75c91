import Supercluster from 'supercluster';
import { CLUSTER_RADIUS, type MapPoint } from '@/adapters/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/geo/camera';
import { getWorldSize } from '@/geo/mercator';
import { unprojectFromScreen, type Viewport } from './viewport';

/** Half the width of the widest marker, so that none appears abruptly at an edge. */
const OVERSCAN = 60;

export type ClusterIndex<Point> = Supercluster<{ point: Point }>;

export interface PointGroup<Point> {
  position: MapPoint;
  members: Point[];
}

export function createClusterIndex<Point extends MapPoint>(
  points: readonly Point[],
): ClusterIndex<Point> {
  const index = new Supercluster<{ point: Point }>({
    radius: CLUSTER_RADIUS,
    extent: getWorldSize(0),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    points.map(point => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
      properties: { point },
    })),
  );
}

/** Returns the clusters in `viewport`; a single point is a group of one. */
export function getVisibleGroups<Point extends MapPoint>(
  index: ClusterIndex<Point>,
  viewport: Viewport,
): PointGroup<Point>[] {
  const { width, height, zoom } = viewport;
  const southWest = unprojectFromScreen(viewport, { x: -OVERSCAN, y: height + OVERSCAN });
  const northEast = unprojectFromScreen(viewport, { x: width + OVERSCAN, y: -OVERSCAN });

  return index
    .getClusters([southWest.lon, southWest.lat, northEast.lon, northEast.lat], zoom)
    .map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) {
        return { position: properties.point, members: [properties.point] };
      }
      const [lon = 0, lat = 0] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return {
        position: { id: `cluster-${properties.cluster_id}`, lat, lon },
        members: leaves.map(leaf => leaf.properties.point),
      };
    });
}
