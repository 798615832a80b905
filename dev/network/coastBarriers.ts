// Barriers at which the dev coast is open. They are model-written: drawn from shore to shore of that coast, not surveyed.
import type { Feature } from 'geojson';

import { drawLine } from '../sampleRegion/drawing';

const OOSTERSCHELDE_BARRIER = { waterway: 'dam', name: 'Oosterscheldekering' };

export function listCoastBarriers(): Feature[] {
  return [
    drawLine('51.6000 3.6820, 51.6155 3.6840', OOSTERSCHELDE_BARRIER),
    drawLine('51.6420 3.7110, 51.6500 3.7205', OOSTERSCHELDE_BARRIER),
    drawLine('51.6540 3.7210, 51.6650 3.7210', OOSTERSCHELDE_BARRIER),
  ];
}
