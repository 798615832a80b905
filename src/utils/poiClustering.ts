import { type Bounds, type LatLng, TILE_SIZE } from '@keelway/domain/geo';
import type { StructureLimits } from '@keelway/domain/navigability';
import type { AreaPois, Poi } from '@keelway/domain/places';
import Supercluster, { type PointFeature } from 'supercluster';

const CLUSTER_RADIUS_POINTS = 44;

export interface PoiGroup {
  /** Stays equal while the group's position does, so that its native marker is kept. */
  key: string;
  position: LatLng;
  poiCount: number;
  /** The members that are known individually; the server's clusters contribute only their count. */
  pois: Poi[];
  /** The limits of the structures among `pois`, and the tightest ones of each of the server's clusters. */
  limitsList: StructureLimits[];
}

type Members = Pick<PoiGroup, 'poiCount' | 'pois' | 'limitsList'>;

function createFeature({ lat, lon }: LatLng, members: Members): PointFeature<Members> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties: members };
}

function createGroup({ geometry, properties: { poiCount, pois, limitsList } }: PointFeature<Members>): PoiGroup {
  const [lon, lat] = geometry.coordinates;
  return {
    key: poiCount === 1 ? pois[0].id : `${poiCount} ${lat} ${lon}`,
    position: { lat, lon },
    poiCount,
    pois,
    limitsList,
  };
}

/** Merges overlapping POIs and clusters in `bounds`, more coarsely if needed to return at most `maxCount` groups. */
export function groupPois(
  { pois, clusters }: AreaPois,
  { bounds, zoom }: { bounds: Bounds; zoom: number },
  maxCount: number,
): PoiGroup[] {
  const maxZoom = Math.max(0, Math.round(zoom));
  const index = new Supercluster<Members, Members>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    maxZoom,
    map: members => ({ ...members }),
    reduce(merged, members) {
      merged.poiCount += members.poiCount;
      merged.pois = merged.pois.concat(members.pois);
      merged.limitsList = merged.limitsList.concat(members.limitsList);
    },
  }).load([
    ...pois.map(poi => createFeature(poi, { poiCount: 1, pois: [poi], limitsList: poi.limits ? [poi.limits] : [] })),
    ...clusters.map(cluster =>
      createFeature(cluster, { poiCount: cluster.poiCount, pois: [], limitsList: cluster.tightestLimits ?? [] }),
    ),
  ]);

  for (let clusterZoom = maxZoom; ; clusterZoom -= 1) {
    const features = index.getClusters([bounds.west, bounds.south, bounds.east, bounds.north], clusterZoom);
    if (features.length <= maxCount || clusterZoom === 0) {
      return features.map(createGroup);
    }
  }
}
