import type { Bounds } from '@keelway/domain/geo';
import { type GridBox, type GridPoint, projectBoundsToGrid } from '@keelway/router/format';
import { pointInPolygon, PointInPolygonResult } from 'clipper2-ts';
import type { Position } from 'geojson';

import { areBoundsIntersecting, getAreaRings, getPathBounds, listPaths } from '../geometry/positions';
import type { ChainIndex } from '../graph/ChainIndex';
import type { SimpleGeometry } from '../input/sourceFeature';
import type { TagReader } from '../tags/TagReader';
import { type ClosedLake, listClosures } from './access';
import { BoxIndex } from './BoxIndex';
import type { MeshSource } from './mesh/buildMesh';
import { TiledRings } from './mesh/TiledRings';
import { isRiverArea } from './riverAreas';
import { bufferLine, getRingAreaM2, getRingPerimeterM, MAX_ISLET_AREA_M2, projectLine, projectPolygon } from './shapes';
import { classifyWaterArea, isBreakwater, isDangerousHazard, isExcludedArea } from './waterTags';

/** The radius around a hazard or islet that is mapped as a point or a line. */
const HAZARD_RADIUS_M = 25;
const BREAKWATER_HALF_WIDTH_M = 5;
/** A water area without a `water` tag is a lake from this mean width up; a narrower one is a river or a pond. */
const MIN_UNCLASSIFIED_WIDTH_M = 100;

/** A polygon of water, and what its tags say about it. */
interface Lake {
  rings: GridPoint[][];
  closures: ClosedLake[];
  isTidal: boolean;
}

function readLake(reader: TagReader, rings: GridPoint[][]): Lake {
  return { rings, closures: listClosures(reader, rings[0]), isTidal: reader.hasKeyword('tidal', 'yes') };
}

function getMeanWidthM(ring: GridPoint[]): number {
  return (2 * getRingAreaM2(ring)) / getRingPerimeterM(ring);
}

/** Gathers the water and the obstacles in it from the source features, cut to the bounds and into tiles. */
export class OpenWaterCollector {
  readonly closedLakes: ClosedLake[] = [];
  readonly tidalLakeShores: GridPoint[][] = [];
  private readonly box: GridBox;
  private readonly source: MeshSource = {
    sea: new TiledRings(),
    lakes: new TiledRings(),
    land: new TiledRings(),
    hazards: new TiledRings(),
    walls: new TiledRings(),
  };
  /** Wide water areas without a `water` tag. */
  private readonly unclassifiedAreas: { lake: Lake; coordinates: Position[][] }[] = [];
  /** These may have lakes of their own. */
  private readonly largeIslands: GridPoint[][][] = [];
  private readonly lakeSamples: { point: GridPoint; areaM2: number }[] = [];

  constructor(private readonly bounds: Bounds) {
    this.box = projectBoundsToGrid(bounds);
  }

  addSeaPolygon(rings: readonly Position[][]): void {
    // One polygon may hold every island of the planet.
    const nearRings = rings.filter(
      (coordinates, index) => index === 0 || areBoundsIntersecting(getPathBounds(coordinates), this.bounds),
    );
    this.addRings(this.source.sea, projectPolygon(nearRings));
  }

  /** Ignores a feature that is neither open water nor an obstacle. */
  addFeature(reader: TagReader, geometry: SimpleGeometry): void {
    const rings = getAreaRings(geometry);
    if (rings !== null) {
      this.addArea(reader, rings);
      return;
    }
    const [positions] = listPaths(geometry);
    if (isBreakwater(reader)) {
      this.addLand(bufferLine(projectLine(positions), BREAKWATER_HALF_WIDTH_M));
    } else if (isDangerousHazard(reader) || (geometry.type === 'Point' && reader.hasKeyword('place', 'islet'))) {
      this.addRings(this.source.hazards, bufferLine(projectLine(positions), HAZARD_RADIUS_M));
    }
  }

  /** Call this after the last feature. It keeps each unclassified area unless that is the surface of a river. */
  resolveUnclassifiedAreas(index: ChainIndex): void {
    for (const { lake, coordinates } of this.unclassifiedAreas.splice(0)) {
      if (!isRiverArea(index, coordinates, lake.rings[0])) {
        this.addLake(lake);
      }
    }
  }

  addWall(rings: readonly GridPoint[][]): void {
    this.addRings(this.source.walls, rings);
  }

  /** Call this after `resolveUnclassifiedAreas`. A wall that is added later still takes effect in the result. */
  buildSource(): MeshSource {
    // Subtracting an island would remove its lakes too, and the coastline already has an island of that size.
    const lakes = new BoxIndex(this.lakeSamples, lake => [lake.point]);
    for (const island of this.largeIslands.splice(0)) {
      const [shore] = island;
      const areaM2 = getRingAreaM2(shore);
      const hasLake = lakes
        .findNear(shore)
        .some(lake => lake.areaM2 < areaM2 && pointInPolygon(lake.point, shore) === PointInPolygonResult.IsInside);
      if (!hasLake) {
        this.addLand(island);
      }
    }
    return this.source;
  }

  private addArea(reader: TagReader, coordinates: Position[][]): void {
    const waterClass = classifyWaterArea(reader);
    if (isBreakwater(reader)) {
      this.addLand(projectPolygon(coordinates));
    } else if (isDangerousHazard(reader) || isExcludedArea(reader)) {
      this.addRings(this.source.hazards, projectPolygon(coordinates));
    } else if (reader.hasKeyword('place', 'islet', 'island')) {
      this.addIsland(projectPolygon(coordinates));
    } else if (waterClass !== null) {
      const rings = projectPolygon(coordinates);
      if (waterClass === 'open') {
        this.addLake(readLake(reader, rings));
      } else if (getMeanWidthM(rings[0]) >= MIN_UNCLASSIFIED_WIDTH_M) {
        this.unclassifiedAreas.push({ lake: readLake(reader, rings), coordinates });
      }
    }
  }

  private addLake({ rings, closures, isTidal }: Lake): void {
    const [shore] = rings;
    this.addRings(this.source.lakes, rings);
    this.closedLakes.push(...closures);
    this.tidalLakeShores.push(...(isTidal ? [shore] : []));
    this.lakeSamples.push({ point: shore[0], areaM2: getRingAreaM2(shore) });
  }

  private addIsland(rings: GridPoint[][]): void {
    if (getRingAreaM2(rings[0]) < MAX_ISLET_AREA_M2) {
      this.addLand(rings);
    } else {
      this.largeIslands.push(rings);
    }
  }

  private addLand(rings: readonly GridPoint[][]): void {
    this.addRings(this.source.land, rings);
  }

  private addRings(layer: TiledRings, rings: readonly GridPoint[][]): void {
    rings.forEach(ring => layer.addRing(ring, this.box));
  }
}
