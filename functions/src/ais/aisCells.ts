import { type AisTarget, getAisFreshness } from '@keelway/domain/ais';
import { type Bounds, type LatLng, padBounds } from '@keelway/domain/geo';

const CELL_SIZE_DEG = 0.5;
/** A vessel that has crossed into the next cell leaves a report at the border; reading that cell too supersedes it. */
const BORDER_MARGIN_M = 2000;

function getCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_SIZE_DEG);
}

export function getCellId({ lat, lon }: LatLng): string {
  return `${getCellIndex(lat)},${getCellIndex(lon)}`;
}

/** Lists the cells that must be read to know every target within `bounds`. */
export function listCellIds(bounds: Bounds): string[] {
  const { west, south, east, north } = padBounds(bounds, BORDER_MARGIN_M);
  const cellIds: string[] = [];
  for (let row = getCellIndex(south); row <= getCellIndex(north); row += 1) {
    for (let column = getCellIndex(west); column <= getCellIndex(east); column += 1) {
      cellIds.push(`${row},${column}`);
    }
  }
  return cellIds;
}

/** Returns each vessel's newest unexpired report, newest first. A report without a name keeps the known name. */
export function mergeTargets(targets: readonly AisTarget[], nowMs: number): AisTarget[] {
  const oldestFirst = targets.toSorted((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt));
  const targetByMmsi = new Map<string, AisTarget>();
  for (const target of oldestFirst) {
    const name = target.name ?? targetByMmsi.get(target.mmsi)?.name ?? null;
    targetByMmsi.delete(target.mmsi);
    targetByMmsi.set(target.mmsi, { ...target, name });
  }
  return [...targetByMmsi.values()].filter(target => getAisFreshness(target, nowMs) !== 'expired').reverse();
}
