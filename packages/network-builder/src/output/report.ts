import { METERS_PER_KM } from '@keelway/domain/geo';
import { POI_TYPES } from '@keelway/domain/places';
import type { StructureKind } from '@keelway/domain/route';
import { type EdgeModel, measureEdgeM, type PlacesModel, type WaterwayModel } from '@keelway/router/format';

import type { WaterwayResult } from '../buildWaterways';
import type { OpenWaterResult } from '../openWater';
import { hasKnownHeight } from '../tags/spanTags';

/** How often each value of each key did not parse. */
export type UnparsedValues = Map<string, Map<string, number>>;

export interface BuildReport {
  lengthKm: number;
  typicalFlowKm: number;
  edgeCount: number;
  componentCount: number;
  structureCounts: Record<StructureKind, number>;
  /** Overhead structures of which no span has a known height. */
  unknownClearanceCount: number;
  barrierCount: number;
  /** Points that are more than 25 m from any line and are not over open water. */
  unattachedCounts: { lock: number; bridge: number; cable: number };
  /** `unclosedObstacles` are locks, bridges, cables and dams in water too wide to close from shore to shore. */
  openWater: { triangles: number; joins: number; unclosedObstacles: number };
  /** By POI type. */
  poiCounts: Record<string, number>;
  settlementCount: number;
  seamarkCount: number;
  unparsedValues: UnparsedValues;
}

type PlaceSummary = Pick<BuildReport, 'poiCounts' | 'settlementCount' | 'seamarkCount'>;

const MAX_LISTED_VALUES = 5;

function measureEdgesKm(edges: readonly EdgeModel[]): number {
  return edges.reduce((sum, edge) => sum + measureEdgeM(edge), 0) / METERS_PER_KM;
}

export function countUnparsedValue(unparsedValues: UnparsedValues, key: string, value: string): void {
  const counts = unparsedValues.get(key) ?? new Map<string, number>();
  unparsedValues.set(key, counts.set(value, (counts.get(value) ?? 0) + 1));
}

/** `graph` is the model as written, which open water may have extended beyond `waterways.graph`. */
export function summarizeWaterways(
  graph: WaterwayModel,
  waterways: WaterwayResult,
): Omit<BuildReport, 'componentCount' | 'openWater' | 'unparsedValues' | keyof PlaceSummary> {
  // Open water copies each structure to change its extents; the copy shares the `limits` object.
  const written = new Set(graph.structures.map(structure => structure.limits));
  const countUnattached = (kind: StructureKind): number =>
    waterways.overheadPoints.filter(({ structure: { limits } }) => limits.kind === kind && !written.has(limits)).length;
  const countKind = (kind: StructureKind): number =>
    graph.structures.filter(({ limits }) => limits.kind === kind).length;
  return {
    lengthKm: measureEdgesKm(graph.edges),
    typicalFlowKm: measureEdgesKm(graph.edges.filter(edge => edge.facts.flowSource === 'typical')),
    edgeCount: graph.edges.length,
    structureCounts: {
      lock: countKind('lock'),
      bridge: countKind('bridge'),
      cable: countKind('cable'),
      tunnel: countKind('tunnel'),
    },
    unknownClearanceCount: graph.structures.filter(({ limits }) => limits.kind !== 'lock' && !hasKnownHeight(limits))
      .length,
    barrierCount: waterways.barrierCount,
    unattachedCounts: {
      lock: waterways.unattachedLockCount,
      bridge: countUnattached('bridge'),
      cable: countUnattached('cable'),
    },
  };
}

export function summarizeOpenWater({ mesh, joins, openObstacleCount }: OpenWaterResult): BuildReport['openWater'] {
  return { triangles: mesh.triangleCount, joins: joins.length, unclosedObstacles: openObstacleCount };
}

export function summarizePlaces({ pois, settlements, seamarks }: PlacesModel): PlaceSummary {
  return {
    poiCounts: Object.fromEntries(POI_TYPES.map(type => [type, pois.filter(poi => poi.type === type).length])),
    settlementCount: settlements.length,
    seamarkCount: seamarks.length,
  };
}

function formatNumber(value: number, fractionDigits = 0): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: fractionDigits });
}

function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${name} ${formatNumber(count)}`)
    .join(', ');
}

function sumCounts(counts: Map<string, number>): number {
  return [...counts.values()].reduce((sum, count) => sum + count, 0);
}

function formatUnparsedKey([key, counts]: [string, Map<string, number>]): string {
  const values = [...counts].sort(([, first], [, second]) => second - first);
  const examples = values.slice(0, MAX_LISTED_VALUES).map(([value, count]) => `${JSON.stringify(value)} (${count})`);
  const rest = values.length > MAX_LISTED_VALUES ? [`${values.length - MAX_LISTED_VALUES} more`] : [];
  return `  ${key}: ${[...examples, ...rest].join(', ')}`;
}

export function formatReport(report: BuildReport): string {
  const unparsedCount = [...report.unparsedValues.values()].reduce((sum, counts) => sum + sumCounts(counts), 0);
  return [
    `Waterways: ${formatNumber(report.lengthKm, 1)} km in ${formatNumber(report.edgeCount)} edges`,
    `Components: ${formatNumber(report.componentCount)}`,
    `Typical flow: ${formatNumber(report.typicalFlowKm, 1)} km`,
    `Structures: ${formatCounts(report.structureCounts)}`,
    `Overhead structures without a height: ${formatNumber(report.unknownClearanceCount)}`,
    `Barriers that cut a line: ${formatNumber(report.barrierCount)}`,
    `Unattached points (no line within 25 m): ${formatCounts(report.unattachedCounts)}`,
    `Open water: ${formatNumber(report.openWater.triangles)} triangles, ${formatNumber(report.openWater.joins)} joins`,
    `Obstacles in water too wide to close: ${formatNumber(report.openWater.unclosedObstacles)}`,
    `POIs: ${formatCounts(report.poiCounts)}`,
    `Place names: ${formatNumber(report.settlementCount)}`,
    `Seamarks: ${formatNumber(report.seamarkCount)}`,
    `Unparsed values: ${formatNumber(unparsedCount)}`,
    ...[...report.unparsedValues].map(formatUnparsedKey),
  ].join('\n');
}
