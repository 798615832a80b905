import type { EdgeFacts } from '@keelway/router/format';

import { getLeast, parseClearanceM, parseDraftM, parseLengthM } from './quantities';
import type { TagReader } from './TagReader';

const LIMIT_KEY_PATTERN = /^(max)?(draft|draught|depth|height|airdraft|width|length)(:|$)/;

/** Returns `keys` with their variants. A limit in one direction is applied to both. */
function listKeyVariants(...keys: string[]): string[] {
  return keys.flatMap(key => [key, `${key}:physical`, `${key}:forward`, `${key}:backward`]);
}

const DRAFT_KEYS = listKeyVariants('maxdraft', 'maxdraught', 'draft');
const DEPTH_KEYS = ['depth'];
const HEIGHT_KEYS = listKeyVariants('maxheight', 'maxairdraft');
const WIDTH_KEYS = listKeyVariants('maxwidth');
const LENGTH_KEYS = listKeyVariants('maxlength');
const CONDITIONAL_DRAFT_KEYS = ['maxdraft:conditional', 'maxdraught:conditional', 'depth:conditional'];
const CONDITIONAL_HEIGHT_KEYS = ['maxheight:conditional', 'maxairdraft:conditional'];

export function hasLimitKey(reader: TagReader): boolean {
  return reader.keys.some(key => LIMIT_KEY_PATTERN.test(key));
}

/**
 * Conditions are not evaluated, so a conditional value such as `1.2 @ (Jun-Sep)` always lowers `limitM`.
 * Alone it gives no limit, because the limit at other times is unknown.
 */
function applyConditionalLimit(reader: TagReader, keys: string[], limitM: number | null): number | null {
  return limitM === null ? null : getLeast(limitM, ...reader.getConditionalValues(keys).map(parseLengthM));
}

export function readVerticalLimits(reader: TagReader): Pick<EdgeFacts, 'maxDraftM' | 'clearanceM'> {
  const maxDraftM = getLeast(
    reader.getLeastValue(DRAFT_KEYS, parseDraftM),
    reader.getLeastValue(DEPTH_KEYS, parseLengthM),
  );
  const clearanceM = reader.getLeastValue(HEIGHT_KEYS, parseClearanceM);
  return {
    maxDraftM: applyConditionalLimit(reader, CONDITIONAL_DRAFT_KEYS, maxDraftM),
    clearanceM: applyConditionalLimit(reader, CONDITIONAL_HEIGHT_KEYS, clearanceM),
  };
}

export function readMaxWidthM(reader: TagReader): number | null {
  return reader.getLeastValue(WIDTH_KEYS, parseLengthM);
}

export function readMaxLengthM(reader: TagReader): number | null {
  return reader.getLeastValue(LENGTH_KEYS, parseLengthM);
}

/** Returns whether a tag gives a figure for the depth, whether or not it parses. */
export function hasDepthFigure(reader: TagReader): boolean {
  return [DRAFT_KEYS, DEPTH_KEYS, CONDITIONAL_DRAFT_KEYS].some(keys =>
    keys.some(key => reader.hasKey(key) && /\d/.test(reader.getText(key) ?? '')),
  );
}

/** Returns whether a tag says that something is overhead, whether or not it parses. */
export function hasHeightLimit(reader: TagReader): boolean {
  return [HEIGHT_KEYS, CONDITIONAL_HEIGHT_KEYS].some(keys =>
    keys.some(key => reader.hasKey(key) && !reader.hasKeyword(key, 'none', 'unlimited')),
  );
}
