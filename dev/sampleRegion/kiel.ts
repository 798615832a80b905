import type { Feature } from 'geojson';

import { drawArea, drawLateralBuoys, drawLine, drawWaterway } from './drawing';
import { tagCable, tagFixedBridge, tagLock, tagOpeningBridge } from './tags';

export const GIESELAU_JUNCTION = '54.1790 9.4445';
export const BRUNSBUETTEL_ROADSTEAD = '53.8780 9.1150';

const HOLTENAU_ROADSTEAD = '54.3655 10.1700';
const SCHWENTINE_MOUTH = '54.3365 10.1650';
const CANAL_ENTRANCE = '54.3650 10.1540';
const DUESTERNBROOK = '54.3385 10.1590';
const LABOE_ROADSTEAD = '54.4035 10.2050';
const FLEMHUDE_JUNCTION = '54.3440 9.9640';
const OBEREIDER_JUNCTION = '54.3170 9.7110';
const OUTER_FJORD = `54.4900 10.2750, 54.4500 10.2400, 54.4200 10.2150, ${LABOE_ROADSTEAD}, 54.3920 10.2000, 54.3800 10.1850, ${HOLTENAU_ROADSTEAD}`;

const FJORD = { waterway: 'fairway', name: 'Kieler Förde', depth: '12' };
const CANAL = {
  waterway: 'canal',
  name: 'Nord-Ostsee-Kanal',
  boat: 'yes',
  CEMT: 'VIb',
  maxdraft: '9.5',
  maxspeed: '15',
};
const SCHWENTINE = { waterway: 'river', name: 'Schwentine', boat: 'yes', depth: '2.5' };

function drawFjord(): Feature[] {
  return [
    ...drawWaterway(FJORD, OUTER_FJORD),
    ...drawLateralBuoys(OUTER_FJORD, 2200, 230, 1),
    ...drawWaterway(
      { ...FJORD, maxspeed: '10' },
      `${HOLTENAU_ROADSTEAD}, 54.3500 10.1640, ${SCHWENTINE_MOUTH}, 54.3280 10.1550, 54.3215 10.1460`,
    ),
    ...drawWaterway(
      SCHWENTINE,
      '54.3225 10.2060, 54.3255 10.2010, 54.3250 10.1950',
      ['54.3262 10.1910', tagFixedBridge('Schwentinebrücke', 4.1, { 'seamark:bridge:clearance_width': '18' })],
      `54.3275 10.1845, 54.3320 10.1740, ${SCHWENTINE_MOUTH}`,
    ),
  ];
}

function drawCanal(): Feature[] {
  return [
    ...drawWaterway(CANAL, `${HOLTENAU_ROADSTEAD}, ${CANAL_ENTRANCE}, 54.3655 10.1420`),
    drawLine('54.3655 10.1420, 54.3662 10.1374', {
      ...CANAL,
      ...tagLock('Schleuse Kiel-Holtenau', 310, 42, { opening_hours: '24/7', vhf: '12' }),
    }),
    ...drawWaterway(
      CANAL,
      '54.3662 10.1374',
      ['54.3688 10.1215', tagFixedBridge('Holtenauer Hochbrücken', 42)],
      '54.3722 10.1000',
      ['54.3690 10.0760', tagFixedBridge('Levensauer Hochbrücke', 42)],
      `54.3600 10.0520, 54.3585 10.0250, 54.3530 9.9975, ${FLEMHUDE_JUNCTION}, 54.3445 9.9300, 54.3570 9.8830`,
      '54.3625 9.8500, 54.3635 9.8195, 54.3590 9.7930, 54.3470 9.7680, 54.3360 9.7440',
      ['54.3295 9.7290', tagFixedBridge('Rader Hochbrücke', 42)],
      OBEREIDER_JUNCTION,
      ['54.3060 9.7075', tagCable('Freileitung Audorf', 45)],
      '54.2975 9.6970',
      ['54.2935 9.6825', tagFixedBridge('Rendsburger Hochbrücke', 42)],
      '54.2850 9.6500, 54.2640 9.6230, 54.2420 9.6040, 54.2170 9.5830, 54.1995 9.5530, 54.1880 9.5000',
      `${GIESELAU_JUNCTION}, 54.1660 9.3950, 54.1500 9.3570`,
      ['54.1275 9.3300', tagFixedBridge('Grünentaler Hochbrücke', 42)],
      '54.0950 9.3200',
      ['54.0595 9.3135', tagFixedBridge('Hochbrücke Hohenhörn', 42)],
      ['54.0155 9.2975', tagFixedBridge('Hochbrücke Hochdonn', 42)],
      '53.9830 9.2790, 53.9570 9.2470, 53.9365 9.2150',
      ['53.9225 9.1930', tagFixedBridge('Hochbrücke Brunsbüttel', 42)],
      '53.9080 9.1700, 53.8972 9.1525',
    ),
    drawLine('53.8972 9.1525, 53.8952 9.1492', {
      ...CANAL,
      ...tagLock('Schleuse Brunsbüttel', 310, 42, { opening_hours: '24/7', vhf: '13' }),
    }),
    ...drawWaterway({ ...CANAL, tidal: 'yes' }, `53.8952 9.1492, 53.8870 9.1360, ${BRUNSBUETTEL_ROADSTEAD}`),
  ];
}

function drawSideWaters(): Feature[] {
  const approach = { ...FJORD, depth: '4', maxspeed: '10' };
  return [
    drawLine(`${SCHWENTINE_MOUTH}, ${DUESTERNBROOK}`, { ...approach, name: 'Einfahrt Düsternbrook' }),
    ...drawWaterway(
      { ...approach, name: 'Wiker Bucht' },
      `${DUESTERNBROOK}, 54.3480 10.1585, 54.3600 10.1570, ${CANAL_ENTRANCE}`,
    ),
    drawLine(`${LABOE_ROADSTEAD}, 54.4035 10.2145`, { ...approach, name: 'Einfahrt Laboe' }),
    ...drawWaterway(
      { waterway: 'link', name: 'Flemhuder See', boat: 'yes', depth: '3' },
      `${FLEMHUDE_JUNCTION}, 54.3405 9.9650, 54.3370 9.9655`,
    ),
    drawArea(
      '54.3412 9.9625, 54.3408 9.9680, 54.3360 9.9700, 54.3300 9.9695, 54.3265 9.9660, 54.3305 9.9620, 54.3365 9.9605',
      { natural: 'water', water: 'lake', name: 'Flemhuder See' },
    ),
    ...drawWaterway(
      { waterway: 'canal', name: 'Obereider', boat: 'yes', depth: '4', maxspeed: '10' },
      `${OBEREIDER_JUNCTION}, 54.3165 9.7010, 54.3130 9.6900, 54.3105 9.6800, 54.3085 9.6730`,
    ),
    ...drawWaterway(
      { waterway: 'canal', name: 'Hörn', boat: 'yes', depth: '6', maxspeed: '5' },
      '54.3215 10.1460, 54.3180 10.1400',
      [
        '54.3150 10.1358',
        tagOpeningBridge('Hörnbrücke', 'drawbridge', 1.2, { opening_hours: '08:00-20:00', vhf: '11' }),
      ],
      '54.3118 10.1325',
    ),
  ];
}

/** Kiel Fjord and the Kiel Canal. */
export function drawKiel(): Feature[] {
  return [...drawFjord(), ...drawCanal(), ...drawSideWaters()];
}
