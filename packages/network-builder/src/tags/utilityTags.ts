import { readVerticalLimits } from './limitTags';
import { DEFAULT_LAYER, type OverheadTags } from './overheadTags';
import { parseClearanceM } from './quantities';
import { createFixedSpan } from './spanTags';
import type { TagReader } from './TagReader';

export const GATE_WATERWAYS = ['sluice_gate', 'floodgate'];

function isBelowSurface(reader: TagReader): boolean {
  return reader.hasKeyword('location', 'underground', 'underwater') || reader.isSet('tunnel');
}

function isAboveSurface(reader: TagReader): boolean {
  return (
    reader.hasKeyword('location', 'overhead', 'overground', 'bridge') ||
    reader.isSet('bridge') ||
    Number(reader.getText('layer')) > 0
  );
}

/** A power line or aerialway is overhead by default, and any other cable is buried by default. */
function isOverheadCable(reader: TagReader): boolean {
  const isAerialway = reader.hasKey('aerialway') && !reader.hasKeyword('aerialway', 'no', 'station', 'proposed');
  if (reader.hasKeyword('power', 'line', 'minor_line') || isAerialway) {
    return !isBelowSurface(reader);
  }
  const isCable = reader.hasKeyword('power', 'cable') || reader.hasKeyword('communication', 'line');
  return isCable && reader.hasKeyword('location', 'overhead');
}

function isOverheadPipeline(reader: TagReader): boolean {
  const isRaisedPipeline = reader.hasKeyword('man_made', 'pipeline') && isAboveSurface(reader);
  return (isRaisedPipeline || reader.hasKeyword('man_made', 'goods_conveyor')) && !isBelowSurface(reader);
}

function createUtilityTags(
  reader: TagReader,
  kind: OverheadTags['kind'],
  isSeamark: boolean,
  clearanceM: number | null,
): OverheadTags {
  return {
    kind,
    use: 'utility',
    layer: DEFAULT_LAYER,
    name: reader.getText('seamark:name', 'name'),
    spans: [createFixedSpan(clearanceM)],
    hours: null,
    vhf: null,
    isSeamark,
    hasCategory: true,
  };
}

function readSeamarkTags(
  reader: TagReader,
  kind: OverheadTags['kind'],
  seamarkType: string,
  keyPrefix: string,
): OverheadTags | null {
  if (!reader.hasKeyword('seamark:type', seamarkType) && !reader.hasKeyPrefix(keyPrefix)) {
    return null;
  }
  const keys = [`${keyPrefix}vertical_clearance_safe`, `${keyPrefix}vertical_clearance`];
  return createUtilityTags(reader, kind, true, reader.getLeastValue(keys, parseClearanceM));
}

/** Returns null unless the tags describe an overhead cable. Without seamark tags, a point is a pylon and no cable. */
export function readCableTags(reader: TagReader, isPoint: boolean): OverheadTags | null {
  return (
    readSeamarkTags(reader, 'cable', 'cable_overhead', 'seamark:cable_overhead:') ??
    (!isPoint && isOverheadCable(reader) ? createUtilityTags(reader, 'cable', false, null) : null)
  );
}

/** Returns an overhead pipeline or conveyor as a fixed bridge; null if the tags do not describe one. */
export function readPipelineTags(reader: TagReader, isPoint: boolean): OverheadTags | null {
  return (
    readSeamarkTags(reader, 'bridge', 'pipeline_overhead', 'seamark:pipeline_overhead:') ??
    (!isPoint && isOverheadPipeline(reader) ? createUtilityTags(reader, 'bridge', false, null) : null)
  );
}

/** A gate may hang over the water while it is open. One with a height is a limit of the line instead. */
export function readGateTags(reader: TagReader): OverheadTags | null {
  return reader.hasKeyword('waterway', ...GATE_WATERWAYS) && readVerticalLimits(reader).clearanceM === null
    ? createUtilityTags(reader, 'bridge', false, null)
    : null;
}
