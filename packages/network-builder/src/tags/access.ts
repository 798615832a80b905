import type { Access } from '@keelway/domain/navigability';

import type { TagReader } from './TagReader';

const DENYING_VALUES = ['no', 'private', 'permit'];
const ALLOWING_VALUES = ['yes', 'designated', 'permissive', 'official', 'public'];

function parseAccess(text: string): Access | null {
  if (DENYING_VALUES.includes(text)) {
    return 'denied';
  }
  return ALLOWING_VALUES.includes(text) ? 'allowed' : null;
}

/** Returns the stricter of the values of one key, such as `no;yes`; null if the key is not tagged. */
function readAccessKey(reader: TagReader, key: string): Access | null {
  const values = reader.parseValues(key, parseAccess);
  if (values.includes('denied')) {
    return 'denied';
  }
  // Conditions are not evaluated, so water that is closed at times, such as `no @ (Nov-Mar)`, may be closed now.
  const mayBeDenied = reader.getConditionalValues([`${key}:conditional`]).some(value => DENYING_VALUES.includes(value));
  if (mayBeDenied || values.includes(null)) {
    return 'unknown';
  }
  return values.length === 0 ? null : 'allowed';
}

/** The most specific tag wins, except that one that does not parse cannot lift a general prohibition. */
function resolveAccess(specific: Access | null, general: Access | null): Access | null {
  return specific === 'unknown' && general === 'denied' ? general : (specific ?? general);
}

/** The tagged access for each boat class; null where no tag applies. */
interface ExplicitAccess {
  motorboat: Access | null;
  canoe: Access | null;
}

/** Reads only the keys that name boats, and falls back to `generalAccess`. */
export function readBoatAccess(reader: TagReader, generalAccess: Access | null = null): ExplicitAccess {
  const boat = resolveAccess(readAccessKey(reader, 'boat'), generalAccess);
  return {
    motorboat: resolveAccess(readAccessKey(reader, 'motorboat'), boat),
    canoe: resolveAccess(readAccessKey(reader, 'canoe'), boat),
  };
}

export function readExplicitAccess(reader: TagReader): ExplicitAccess {
  return readBoatAccess(reader, readAccessKey(reader, 'access'));
}

export function isProhibitedArea(reader: TagReader): boolean {
  return reader
    .getKeywords('seamark:type')
    .some(type => reader.hasKeyword(`seamark:${type}:restriction`, 'no_entry', 'entry_prohibited'));
}

/** Combines two sources for the same water: a prohibition wins, and an untagged source adds nothing. */
export function mergeAccess(first: Access, second: Access): Access {
  return first === 'denied' || second === 'unknown' ? first : second;
}
