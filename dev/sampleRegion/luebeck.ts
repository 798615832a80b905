import type { Feature } from 'geojson';

import { drawArea, drawLateralBuoys, drawLine, drawWaterway } from './drawing';
import { LAUENBURG_JUNCTION } from './elbe';
import { tagCable, tagFixedBridge, tagLock, tagOpeningBridge } from './tags';

const MOELLN_JUNCTION = '53.6270 10.6700';
const GENIN_JUNCTION = '53.8390 10.6500';
const LACHSWEHR_JUNCTION = '53.8548 10.6790';
const HANSAHAFEN_JUNCTION = '53.8775 10.6895';
const WIEK_JUNCTION = '53.9380 10.8690';
const TRAVE_MOUTH = '53.9600 10.8870';

const CANAL = { waterway: 'canal', name: 'Elbe-Lübeck-Kanal', boat: 'yes', CEMT: 'IV', maxdraft: '2', maxspeed: '10' };
const TRAVE = { waterway: 'river', name: 'Trave', boat: 'yes', depth: '8.5', maxspeed: '15' };
const LOCK_HOURS = { opening_hours: 'Mo-Sa 06:00-21:00; Su 07:00-18:00' };

function drawCanal(): Feature[] {
  return [
    ...drawWaterway(
      CANAL,
      `${LAUENBURG_JUNCTION}, 53.3725 10.5690`,
      ['53.3775 10.5745', tagLock('Schleuse Lauenburg', 115, 12.5, { ...LOCK_HOURS, vhf: '79' })],
      ['53.3960 10.5950', tagFixedBridge('Straßenbrücke Lanze', 5.2)],
      ['53.4250 10.6120', tagFixedBridge('Straßenbrücke Dalldorf', 4.6)],
      ['53.4505 10.6220', tagLock('Schleuse Witzeeze', 80, 12, { ...LOCK_HOURS, vhf: '79' })],
      ['53.4760 10.6330', tagFixedBridge('Eisenbahnbrücke Büchen', 4.5)],
      '53.4950 10.6310, 53.5120 10.6290, 53.5260 10.6480',
      ['53.5420 10.6830', tagFixedBridge('Straßenbrücke Güster', 4.6)],
      '53.5600 10.6820',
      ['53.5790 10.6720', tagFixedBridge('Straßenbrücke Grambek', 4.5)],
      `53.6050 10.6660, ${MOELLN_JUNCTION}, 53.6480 10.6590`,
      ['53.6720 10.6480', tagLock('Donnerschleuse', 80, 12, { ...LOCK_HOURS, vhf: '79' })],
      '53.6880 10.6470',
      ['53.7020 10.6520', tagLock('Schleuse Behlendorf', 80, 12, { ...LOCK_HOURS, vhf: '78' })],
      ['53.7270 10.6470', tagLock('Schleuse Berkenthin', 80, 12, { ...LOCK_HOURS, vhf: '78' })],
      ['53.7350 10.6460', tagFixedBridge('Kirchsteig Berkenthin', 4.5)],
      '53.7540 10.6390',
      ['53.7725 10.6340', tagLock('Schleuse Krummesse', 80, 12, { ...LOCK_HOURS, vhf: '78' })],
      ['53.7820 10.6350', tagFixedBridge('Straßenbrücke Krummesse', 4.6)],
      ['53.7990 10.6260', tagCable('Freileitung Kronsforde', 16)],
      ['53.8145 10.6250', tagLock('Schleuse Büssau', 80, 12, { ...LOCK_HOURS, vhf: '78' })],
      ['53.8270 10.6350', tagFixedBridge('Autobahnbrücke Genin', 6.2)],
      GENIN_JUNCTION,
    ),
    ...drawWaterway(
      { waterway: 'link', name: 'Möllner Ziegelsee', boat: 'yes', depth: '2.2' },
      `${MOELLN_JUNCTION}, 53.6278 10.6745, 53.6282 10.6790`,
    ),
    drawArea('53.6265 10.6735, 53.6255 10.6790, 53.6275 10.6840, 53.6310 10.6825, 53.6315 10.6765, 53.6292 10.6728', {
      natural: 'water',
      water: 'lake',
      name: 'Möllner Ziegelsee',
    }),
  ];
}

