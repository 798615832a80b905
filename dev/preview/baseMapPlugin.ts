import { type Bounds, isWithinBounds, type LatLng } from '@keelway/domain/geo';
import {
  getOrientation,
  projectBoundsToGrid,
  readOpenWater,
  unprojectFromGrid,
  type WaterMesh,
} from '@keelway/router/format/mesh';
import { Places } from '@keelway/router/places';
import type { Feature } from 'geojson';
import type { Plugin } from 'vite';

import { growBounds } from '../../src/utils/mapCamera';

/** The MapLibre zoom from which each kind of settlement is labelled. */
const MIN_ZOOM_BY_KIND: Record<string, number> = { city: 3, town: 7.5, village: 10 };
const MAX_TRIANGLE_COUNT = 60_000;
const MAX_WATERWAY_COUNT = 30_000;

function toLonLat({ lat, lon }: LatLng): number[] {
  return [lon, lat];
}

/** Returns the mesh's largest triangles in `bounds`. A view that has more of them shows the rest below one pixel. */
function getWater(mesh: WaterMesh, bounds: Bounds): Feature {
  const triangles = mesh
    .findTriangles(projectBoundsToGrid(bounds))
    .map(triangle => mesh.getCorners(triangle))
    .map(corners => ({ corners, area: Math.abs(getOrientation(...corners)) }))
    .sort((first, second) => second.area - first.area)
    .slice(0, MAX_TRIANGLE_COUNT);
  const coordinates = triangles.map(({ corners }) => [[...corners, corners[0]].map(unprojectFromGrid).map(toLonLat)]);
  return { type: 'Feature', properties: { layer: 'water' }, geometry: { type: 'MultiPolygon', coordinates } };
}

function listWaterways(places: Places, bounds: Bounds): Feature[] {
  const waterways = places.getWaterways();
  const edges = [...new Set(waterways.findChunks(bounds).map(chunk => chunk.edge))];
  return edges.slice(0, MAX_WATERWAY_COUNT).map(edge => ({
    type: 'Feature',
    properties: { layer: 'waterway', name: waterways.getEdgeName(edge) ?? '' },
    geometry: { type: 'LineString', coordinates: waterways.getEdgePoints(edge).map(toLonLat) },
  }));
}

function listTowns(places: Places, bounds: Bounds, zoom: number): Feature[] {
  const entries = Array.from({ length: places.settlementIndex?.numItems ?? 0 }, (_, index) => places.poiCount + index);
  return entries
    .filter(entry => isWithinBounds(places.getPosition(entry), bounds))
    .map(entry => ({ ...places.getLabel(entry), position: places.getPosition(entry) }))
    .filter(({ kind }) => zoom >= MIN_ZOOM_BY_KIND[kind])
    .map(({ kind, name, position }) => ({
      type: 'Feature',
      properties: { layer: 'town', name, rank: MIN_ZOOM_BY_KIND[kind] },
      geometry: { type: 'Point', coordinates: toLonLat(position) },
    }));
}

/** Serves `/base-map?bounds=WEST,SOUTH,EAST,NORTH&zoom=Z` as GeoJSON, in place of Google's base map. */
export function createBaseMapPlugin(networkDirectory: string): Plugin {
  const places = new Places(networkDirectory);
  const mesh = readOpenWater(networkDirectory)?.mesh;
  return {
    name: 'base-map',
    configureServer(server) {
      server.middlewares.use('/base-map', (request, response) => {
        const query = new URLSearchParams(request.url?.split('?')[1]);
        const [west, south, east, north] = (query.get('bounds') ?? '').split(',').map(Number);
        const bounds = growBounds({ west, south, east, north }, 0.5);
        const features = [
          ...(mesh ? [getWater(mesh, bounds)] : []),
          ...listWaterways(places, bounds),
          ...listTowns(places, bounds, Number(query.get('zoom'))),
        ];
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify({ type: 'FeatureCollection', features }));
      });
    },
  };
}
