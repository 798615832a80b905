import { DEFAULT_LAYER, type OverheadTags } from './overheadTags';
import { BRIDGE_PREFIX, isTaggedAsImmovable, readSpans } from './spanTags';
import type { TagReader } from './TagReader';

const SPAN_HOURS_KEY_PATTERN = /^seamark:bridge:(\d+:)?opening_hours$/;

export function isSeamarkBridge(reader: TagReader): boolean {
  return reader.hasKeyword('seamark:type', 'bridge') || reader.hasKeyPrefix(BRIDGE_PREFIX);
}

function isBuiltBridge(reader: TagReader): boolean {
  const isBridge =
    reader.isSet('bridge') || reader.hasKeyword('man_made', 'bridge') || reader.hasKeyword('building', 'bridge');
  return isBridge && !['bridge', 'highway', 'railway'].some(key => reader.hasKeyword(key, 'proposed'));
}

/** Returns whether a closed line with these tags surrounds a bridge, and is not a roundabout or a rail loop. */
export function isBridgeOutline(reader: TagReader): boolean {
  return reader.hasKeyword('area', 'yes') || !(reader.hasKey('highway') || reader.hasKey('railway'));
}

function readUse(reader: TagReader): OverheadTags['use'] {
  // A tramway shares the deck of its street.
  return reader.hasKey('railway') && !reader.hasKeyword('railway', 'tram') && !reader.hasKey('highway')
    ? 'railway'
    : 'road';
}

function readLayer(reader: TagReader): number {
  const layer = Number(reader.getText('layer') ?? DEFAULT_LAYER);
  return Number.isNaN(layer) ? DEFAULT_LAYER : layer;
}

/** Returns null if the tags do not describe a bridge. `maxheight` is never read: on a bridge it limits vehicles. */
export function readBridgeTags(reader: TagReader): OverheadTags | null {
  const isSeamark = isSeamarkBridge(reader);
  if (!isSeamark && !isBuiltBridge(reader)) {
    return null;
  }
  const spans = readSpans(reader);
  const spanHoursKeys = reader.keys.filter(key => SPAN_HOURS_KEY_PATTERN.test(key));
  return {
    kind: 'bridge',
    use: readUse(reader),
    layer: readLayer(reader),
    // The name of an aqueduct's line is that of the waterway that it carries, which still identifies it.
    name:
      reader.getText('seamark:name', 'bridge:name', 'name', 'bridge:ref', 'bridge_ref') ??
      (isSeamark ? reader.getText('ref') : null),
    spans,
    hours: reader.getText(...spanHoursKeys, 'opening_hours'),
    vhf: reader.getText('vhf'),
    isSeamark,
    hasCategory:
      spans.length > 1 ||
      spans[0].type !== 'fixed' ||
      reader.hasKey(`${BRIDGE_PREFIX}category`) ||
      isTaggedAsImmovable(reader),
  };
}
