import { TILE_PIXEL_RATIO } from '@keelway/domain/places';
import { Chart } from '@keelway/router/places';
import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js';

import { drawTile, wrapSvg } from './drawTile';
import type { TileRequest } from './tileRequest';

const RENDER_OPTIONS: ResvgRenderOptions = {
  fitTo: { mode: 'zoom', value: TILE_PIXEL_RATIO },
  font: {
    loadSystemFonts: false,
    fontFiles: [require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')],
    defaultFontFamily: 'Inter',
  },
};

type TileRenderer = (request: TileRequest) => Buffer;

function renderPng(svg: string): Buffer {
  return new Resvg(svg, RENDER_OPTIONS).render().asPng();
}

/** Returns a function that renders tiles of the nautical overlay as PNG. */
export function createTileRenderer(networkDirectory: string): TileRenderer {
  const chart = new Chart(networkDirectory);
  const emptyTile = renderPng(wrapSvg(''));
  return request => {
    const svg = drawTile(chart, request);
    return svg === null ? emptyTile : renderPng(svg);
  };
}
