import type { Tags } from './drawing';

/** A fixed bridge; without `clearanceM` it is a data gap. */
export function tagFixedBridge(name: string, clearanceM?: number, moreTags: Tags = {}): Tags {
  return {
    'seamark:type': 'bridge',
    name,
    'seamark:bridge:category': 'fixed',
    ...(clearanceM === undefined ? {} : { 'seamark:bridge:clearance_height': String(clearanceM) }),
    ...moreTags,
  };
}

export function tagOpeningBridge(name: string, category: string, closedClearanceM: number, moreTags: Tags = {}): Tags {
  return {
    'seamark:type': 'bridge',
    name,
    'seamark:bridge:category': category,
    'seamark:bridge:clearance_height_closed': String(closedClearanceM),
    ...moreTags,
  };
}

export function tagLock(name: string, lengthM: number, widthM: number, moreTags: Tags = {}): Tags {
  return { lock: 'yes', lock_name: name, maxlength: String(lengthM), maxwidth: String(widthM), ...moreTags };
}

export function tagCable(name: string, clearanceM: number): Tags {
  return {
    'seamark:type': 'cable_overhead',
    name,
    'seamark:cable_overhead:vertical_clearance_safe': String(clearanceM),
  };
}
