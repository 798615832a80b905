import { TILE_SIZE } from '@keelway/domain/geo';
import type { TilePoint, TileShape } from '@keelway/router/places';
import { type BoundingBox, clipPolygon, clipPolyline } from 'lineclip';

import type { Palette } from './palettes';
import { formatPoint } from './svg';

// Clipping keeps the cost of dashes independent of the zoom. The margin hides the edges that it adds to an area.
const CLIP_MARGIN = 4;
const CLIP_BOX: BoundingBox = [-CLIP_MARGIN, -CLIP_MARGIN, TILE_SIZE + CLIP_MARGIN, TILE_SIZE + CLIP_MARGIN];

function getShapeStyle(kind: TileShape['kind'], palette: Palette): string {
  const getAreaStyle = (colour: string, fillOpacity: number, dashes: string): string =>
    `fill="${colour}" fill-opacity="${fillOpacity}" fill-rule="evenodd" stroke="${colour}" stroke-dasharray="${dashes}"`;
  switch (kind) {
    case 'fairwayLine':
      return `fill="none" stroke="${palette.fairway}" stroke-opacity="0.75" stroke-dasharray="7 4"`;
    case 'fairwayArea':
      return getAreaStyle(palette.fairway, 0.06, '7 4');
    case 'restrictedArea':
      return getAreaStyle(palette.restriction, 0.12, '8 3 2 3');
    case 'hazardArea':
      return getAreaStyle(palette.hazard, 0.14, '2 2');
  }
}

function formatPath(points: TilePoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function drawShape({ kind, paths }: TileShape, palette: Palette): string {
  const pathData =
    kind === 'fairwayLine'
      ? paths.flatMap(path => clipPolyline(path, CLIP_BOX)).map(formatPath)
      : paths
          .map(ring => clipPolygon(ring, CLIP_BOX))
          .filter(ring => ring.length > 0)
          .map(ring => `${formatPath(ring)}Z`);
  return pathData.length === 0
    ? ''
    : `<path d="${pathData.join('')}" stroke-width="1.2" ${getShapeStyle(kind, palette)}/>`;
}
