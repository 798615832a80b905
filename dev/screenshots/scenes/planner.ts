import { setStops } from '../planning';
import type { Scene } from '../scene';

const KIEL = { lat: 54.366, lon: 10.15 };
const RENDSBURG = { lat: 54.293, lon: 9.68 };

export const scenes: Scene[] = [
  {
    name: 'planner',
    isMain: true,
    async run(app) {
      await app.capture('map');
      await app.longPressMap(KIEL);
      await app.capture('map-pressed');
      await setStops(app, KIEL, RENDSBURG);
      await app.capture('planner');
    },
  },
];
