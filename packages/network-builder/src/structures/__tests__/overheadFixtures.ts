import { CANAL, createLine, routeThrough } from '../../__tests__/fixtures';

export const THROUGH_LINE = createLine(CANAL, 0, 500, 1000);
export const SIDE_LINE = createLine(CANAL, 500, [500, 500]);
export const ROAD = { highway: 'primary', bridge: 'yes' };
export const FIXED = {
  'seamark:type': 'bridge',
  'seamark:bridge:category': 'fixed',
  'seamark:bridge:clearance_height': '4',
};
export const OPENING = {
  'seamark:type': 'bridge',
  'seamark:bridge:category': 'opening',
  'seamark:bridge:clearance_height_closed': '1',
};
export const CABLE = { 'seamark:type': 'cable_overhead', 'seamark:cable_overhead:vertical_clearance_safe': '12' };

export async function listStructures(...features) {
  return (await routeThrough([THROUGH_LINE, ...features])).structures;
}
