import { TILE_SIZE } from '@keelway/domain/geo';
import { MIN_TILE_ZOOM } from '@keelway/domain/places';
import type { Chart, TilePoint, TileShape, TileSymbol } from '@keelway/router/places';

import { drawShape } from './drawShape';
import { drawSymbol } from './drawSymbol';
import { type Palette, PALETTES } from './palettes';
import { drawLabel } from './svg';
import type { TileRequest } from './tileRequest';

const MIN_SYMBOL_ZOOMS: Record<TileSymbol['kind'], number> = { light: 9, hazard: 10, buoy: 11, beacon: 11, lock: 12 };
const FULL_SIZE_SYMBOL_ZOOM = 13;
const SMALL_SYMBOL_SCALE = 0.7;
const MIN_LABEL_ZOOM = 14;
/** A lock's label also clears the POI marker that the app shows on it. */
const LABEL_OFFSETS: Partial<Record<TileSymbol['kind'], number>> = { lock: 28 };
const DEFAULT_LABEL_OFFSET = 20;

// A feature just outside a tile reaches into it, by the size of its symbol or by half the width of its label.
const SYMBOL_MARGIN = 20;
const LABEL_MARGIN = 120;

function drawSymbolLabel({ kind, name, point: [x, y] }: TileSymbol, palette: Palette): string {
  const offset = LABEL_OFFSETS[kind] ?? DEFAULT_LABEL_OFFSET;
  return name === null ? '' : drawLabel(name, [x, y + offset], palette.ink, palette);
}

function drawAreaLabel({ kind, name, paths: [outerRing] }: TileShape, palette: Palette): string {
  if (name === null || kind !== 'restrictedArea') {
    return '';
  }
  const vertices = outerRing.slice(1);
  const getMean = (axis: number): number => vertices.reduce((sum, point) => sum + point[axis], 0) / vertices.length;
  const centre: TilePoint = [getMean(0), getMean(1)];
  return drawLabel(name, centre, palette.restriction, palette);
}

/** Returns the tile as an SVG document, or null when it is empty. */
export function drawTile(chart: Chart, { paletteName, ...tile }: TileRequest): string | null {
  if (tile.zoom < MIN_TILE_ZOOM) {
    return null;
  }
  const palette = PALETTES[paletteName];
  const hasLabels = tile.zoom >= MIN_LABEL_ZOOM;
  const { shapes, symbols } = chart.findTileFeatures(tile, hasLabels ? LABEL_MARGIN : SYMBOL_MARGIN);
  const scale = tile.zoom >= FULL_SIZE_SYMBOL_ZOOM ? 1 : SMALL_SYMBOL_SCALE;
  const content = [
    ...shapes.map(shape => drawShape(shape, palette)),
    ...(hasLabels ? shapes.map(shape => drawAreaLabel(shape, palette)) : []),
    ...(hasLabels ? symbols.map(symbol => drawSymbolLabel(symbol, palette)) : []),
    ...symbols
      .filter(symbol => tile.zoom >= MIN_SYMBOL_ZOOMS[symbol.kind])
      .map(symbol => drawSymbol(symbol, scale, palette)),
  ].join('');
  return content === '' ? null : wrapSvg(content);
}

export function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">${content}</svg>`;
}
