import type { Span } from '@keelway/domain/navigability';

import { getLeast } from './quantities';
import type { TagReader } from './TagReader';

export interface OverheadTags {
  kind: 'bridge' | 'cable';
  name: string | null;
  spans: Span[];
  hours: string | null;
  vhf: string | null;
  /** Mapped for boats. Otherwise this is a road, railway or aqueduct that only has `bridge=*`. */
  isSeamark: boolean;
  /** A tag states whether it opens, so a road line at the same crossing does not change that. */
  hasCategory: boolean;
}

const BRIDGE_PREFIX = 'seamark:bridge:';
const SPAN_KEY_PATTERN = /^seamark:bridge:(\d+):/;
const SPAN_HOURS_KEY_PATTERN = /^seamark:bridge:(\d+:)?opening_hours$/;
const LIFT_CATEGORIES = ['lift', 'lifting'];
const OPENING_CATEGORIES = [
  ...['opening', 'movable', 'swing', 'bascule', 'drawbridge', 'draw', 'pontoon'],
  ...['retractable', 'submersible', 'tilt', 'folding'],
];
/** Categories that describe a bridge's form or use; it is fixed unless another value says that it opens. */
const FORM_CATEGORIES = ['footbridge', 'viaduct', 'aqueduct', 'suspension', 'transporter', 'arch'];

function parseCategory(text: string): string | null {
  return ['fixed', ...LIFT_CATEGORIES, ...OPENING_CATEGORIES, ...FORM_CATEGORIES].includes(text) ? text : null;
}

/** Returns what the road tags `bridge` and `bridge:movable` say about opening; null if nothing. */
function readMovableType(reader: TagReader): Span['type'] | null {
  const hasCategory = (categories: string[]): boolean =>
    ['bridge', 'bridge:movable'].some(key => reader.hasKeyword(key, ...categories));
  if (hasCategory(LIFT_CATEGORIES)) {
    return 'lift';
  }
  return hasCategory(OPENING_CATEGORIES) ? 'opening' : null;
}

function getCategoryType(categories: (string | null)[]): Span['type'] | null {
  if (categories.length === 0) {
    return null;
  }
  const hasCategory = (names: string[]): boolean => names.some(name => categories.includes(name));
  if (hasCategory(['fixed']) || !hasCategory([...LIFT_CATEGORIES, ...OPENING_CATEGORIES])) {
    return 'fixed';
  }
  return hasCategory(LIFT_CATEGORIES) ? 'lift' : 'opening';
}

/** `movableType` is what the feature's road tags say; it applies to a span that has no category. */
function readSpan(reader: TagReader, prefixes: string[], movableType: Span['type'] | null): Span {
  const getKeys = (...names: string[]): string[] => prefixes.flatMap(prefix => names.map(name => prefix + name));
  const categoryType = getCategoryType(getKeys('category').flatMap(key => reader.parseValues(key, parseCategory)));
  const openKeys = getKeys('clearance_height_open').filter(key => reader.hasKey(key));
  const limitedOpenKeys = openKeys.filter(key => !reader.hasKeyword(key, 'unlimited', 'none'));
  const openClearanceM = reader.getLeastLengthM(...limitedOpenKeys);
  const clearanceM = reader.getLeastLengthM(
    ...getKeys('clearance_height', 'clearance_height_closed', 'clearance_height_safe'),
  );
  const widthM = reader.getLeastLengthM(...getKeys('clearance_width'));

  const type = categoryType ?? movableType ?? (openKeys.length > 0 ? 'opening' : 'fixed');
  if (type === 'fixed') {
    return { type, clearanceM, openClearanceM: null, widthM };
  }
  // Only a lift span has an unknown open height, so one that does not parse is stored as a lift span's.
  const hasUnparsedOpenHeight = limitedOpenKeys.length > 0 && openClearanceM === null;
  return { type: hasUnparsedOpenHeight ? 'lift' : type, clearanceM, openClearanceM, widthM };
}

/** Applies the fact that the bridge lifts. Unless a span says that it is the one, each opening span may be. */
function markLiftSpans(spans: Span[]): Span[] {
  return spans.some(span => span.type === 'lift')
    ? spans
    : spans.map(span => (span.type === 'opening' ? { ...span, type: 'lift' } : span));
}

