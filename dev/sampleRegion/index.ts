// The sample region of the dev and test networks, in the importer's vocabulary. It is model-written from general
// knowledge: positions are approximate, and some heights, sizes and hours are invented to show a routing rule.
import type { Feature } from 'geojson';

import { drawEider } from './eider';
import { drawElbe } from './elbe';
import { drawFacilities } from './facilities';
import { drawKiel } from './kiel';
import { drawLuebeck } from './luebeck';
import { drawSeamarks } from './seamarks';

export { SAMPLE_TRIPS } from './trips';

export function listSampleFeatures(): Feature[] {
  return [...drawKiel(), ...drawEider(), ...drawElbe(), ...drawLuebeck(), ...drawFacilities(), ...drawSeamarks()];
}
