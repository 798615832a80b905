import type { TilePoint } from '@keelway/router/places';

import type { Palette } from './palettes';

const MAX_LABEL_LENGTH = 24;
const LABEL_FONT_SIZE = 10;

/** Escapes markup, and removes the characters that XML forbids even when escaped. */
function escapeXml(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .replace(/[<>&"']/g, character => `&#${character.charCodeAt(0)};`);
}

function truncateLabel(text: string): string {
  const characters = [...text];
  return characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…` : text;
}

export function formatPoint([x, y]: TilePoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Draws `text` centred on `point`, with a halo. */
export function drawLabel(text: string, point: TilePoint, colour: string, palette: Palette): string {
  return `<text transform="translate(${formatPoint(point)})" text-anchor="middle" font-size="${LABEL_FONT_SIZE}"
    fill="${colour}" stroke="${palette.halo}" stroke-width="2.5" stroke-linejoin="round" paint-order="stroke"
    >${escapeXml(truncateLabel(text))}</text>`;
}
