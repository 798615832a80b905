import type { Feature } from 'geojson';

import { drawArea, drawLine, drawWaterway } from './drawing';
import { GIESELAU_JUNCTION } from './kiel';
import { tagCable, tagFixedBridge, tagLock, tagOpeningBridge } from './tags';

const GIESELAU_MOUTH = '54.2030 9.4300';
const NORDFELD_LOCK = '54.3365 9.1385';
const TREENE_MOUTH = '54.3672 9.0790';

const HOURS = { opening_hours: 'Mo-Sa 08:00-18:00; Su 08:00-10:00,16:00-18:00' };
const EIDER = { waterway: 'river', name: 'Eider', boat: 'yes', maxdraft: '2.7', maxspeed: '15' };

/** The Gieselau Canal and the Eider down to the North Sea: a route for masts, with an opening bridge at each crossing. */
export function drawEider(): Feature[] {
  return [
    ...drawWaterway(
      { waterway: 'canal', name: 'Gieselaukanal', boat: 'yes', maxdraft: '2.7', maxspeed: '10' },
      `${GIESELAU_JUNCTION}, 54.1860 9.4390`,
      ['54.1925 9.4350', tagLock('Schleuse Gieselau', 65, 9, HOURS)],
      ['54.1932 9.4346', tagOpeningBridge('Klappbrücke Gieselau', 'bascule', 1.5, HOURS)],
      GIESELAU_MOUTH,
    ),
    // The upper reach has neither a depth nor access tags.
    ...drawWaterway(
      { waterway: 'river', name: 'Eider' },
      '54.2990 9.6530, 54.2880 9.6330, 54.2700 9.6120, 54.2560 9.5850, 54.2400 9.5780, 54.2280 9.5520, 54.2120 9.5450',
      ['54.2130 9.5170', tagFixedBridge('Eiderbrücke Breiholz')],
      `54.2020 9.4950, 54.2090 9.4720, 54.1990 9.4520, ${GIESELAU_MOUTH}`,
    ),
    ...drawWaterway(
      { ...EIDER, flow_speed: '0.5' },
      `${GIESELAU_MOUTH}, 54.2100 9.4200, 54.2160 9.4340`,
      ['54.2225 9.4360', tagLock('Schleuse Lexfähre', 70, 9.5, HOURS)],
      ['54.2232 9.4358', tagOpeningBridge('Klappbrücke Lexfähre', 'bascule', 3.5, HOURS)],
      '54.2340 9.4230, 54.2370 9.3960, 54.2520 9.3930, 54.2560 9.3680, 54.2740 9.3600, 54.2810 9.3380, 54.2690 9.3220',
      ['54.2710 9.3040', tagOpeningBridge('Klappbrücke Pahlen', 'bascule', 3.5, HOURS)],
      '54.2820 9.2870, 54.2960 9.2930, 54.3080 9.2820, 54.3070 9.2600, 54.3210 9.2490',
      ['54.3320 9.2500', tagCable('Freileitung Süderstapel', 24)],
      '54.3450 9.2330, 54.3440 9.2130, 54.3280 9.2100, 54.3130 9.1950, 54.3170 9.1720, 54.3310 9.1590',
      [NORDFELD_LOCK, tagLock('Schleuse Nordfeld', 70, 9.5, HOURS)],
    ),
    ...drawWaterway(
      { ...EIDER, tidal: 'yes', maxdraft: '2.2' },
      `${NORDFELD_LOCK}, 54.3450 9.1200, 54.3590 9.1110`,
      ['54.3675 9.0900', tagOpeningBridge('Straßenbrücke Friedrichstadt', 'bascule', 5.6, HOURS)],
      TREENE_MOUTH,
      ['54.3630 9.0620', tagOpeningBridge('Eisenbahndrehbrücke Friedrichstadt', 'swing', 4.1, HOURS)],
      '54.3680 9.0380, 54.3600 9.0120, 54.3420 9.0020, 54.3250 8.9890',
      ['54.3140 8.9660', tagOpeningBridge('Klappbrücke Tönning', 'bascule', 5.6, HOURS)],
      '54.3100 8.9440, 54.2950 8.9280, 54.2870 8.9000, 54.2740 8.8760',
      ['54.2665 8.8490', tagLock('Schleuse Eidersperrwerk', 75, 13.5, { opening_hours: '24/7', vhf: '14' })],
      '54.2620 8.8300, 54.2580 8.8000',
    ),
    drawLine('54.2740 8.8440, 54.2665 8.8490, 54.2590 8.8540', { waterway: 'dam', name: 'Eidersperrwerk' }),
    ...drawWaterway(
      { waterway: 'tidal_channel', name: 'Außeneider', boat: 'yes', tidal: 'yes' },
      '54.2580 8.8000, 54.2440 8.7500, 54.2370 8.6900, 54.2300 8.6000',
    ),
    drawArea('54.2400 8.8250, 54.2330 8.7600, 54.2220 8.7100, 54.1950 8.7400, 54.1900 8.8000, 54.2150 8.8200', {
      natural: 'wetland',
      wetland: 'tidalflat',
      name: 'Wesselburener Watt',
    }),
    // The Friedrichstadt lock is mapped only by its gates, so its size is a data gap.
    ...drawWaterway(
      { waterway: 'river', name: 'Treene', boat: 'yes', depth: '2' },
      '54.3900 9.1250, 54.3830 9.1050, 54.3795 9.0880, 54.3750 9.0825',
      ['54.3706 9.0808', { waterway: 'lock_gate' }],
      ['54.3701 9.0805', { waterway: 'lock_gate' }],
      TREENE_MOUTH,
    ),
  ];
}
