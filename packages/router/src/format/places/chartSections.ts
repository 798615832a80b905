import { getBounds } from '@keelway/domain/geo';

import { RecordTableWriter } from '../recordTable';
import { encodeSpatialIndex, type GridBox, projectBoundsToGrid, projectToGrid } from './grid';
import type { ChartSections, ChartSymbol, StoredShape } from './layout';
import type { ChartShape, PlacesModel } from './model';

function buildSymbolSections({ pois, seamarks }: PlacesModel): Pick<ChartSections, 'symbolRecords' | 'symbolIndex'> {
  const locks = pois
    .filter(poi => poi.type === 'lock')
    .map(({ name, lat, lon }): ChartSymbol => ({ kind: 'lock', name, position: { lat, lon } }));
  const records = new RecordTableWriter<ChartSymbol>();
  const boxes: GridBox[] = [];
  for (const symbol of [...locks, ...seamarks]) {
    const point = projectToGrid(symbol.position);
    // Equal symbols share a record, and so a box.
    boxes[records.addRecord(symbol)] = [...point, ...point];
  }
  return { symbolRecords: records.encode(), symbolIndex: encodeSpatialIndex(boxes) };
}

function buildShapeSections(
  shapes: readonly ChartShape[],
): Pick<ChartSections, 'shapeRecords' | 'shapeIndex' | 'shapePoints'> {
  const records = new RecordTableWriter<StoredShape>();
  const points: number[] = [];
  const boxes = shapes.map(({ kind, name, paths }) => {
    const positionPaths = paths.map(path => path.map(([lon, lat]) => ({ lat, lon })));
    const pathStarts = [points.length];
    for (const positions of positionPaths) {
      positions.forEach(position => points.push(...projectToGrid(position)));
      pathStarts.push(points.length);
    }
    records.addRecord({ kind, name, pathStarts });
    return projectBoundsToGrid(getBounds(positionPaths.flat()));
  });
  return {
    shapeRecords: records.encode(),
    shapeIndex: encodeSpatialIndex(boxes),
    shapePoints: Int32Array.from(points),
  };
}

export function buildChartSections(model: PlacesModel): ChartSections {
  return { ...buildSymbolSections(model), ...buildShapeSections(model.chartShapes) };
}
