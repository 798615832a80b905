import { getAreaRings } from '../geometry/positions';
import { type LocalLimits, NO_LIMITS } from '../graph/restrictions';
import type { SimpleGeometry } from '../input/sourceFeature';
import { readBoatAccess, readExplicitAccess } from '../tags/access';
import { readVerticalLimits } from '../tags/limitTags';
import { isLock, isLockNegated, type LockTags, readLockTags } from '../tags/lockTags';
import type { TagReader } from '../tags/TagReader';

/** A lock point, lock area or gate. */
export interface LockFeature {
  geometry: SimpleGeometry;
  tags: LockTags;
  limits: LocalLimits;
  isGate: boolean;
}

function readLockFeature(reader: TagReader, geometry: SimpleGeometry): LockFeature {
  const isGate = reader.hasKeyword('waterway', 'lock_gate');
  // The `name` of a plain gate, such as "Upper gate", is not that of the lock.
  const tags = { ...readLockTags(reader), ...(isGate && !isLock(reader) && { featureName: null }) };
  // The `access` of a gate is that of the walkway on top of it.
  const { motorboat, canoe } = isGate ? readBoatAccess(reader) : readExplicitAccess(reader);
  const access = { deniesMotorboats: motorboat === 'denied', deniesCanoes: canoe === 'denied' };
  return { geometry, tags, limits: { ...NO_LIMITS, ...readVerticalLimits(reader), ...access }, isGate };
}

/** Returns whether the tags describe a lock, provided that the feature is a point or an area. */
function isLockSite(reader: TagReader): boolean {
  const isLockBasin = reader.hasKeyword('water', 'lock') || reader.hasKeyword('waterway', 'lock');
  return isLock(reader) || (isLockBasin && !isLockNegated(reader));
}

/** Keeps the locks that are not lines of the network, and the lock gates. */
export class LockFeatures {
  readonly points: LockFeature[] = [];
  readonly areas: LockFeature[] = [];
  readonly gates: LockFeature[] = [];

  /** Returns whether the feature was kept. `isWaterway` marks a line of the network. */
  addFeature(reader: TagReader, geometry: SimpleGeometry, isWaterway: boolean): boolean {
    const isGate = reader.hasKeyword('waterway', 'lock_gate') && !isLockNegated(reader);
    const isPoint = geometry.type === 'Point';
    const isSite = !isWaterway && isLockSite(reader) && (isPoint || getAreaRings(geometry) !== null);
    if (isGate) {
      this.gates.push(readLockFeature(reader, geometry));
    }
    if (isSite) {
      (isPoint ? this.points : this.areas).push(readLockFeature(reader, geometry));
    }
    return isGate || isSite;
  }
}
