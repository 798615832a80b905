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
  if (values.length === 0) {
    return null;
  }
  if (values.includes('denied')) {
    return 'denied';
  }
  return values.includes(null) ? 'unknown' : 'allowed';
}

/** The most specific tag wins, except that one that does not parse cannot lift a general prohibition. */
function resolveAccess(specific: Access | null, general: Access | null): Access | null {
  return specific === 'unknown' && general === 'denied' ? general : (specific ?? general);
}

/** Returns the tagged access for each boat class; null where no tag applies. */
export function readExplicitAccess(reader: TagReader): { motorboat: Access | null; canoe: Access | null } {
  const boat = resolveAccess(readAccessKey(reader, 'boat'), readAccessKey(reader, 'access'));
  return {
    motorboat: resolveAccess(readAccessKey(reader, 'motorboat'), boat),
    canoe: resolveAccess(readAccessKey(reader, 'canoe'), boat),
  };
}

/** Combines two sources for the same water: a prohibition wins, and an untagged source adds nothing. */
export function mergeAccess(first: Access, second: Access): Access {
  return first === 'denied' || second === 'unknown' ? first : second;
}
