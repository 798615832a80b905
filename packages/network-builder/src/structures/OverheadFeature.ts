import type { Bounds, LatLng } from '@keelway/domain/geo';
import type { StructureModel } from '@keelway/router/format';
import type { LineString, Point } from 'geojson';

import { flattenPoints, getFlatBounds, listFlatPositions } from '../geometry/flatCoordinates';
import { convertToLatLng, getAreaRings, getCenter, listPaths } from '../geometry/positions';
import type { SimpleGeometry } from '../input/sourceFeature';
import { isBridgeOutline, isSeamarkBridge, readBridgeTags } from '../tags/bridgeTags';
import type { OverheadTags } from '../tags/overheadTags';
import type { TagReader } from '../tags/TagReader';
import { readCableTags, readGateTags, readPipelineTags } from '../tags/utilityTags';

/** An `outline` surrounds a bridge. An `aqueduct` is itself a waterway, and continues the lines at its ends. */
type OverheadShape = 'point' | 'line' | 'outline' | 'aqueduct';

/** A bridge or cable as it is mapped. A continent has millions, most of them far from any water. */
export class OverheadFeature {
  private readonly coordinates: Float64Array;

  constructor(
    readonly tags: OverheadTags,
    readonly shape: OverheadShape,
    points: readonly LatLng[],
  ) {
    this.coordinates = flattenPoints(points);
  }

  /** Creates the geometry on each call, because it takes several times the memory of the flat coordinates. */
  getGeometry(): Point | LineString {
    const positions = listFlatPositions(this.coordinates);
    return this.shape === 'point'
      ? { type: 'Point', coordinates: positions[0] }
      : { type: 'LineString', coordinates: positions };
  }

  getBounds(): Bounds {
    return getFlatBounds(this.coordinates);
  }
}

/** A feature may be both a cable and a bridge, such as a seamark with two types. */
function readOverheadTags(reader: TagReader, isPoint: boolean): OverheadTags[] {
  // A pipeline often has `bridge=yes` too, which says no more about it.
  const bridge = isSeamarkBridge(reader)
    ? readBridgeTags(reader)
    : (readPipelineTags(reader, isPoint) ?? readBridgeTags(reader) ?? readGateTags(reader));
  return [readCableTags(reader, isPoint), bridge].filter(tags => tags !== null);
}

/** Returns the overhead structures that one source feature describes. `isWaterway` marks a line of the network. */
export function readOverheadFeatures(
  reader: TagReader,
  geometry: SimpleGeometry,
  isWaterway: boolean,
): OverheadFeature[] {
  return readOverheadTags(reader, geometry.type === 'Point').map(tags => {
    // On a waterway line that is no aqueduct, the seamark tags describe the structure above that line.
    if (geometry.type === 'Point' || (isWaterway && tags.isSeamark && !reader.isSet('bridge'))) {
      return new OverheadFeature(tags, 'point', [getCenter(geometry)]);
    }
    const points = listPaths(geometry)[0].map(convertToLatLng);
    if (isWaterway) {
      return new OverheadFeature(tags, 'aqueduct', points);
    }
    const isOutline = tags.use !== 'utility' && getAreaRings(geometry) !== null && isBridgeOutline(reader);
    return new OverheadFeature(tags, isOutline ? 'outline' : 'line', points);
  });
}

/** A gate is the only utility that is read from a point without seamark tags. */
export function isGatePoint({ tags, shape }: OverheadFeature): boolean {
  return shape === 'point' && tags.use === 'utility' && !tags.isSeamark;
}

export function createOverheadStructure(
  { kind, name, spans, hours, vhf }: OverheadTags,
  position: LatLng,
): StructureModel {
  return {
    limits: { kind, spans, chamberLengthM: null, chamberWidthM: null },
    name,
    position,
    hours,
    vhf,
    extents: [],
  };
}
