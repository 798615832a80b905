import type { WarningDraft } from './findings';

/** Returns the English text of a warning; the app words its own from the warning's fields. */
export function formatWarningMessage({ reason, name, structureIndex, required, available }: WarningDraft): string {
  const subject = name ?? (structureIndex === null ? 'This stretch' : 'This structure');
  switch (reason) {
    case 'height':
      return `${subject} has a clearance of ${available} m; your boat needs ${required} m.`;
    case 'depth':
    case 'width':
    case 'length':
      return `${subject} has a ${reason} of ${available} m; your boat needs ${required} m.`;
    case 'slowHeadway':
    case 'noHeadway':
      return 'Your boat cannot make headway against the current here.';
    case 'tidalWater':
      return 'This water is tidal: depth, clearance and current change with the tide.';
    case 'noAccess':
      return `${subject} is not open to your type of boat.`;
    case 'notice':
      return `${subject} is closed by a notice to skippers.`;
    case 'noService':
      return `${subject} does not operate within 72 hours of your arrival.`;
  }
}