function drawCity(): Feature[] {
  const cityTrave = { ...TRAVE, depth: '2.5', maxspeed: '8' };
  return [
    ...drawWaterway(
      { ...cityTrave, name: 'Kanaltrave' },
      `${GENIN_JUNCTION}, 53.8460 10.6660, ${LACHSWEHR_JUNCTION}`,
      ['53.8568 10.6850', tagFixedBridge('Possehlbrücke', 5.9)],
      ['53.8588 10.6900', tagFixedBridge('Mühlentorbrücke', 6.1)],
      '53.8600 10.6920',
      ['53.8652 10.6962', tagFixedBridge('Hüxtertorbrücke', 5.8)],
      '53.8710 10.6958',
      [
        '53.8752 10.6915',
        tagOpeningBridge('Hubbrücke Lübeck', 'lifting', 2.4, {
          'seamark:bridge:clearance_height_open': '5.4',
          ...LOCK_HOURS,
          vhf: '18',
        }),
      ],
      HANSAHAFEN_JUNCTION,
    ),
    ...drawWaterway(
      { ...cityTrave, name: 'Stadttrave' },
      `${LACHSWEHR_JUNCTION}, 53.8585 10.6805, 53.8620 10.6795`,
      ['53.8662 10.6808', tagFixedBridge('Holstenbrücke', 2.2, { 'seamark:bridge:clearance_width': '9' })],
      ['53.8722 10.6805', tagOpeningBridge('Drehbrücke Lübeck', 'swing', 1.8, { opening_hours: '09:00-17:00' })],
      `53.8752 10.6850, ${HANSAHAFEN_JUNCTION}`,
    ),
    ...drawWaterway(
      { waterway: 'stream', name: 'Obere Trave', canoe: 'yes', depth: '0.8', flow_speed: '2' },
      `53.8250 10.5720, 53.8320 10.5900, 53.8290 10.6070, 53.8400 10.6220, 53.8430 10.6380, ${GENIN_JUNCTION}`,
    ),
    drawLine('53.8600 10.6920, 53.8604 10.6895', { waterway: 'canal', name: 'Mühlengraben', tunnel: 'culvert' }),
    drawLine('53.8620 10.6795, 53.8612 10.6830', {
      ...cityTrave,
      waterway: 'canal',
      name: 'Mühlengraben',
      tunnel: 'yes',
      'tunnel:name': 'Mühlendamm',
      maxheight: '1.9',
      maxwidth: '4',
    }),
    drawLine('53.8612 10.6830, 53.8604 10.6895', {
      ...cityTrave,
      waterway: 'canal',
      name: 'Mühlenteich',
      depth: '1.2',
    }),
  ];
}

function drawLowerTrave(): Feature[] {
  return [
    ...drawWaterway(
      TRAVE,
      HANSAHAFEN_JUNCTION,
      [
        '53.8845 10.6960',
        tagOpeningBridge('Eric-Warburg-Brücke', 'bascule', 7, {
          'seamark:bridge:clearance_width': '37',
          opening_hours: '05:30-06:30,09:30-15:00,18:30-21:00',
          vhf: '18',
        }),
      ],
      '53.8950 10.7020, 53.9040 10.7170, 53.9075 10.7450, 53.9035 10.7720, 53.8975 10.7980, 53.9020 10.8270',
      `53.9130 10.8580, 53.9260 10.8700, ${WIEK_JUNCTION}, 53.9480 10.8660, 53.9555 10.8730, ${TRAVE_MOUTH}`,
    ),
    ...drawWaterway(
      { waterway: 'fairway', name: 'Lübecker Bucht', depth: '9.5' },
      `${TRAVE_MOUTH}, 53.9720 10.9040, 54.0000 10.9400`,
    ),
    ...drawLateralBuoys('54.0000 10.9400, 53.9720 10.9040, 53.9640 10.8930', 1200, 150, 1),
    ...drawWaterway(
      { waterway: 'link', name: 'Pötenitzer Wiek', boat: 'yes', depth: '4' },
      `${WIEK_JUNCTION}, 53.9390 10.8780, 53.9400 10.8880`,
    ),
    drawArea(
      '53.9350 10.8760, 53.9300 10.8900, 53.9320 10.9060, 53.9410 10.9130, 53.9490 10.9050, 53.9490 10.8880, 53.9430 10.8750',
      { natural: 'water', water: 'lagoon', name: 'Pötenitzer Wiek' },
    ),
    drawArea('53.9440 10.9000, 53.9432 10.9025, 53.9445 10.9040, 53.9453 10.9015', {
      place: 'islet',
      name: 'Buchhorst',
    }),
  ];
}

/** The Elbe-Lübeck Canal with its seven locks, and the Trave from Lübeck to the Baltic. */
export function drawLuebeck(): Feature[] {
  return [...drawCanal(), ...drawCity(), ...drawLowerTrave()];
}