function readSpans(reader: TagReader): Span[] {
  const keys = Object.keys(reader.tags);
  const spanNumbers = new Set(keys.flatMap(key => SPAN_KEY_PATTERN.exec(key)?.[1] ?? []));
  const hasUnnumberedSpan = keys.some(key => /^seamark:bridge:(category|clearance_)/.test(key));
  const hasFirstSpan = hasUnnumberedSpan || spanNumbers.size === 0 || spanNumbers.has('1');
  spanNumbers.delete('1');
  const movableType = readMovableType(reader);
  const spans = [
    ...(hasFirstSpan ? [readSpan(reader, [BRIDGE_PREFIX, `${BRIDGE_PREFIX}1:`], movableType)] : []),
    ...[...spanNumbers].map(spanNumber => readSpan(reader, [`${BRIDGE_PREFIX}${spanNumber}:`], null)),
  ];
  return movableType === 'lift' ? markLiftSpans(spans) : spans;
}

export function isSeamarkBridge(reader: TagReader): boolean {
  return reader.hasKeyword('seamark:type', 'bridge');
}

/** Returns null if the tags do not describe a bridge. `maxheight` is never read: on a bridge it limits vehicles. */
export function readBridgeTags(reader: TagReader): OverheadTags | null {
  const isBuilt =
    reader.isSet('bridge') && !['bridge', 'highway', 'railway'].some(key => reader.hasKeyword(key, 'proposed'));
  if (!isSeamarkBridge(reader) && !isBuilt) {
    return null;
  }
  // The name of an aqueduct's line is that of the waterway that it carries, which still identifies it.
  const name = reader.getText('seamark:name', 'bridge:name', 'name');
  const reference =
    reader.getText('bridge:ref', 'bridge_ref') ?? (isSeamarkBridge(reader) ? reader.getText('ref') : null);
  const spans = readSpans(reader);
  const spanHoursKeys = Object.keys(reader.tags).filter(key => SPAN_HOURS_KEY_PATTERN.test(key));
  return {
    kind: 'bridge',
    name: name ?? reference,
    spans,
    hours: reader.getText(...spanHoursKeys, 'opening_hours'),
    vhf: reader.getText('vhf'),
    isSeamark: isSeamarkBridge(reader) || Object.keys(reader.tags).some(key => key.startsWith(BRIDGE_PREFIX)),
    hasCategory: spans.length > 1 || spans[0].type !== 'fixed' || reader.hasKey(`${BRIDGE_PREFIX}category`),
  };
}

function readFixedOverhead(reader: TagReader, seamarkType: string, kind: OverheadTags['kind']): OverheadTags | null {
  if (!reader.hasKeyword('seamark:type', seamarkType)) {
    return null;
  }
  const clearanceM = reader.getLeastLengthM(
    `seamark:${seamarkType}:vertical_clearance_safe`,
    `seamark:${seamarkType}:vertical_clearance`,
  );
  return {
    kind,
    name: reader.getText('seamark:name', 'name'),
    spans: [{ type: 'fixed', clearanceM, openClearanceM: null, widthM: null }],
    hours: null,
    vhf: null,
    isSeamark: true,
    hasCategory: true,
  };
}

/** Returns null if the tags do not describe an overhead cable. */
export function readCableTags(reader: TagReader): OverheadTags | null {
  return readFixedOverhead(reader, 'cable_overhead', 'cable');
}

/** Returns an overhead pipeline as a fixed bridge; null if the tags do not describe one. */
export function readPipelineTags(reader: TagReader): OverheadTags | null {
  return readFixedOverhead(reader, 'pipeline_overhead', 'bridge');
}

function mergeSpanTypes(first: OverheadTags, second: OverheadTags, spanIndex: number): Span['type'] {
  const types = [first, second].filter(tags => tags.hasCategory).map(tags => tags.spans[spanIndex].type);
  return (['fixed', 'lift', 'opening'] as const).find(type => types.includes(type)) ?? 'fixed';
}

/** Combines two descriptions of one structure: the stricter values, and the texts of `first` where it has them. */
export function mergeOverheadTags(first: OverheadTags, second: OverheadTags): OverheadTags {
  const mergeSpan = (span: Span, index: number): Span => ({
    type: mergeSpanTypes(first, second, index),
    clearanceM: getLeast(span.clearanceM, second.spans[index].clearanceM),
    openClearanceM: getLeast(span.openClearanceM, second.spans[index].openClearanceM),
    widthM: getLeast(span.widthM, second.spans[index].widthM),
  });
  const firstSpans = second.spans.some(span => span.type === 'lift') ? markLiftSpans(first.spans) : first.spans;
  return {
    ...first,
    name: first.name ?? second.name,
    spans: first.spans.length === second.spans.length ? first.spans.map(mergeSpan) : firstSpans,
    hours: first.hours ?? second.hours,
    vhf: first.vhf ?? second.vhf,
    hasCategory: first.hasCategory || second.hasCategory,
  };
}
