import path from 'node:path';

import { TILE_SIZE, type TileCoordinates } from '@keelway/domain/geo';
import type Flatbush from 'flatbush';

import { type ChartShape, readSectionFile, RecordTable } from '../format';
import { decodeSpatialIndex, GRID_SIZE, type GridBox, projectToGrid } from '../format/places/grid';
import { CHART_FILE_NAME, CHART_LAYOUT, type ChartSymbol, type StoredShape } from '../format/places/layout';

/** A position in points from the north-west corner of a tile. */
export type TilePoint = [x: number, y: number];

export type TileSymbol = ChartSymbol & { point: TilePoint };

export interface TileShape extends Omit<ChartShape, 'paths'> {
  /** Not clipped to the tile. */
  paths: TilePoint[][];
}

interface TileFeatures {
  symbols: TileSymbol[];
  shapes: TileShape[];
}

/** Read access to the features of a network's nautical overlay. */
export class Chart {
  private readonly symbolRecords: RecordTable<ChartSymbol>;
  private readonly symbolIndex: Flatbush | null;
  private readonly shapeRecords: RecordTable<StoredShape>;
  private readonly shapeIndex: Flatbush | null;
  private readonly shapePoints: Int32Array;

  constructor(networkDirectory: string) {
    const sections = readSectionFile(path.join(networkDirectory, CHART_FILE_NAME), CHART_LAYOUT);
    this.symbolRecords = new RecordTable(sections.symbolRecords);
    this.symbolIndex = decodeSpatialIndex(sections.symbolIndex);
    this.shapeRecords = new RecordTable(sections.shapeRecords);
    this.shapeIndex = decodeSpatialIndex(sections.shapeIndex);
    this.shapePoints = sections.shapePoints;
  }

  /** Returns the features that touch `tile` or lie within `marginPoints` of it, in the same order for every tile. */
  findTileFeatures(tile: TileCoordinates, marginPoints: number): TileFeatures {
    const tileUnits = GRID_SIZE / 2 ** tile.zoom;
    const unitsPerPoint = tileUnits / TILE_SIZE;
    const [left, top] = [tile.x * tileUnits, tile.y * tileUnits];
    const margin = marginPoints * unitsPerPoint;
    const box: GridBox = [left - margin, top - margin, left + tileUnits + margin, top + tileUnits + margin];
    const searchIndex = (index: Flatbush | null): number[] => index?.search(...box).sort((a, b) => a - b) ?? [];
    const getTilePoint = (x: number, y: number): TilePoint => [(x - left) / unitsPerPoint, (y - top) / unitsPerPoint];

    const symbols = searchIndex(this.symbolIndex).map(index => {
      const symbol = this.symbolRecords.parseRecord(index);
      return { ...symbol, point: getTilePoint(...projectToGrid(symbol.position)) };
    });
    const shapes = searchIndex(this.shapeIndex).map(index => {
      const { kind, name, pathStarts } = this.shapeRecords.parseRecord(index);
      const paths = pathStarts.slice(1).map((end, pathIndex) => {
        const points = [];
        for (let offset = pathStarts[pathIndex]; offset < end; offset += 2) {
          points.push(getTilePoint(this.shapePoints[offset], this.shapePoints[offset + 1]));
        }
        return points;
      });
      return { kind, name, paths };
    });
    return { symbols, shapes };
  }
}
