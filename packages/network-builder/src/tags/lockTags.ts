import { readMaxLengthM, readMaxWidthM } from './limitTags';
import { getLeast } from './quantities';
import type { TagReader } from './TagReader';
import { hasTextConflict } from './textConflict';

export interface LockTags {
  lockName: string | null;
  lockRef: string | null;
  /** The feature's `name`, which on a line is usually that of the waterway. */
  featureName: string | null;
  chamberLengthM: number | null;
  chamberWidthM: number | null;
  hours: string | null;
  vhf: string | null;
}

export function isLock(reader: TagReader): boolean {
  return reader.hasKeyword('lock', 'yes');
}

/** Returns whether the feature states that it is not, or is no longer, a working lock. */
export function isLockNegated(reader: TagReader): boolean {
  return !isLock(reader) && reader.hasKeyword('lock', 'no', 'abandoned', 'disused');
}

export function readLockTags(reader: TagReader): LockTags {
  return {
    lockName: reader.getText('lock_name', 'lock:name', 'seamark:name'),
    lockRef: reader.getText('lock_ref', 'lock:ref'),
    featureName: reader.getText('name'),
    chamberLengthM: readMaxLengthM(reader),
    chamberWidthM: readMaxWidthM(reader),
    hours: reader.getText('opening_hours'),
    vhf: reader.getText('vhf'),
  };
}

/** Takes the smaller size, and the texts of `first` where it has them. */
export function mergeLockTags(first: LockTags, second: LockTags): LockTags {
  return {
    lockName: first.lockName ?? second.lockName,
    lockRef: first.lockRef ?? second.lockRef,
    featureName: first.featureName ?? second.featureName,
    chamberLengthM: getLeast(first.chamberLengthM, second.chamberLengthM),
    chamberWidthM: getLeast(first.chamberWidthM, second.chamberWidthM),
    hours: first.hours ?? second.hours,
    vhf: first.vhf ?? second.vhf,
  };
}

/** Returns whether the name or ref shows that two touching chambers are separate locks. */
export function isDistinctLock(first: LockTags, second: LockTags): boolean {
  const hasLockName = first.lockName !== null || second.lockName !== null;
  const nameKey = hasLockName ? 'lockName' : 'featureName';
  return hasTextConflict(first.lockRef, second.lockRef) || hasTextConflict(first[nameKey], second[nameKey]);
}
