import type { Span } from '@keelway/domain/navigability';

import { parseClearanceM, parseLengthM } from './quantities';
import type { TagReader } from './TagReader';

export const BRIDGE_PREFIX = 'seamark:bridge:';

const SPAN_KEY_PATTERN = /^seamark:bridge:(\d+):/;
const UNNUMBERED_SPAN_KEY_PATTERN = /^seamark:bridge:(category|clearance_)/;
const LIFT_CATEGORIES = ['lift', 'lifting'];
const OPENING_CATEGORIES = [
  ...['opening', 'movable', 'swing', 'bascule', 'drawbridge', 'draw', 'pontoon'],
  ...['retractable', 'submersible', 'tilt', 'folding'],
];
/** Categories that describe a bridge's form or use; it is fixed unless another value says that it opens. */
const FORM_CATEGORIES = ['footbridge', 'viaduct', 'aqueduct', 'suspension', 'transporter', 'arch'];
const CATEGORIES = ['fixed', ...LIFT_CATEGORIES, ...OPENING_CATEGORIES, ...FORM_CATEGORIES];

export function createFixedSpan(clearanceM: number | null): Span {
  return { type: 'fixed', clearanceM, openClearanceM: null, widthM: null };
}

export function hasKnownHeight({ spans }: { spans: readonly Span[] }): boolean {
  return spans.some(span => span.clearanceM !== null);
}

function parseCategory(text: string): string | null {
  return CATEGORIES.includes(text) ? text : null;
}

/** Only the gondola of a transporter bridge moves; its beam stays over the water. */
export function isTaggedAsImmovable(reader: TagReader): boolean {
  return reader.hasKeyword('bridge:movable', 'no', 'transporter');
}

/** Returns what the road tags `bridge` and `bridge:movable` say about opening; null if nothing. */
function readMovableType(reader: TagReader): Span['type'] | null {
  if (isTaggedAsImmovable(reader)) {
    return 'fixed';
  }
  if (reader.hasKeyword('bridge', ...LIFT_CATEGORIES) || reader.hasKeyword('bridge:movable', ...LIFT_CATEGORIES)) {
    return 'lift';
  }
  if (reader.hasKeyword('bridge:movable', ...OPENING_CATEGORIES)) {
    return 'opening';
  }
  if (!reader.hasKeyword('bridge', ...OPENING_CATEGORIES)) {
    return null;
  }
  // An unrecognised mechanism, such as `vertical_lift`, may leave the span over the water.
  return reader.hasKey('bridge:movable') ? 'lift' : 'opening';
}

function getCategoryType(categories: (string | null)[]): Span['type'] | null {
  if (categories.length === 0) {
    return null;
  }
  if (categories.includes('fixed')) {
    return 'fixed';
  }
  if (LIFT_CATEGORIES.some(name => categories.includes(name))) {
    return 'lift';
  }
  return OPENING_CATEGORIES.some(name => categories.includes(name)) ? 'opening' : 'fixed';
}

/** Returns the tagged keys that consist of one of `prefixes` and one of `names`. */
function findSpanKeys(reader: TagReader, prefixes: string[], names: string[]): string[] {
  return reader.keys.filter(key =>
    prefixes.some(prefix => key.startsWith(prefix) && names.includes(key.slice(prefix.length))),
  );
}

/** `movableType` is what the feature's road tags say; it applies to a span that has no category. */
function readSpan(reader: TagReader, prefixes: string[], movableType: Span['type'] | null): Span {
  const categories = findSpanKeys(reader, prefixes, ['category']).flatMap(key =>
    reader.parseValues(key, parseCategory),
  );
  const closedKeys = findSpanKeys(reader, prefixes, [
    'clearance_height',
    'clearance_height_closed',
    'clearance_height_safe',
  ]);
  const openKeys = findSpanKeys(reader, prefixes, ['clearance_height_open']);
  const limitedOpenKeys = openKeys.filter(key => !reader.hasKeyword(key, 'unlimited', 'none'));
  const openClearanceM = reader.getLeastValue(limitedOpenKeys, parseClearanceM);
  const clearanceM = reader.getLeastValue(closedKeys, parseClearanceM);
  const widthM = reader.getLeastValue(findSpanKeys(reader, prefixes, ['clearance_width']), parseLengthM);

  const type = getCategoryType(categories) ?? movableType ?? (openKeys.length > 0 ? 'opening' : 'fixed');
  if (type === 'fixed') {
    return { type, clearanceM, openClearanceM: null, widthM };
  }
  // Only a lift span has an unknown open height, so one that does not parse is stored as a lift span's.
  const hasUnparsedOpenHeight = limitedOpenKeys.length > 0 && openClearanceM === null;
  return { type: hasUnparsedOpenHeight ? 'lift' : type, clearanceM, openClearanceM, widthM };
}

/** Applies the fact that the bridge lifts. Unless a span says that it is the one, each opening span may be. */
export function markLiftSpans(spans: Span[]): Span[] {
  return spans.some(span => span.type === 'lift')
    ? spans
    : spans.map(span => (span.type === 'opening' ? { ...span, type: 'lift' } : span));
}

export function readSpans(reader: TagReader): Span[] {
  const spanNumbers = new Set(reader.keys.flatMap(key => SPAN_KEY_PATTERN.exec(key)?.[1] ?? []));
  const hasUnnumberedSpan = reader.keys.some(key => UNNUMBERED_SPAN_KEY_PATTERN.test(key));
  const hasFirstSpan = hasUnnumberedSpan || spanNumbers.size === 0 || spanNumbers.has('1');
  spanNumbers.delete('1');
  const movableType = readMovableType(reader);
  const spans = [
    ...(hasFirstSpan ? [readSpan(reader, [BRIDGE_PREFIX, `${BRIDGE_PREFIX}1:`], movableType)] : []),
    ...[...spanNumbers].map(spanNumber => readSpan(reader, [`${BRIDGE_PREFIX}${spanNumber}:`], null)),
  ];
  return movableType === 'lift' ? markLiftSpans(spans) : spans;
}
