import type { Seamark } from '@keelway/router/format';
import type { TileSymbol } from '@keelway/router/places';

import type { Palette } from './palettes';
import { formatPoint } from './svg';

// Symbols are drawn around the origin, which is the mark's position; y grows downwards.

/** A buoy's or beacon's body: a trapezoid that stands on the origin. */
interface Body {
  height: number;
  topWidth: number;
  baseWidth: number;
}

const CAN: Body = { height: 9, topWidth: 9, baseWidth: 9 };
const CONE: Body = { height: 11, topWidth: 0, baseWidth: 11 };
const PILLAR: Body = { height: 13, topWidth: 3, baseWidth: 8 };
const SPAR: Body = { height: 14, topWidth: 3.5, baseWidth: 3.5 };
const BUOY_BODIES = new Map([
  ['can', CAN],
  ['conical', CONE],
  ['spar', SPAR],
]);

const CONE_UP = 'l3 4.5h-6z';
const CONE_DOWN = 'm-3 0h6l-3 4.5z';
/** The upper and lower cone of each cardinal topmark. */
const CARDINAL_CONES = new Map([
  ['north', [CONE_UP, CONE_UP]],
  ['east', [CONE_UP, CONE_DOWN]],
  ['south', [CONE_DOWN, CONE_DOWN]],
  ['west', [CONE_DOWN, CONE_UP]],
]);

const LIGHT_FLARE = 'M1.5 1.5L11 6.5A3.2 3.2 0 1 1 6.5 11Z';
const LIGHT_STAR = 'M0-6L1.4-1.9H5.7L2.2.7 3.5 4.9 0 2.3-3.5 4.9-2.2.7-5.7-1.9H-1.4Z';
const LOCK_GATES = 'M-5-6V6M5-6V6M-5-1L0-4.5 5-1M-5 4.5L0 1 5 4.5';
const WRECK = 'M-4.5 0H4.5M0-3.5V3.5M-2.7-2V2M2.7-2V2';
const ROCK = 'M-4 0H4M0-4V4';

function getBody({ kind, shape, category }: Seamark): Body {
  if (kind === 'beacon') {
    return SPAR;
  }
  // In both buoyage regions, port-hand marks are cans and starboard-hand marks are cones.
  const lateralBody = category === 'port' ? CAN : category === 'starboard' ? CONE : PILLAR;
  return shape === null ? lateralBody : (BUOY_BODIES.get(shape) ?? PILLAR);
}

/** Returns the outline of the part of `body` between two fractions of its height, measured from the top. */
function getBandPath({ height, topWidth, baseWidth }: Body, topFraction: number, bottomFraction: number): string {
  const getCorner = (fraction: number, side: number): string =>
    formatPoint([(side * (topWidth + fraction * (baseWidth - topWidth))) / 2, (fraction - 1) * height]);
  const corners = [
    getCorner(topFraction, -1),
    getCorner(topFraction, 1),
    getCorner(bottomFraction, 1),
    getCorner(bottomFraction, -1),
  ];
  return `M${corners.join('L')}Z`;
}

function drawMark(mark: Seamark, palette: Palette): string {
  const body = getBody(mark);
  const fills = (mark.colours.length > 0 ? mark.colours : ['']).map(
    colour => palette.seamarkColours.get(colour) ?? palette.unknownSeamarkColour,
  );
  const bands = fills.map(
    (fill, index) =>
      `<path d="${getBandPath(body, index / fills.length, (index + 1) / fills.length)}" fill="${fill}"/>`,
  );
  const cones = CARDINAL_CONES.get(mark.category ?? '');
  const topmark = cones
    ? `<path d="M0 ${-body.height - 11}${cones[0]}M0 ${-body.height - 5.5}${cones[1]}" fill="${palette.ink}"/>`
    : '';
  return `${bands.join('')}${topmark}
    <path d="${getBandPath(body, 0, 1)}M-6.5 0H6.5" fill="none" stroke="${palette.ink}" stroke-width="0.9"/>`;
}

function drawOutlinedPath(pathData: string, colour: string, palette: Palette): string {
  return `<path d="${pathData}" fill="none" stroke="${palette.halo}" stroke-width="3.6"/>
    <path d="${pathData}" fill="none" stroke="${colour}" stroke-width="1.5"/>`;
}

function drawSymbolBody(symbol: TileSymbol, palette: Palette): string {
  const flare = `<path d="${LIGHT_FLARE}" fill="${palette.light}" fill-opacity="0.8"/>`;
  switch (symbol.kind) {
    case 'lock':
      return drawOutlinedPath(LOCK_GATES, palette.lock, palette);
    case 'light':
      return `${flare}<path d="${LIGHT_STAR}" fill="${palette.ink}"/>`;
    case 'hazard':
      return `<circle r="7.5" fill="${palette.halo}" fill-opacity="0.7" stroke="${palette.hazard}" stroke-dasharray="0.5 2"/>
        <path d="${symbol.category === 'wreck' ? WRECK : ROCK}" stroke="${palette.hazard}" stroke-width="1.4"/>`;
    case 'buoy':
    case 'beacon':
      return (symbol.isLit ? flare : '') + drawMark(symbol, palette);
  }
}

export function drawSymbol(symbol: TileSymbol, scale: number, palette: Palette): string {
  return `<g transform="translate(${formatPoint(symbol.point)}) scale(${scale})" stroke-linecap="round"
    stroke-linejoin="round">${drawSymbolBody(symbol, palette)}</g>`;
}
