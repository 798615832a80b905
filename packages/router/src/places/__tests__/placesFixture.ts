import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getDestinationPoint } from '@keelway/domain/geo';

import { UNKNOWN_EDGE_FACTS, writePlaces, writeWaterways } from '../../format';
import { Places } from '../Places';

export const ORIGIN = { lat: 54, lon: 10 };

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'keelway-places-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Returns the position `eastM` east and `northM` north of ORIGIN. */
export function getPosition(eastM: number, northM = 0) {
  return getDestinationPoint(getDestinationPoint(ORIGIN, 0, northM), 90, eastM);
}

export function createPoi(id: string, type, position, fields = {}) {
  return { id, type, name: id, ...position, ...fields };
}

export function createWater(name: string | null, positions) {
  return { name, coordinates: positions.flatMap(({ lat, lon }) => [lon, lat]) };
}

/** Writes a network whose lines are `waters`, and returns its directory. */
export function writeNetwork({ pois = [], settlements = [], waters = [], seamarks = [], chartShapes = [] }) {
  const networkDirectory = mkdtempSync(path.join(rootDirectory, 'network-'));
  const edges = waters.map((water, index) => ({
    ...water,
    fromNode: 2 * index,
    toNode: 2 * index + 1,
    facts: UNKNOWN_EDGE_FACTS,
  }));
  writeWaterways(networkDirectory, { nodeCount: 2 * edges.length, edges, structures: [] });
  writePlaces(networkDirectory, { pois, settlements, waters, seamarks, chartShapes });
  return networkDirectory;
}

export function createPlaces(model) {
  return new Places(writeNetwork(model));
}
