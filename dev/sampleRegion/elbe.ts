import type { Feature } from 'geojson';

import { drawArea, drawLateralBuoys, drawLine, drawWaterway } from './drawing';
import { BRUNSBUETTEL_ROADSTEAD } from './kiel';
import { tagCable, tagFixedBridge, tagLock, tagOpeningBridge } from './tags';

export const LAUENBURG_JUNCTION = '53.3690 10.5620';

const UPPER_LOCK_JUNCTION = '53.4270 10.3640';
const LOWER_LOCK_JUNCTION = '53.4280 10.3020';
const GEESTHACHT_WEIR = '53.4240 10.3365';
const BUNTHAUS_JUNCTION = '53.4580 10.0720';
const OBERHAFEN_JUNCTION = '53.5310 10.0310';
const NIEDERHAFEN_JUNCTION = '53.5405 9.9780';
const KOEHLBRAND_JUNCTION = '53.5415 9.9330';
const BINNENHAFEN_JUNCTION = '53.5432 9.9830';

const LOWER_ELBE = [
  '53.5750 9.6420, 53.5990 9.5950, 53.6230 9.5430, 53.6560 9.5170, 53.6900 9.4980, 53.7200 9.4620, 53.7480 9.4130',
  '53.7900 9.3800, 53.8300 9.3520, 53.8580 9.3020, 53.8740 9.2300, 53.8785 9.1700',
  BRUNSBUETTEL_ROADSTEAD,
].join(', ');
const OUTER_ELBE = [
  BRUNSBUETTEL_ROADSTEAD,
  '53.8640 9.0300, 53.8480 8.9300, 53.8450 8.8200, 53.8720 8.7350, 53.9100 8.6850, 53.9600 8.6200, 53.9750 8.5000',
].join(', ');

const ELBE = { waterway: 'river', name: 'Elbe', boat: 'yes' };
const UPPER_ELBE = { ...ELBE, CEMT: 'Va' };
const TIDAL_ELBE = { ...ELBE, CEMT: 'VIb', tidal: 'yes', depth: '4' };
const SEA_ELBE = { ...TIDAL_ELBE, depth: '14' };
const HARBOR = { ...SEA_ELBE, maxspeed: '12 knots' };
const FLEET = { waterway: 'canal', boat: 'yes', depth: '1.8', maxspeed: '8' };

function drawUpperElbe(): Feature[] {
  const lockCanal = { ...UPPER_ELBE, waterway: 'canal', name: 'Schleusenkanal Geesthacht' };
  return [
    ...drawWaterway(
      UPPER_ELBE,
      '53.3720 10.7000, 53.3680 10.6550, 53.3640 10.6100',
      ['53.3675 10.5700', tagFixedBridge('Elbbrücke Lauenburg', 6.5)],
      `${LAUENBURG_JUNCTION}, 53.3720 10.5300, 53.3790 10.4900, 53.3890 10.4500, 53.4050 10.4150, 53.4200 10.3870`,
      UPPER_LOCK_JUNCTION,
    ),
    ...drawWaterway({ ...UPPER_ELBE, boat: 'no' }, `${UPPER_LOCK_JUNCTION}, 53.4255 10.3490, ${GEESTHACHT_WEIR}`),
    drawLine('53.4258 10.3360, 53.4222 10.3370', { waterway: 'weir', name: 'Wehr Geesthacht' }),
    ...drawWaterway(
      { ...TIDAL_ELBE, name: 'Wehrarm Geesthacht', flow_speed: '5' },
      `${GEESTHACHT_WEIR}, 53.4245 10.3190, ${LOWER_LOCK_JUNCTION}`,
    ),
    ...drawWaterway(
      lockCanal,
      `${UPPER_LOCK_JUNCTION}, 53.4310 10.3520`,
      ['53.4325 10.3385', tagLock('Schleuse Geesthacht', 230, 25, { opening_hours: '05:00-22:00', vhf: '22' })],
      ['53.4325 10.3345', tagFixedBridge('Schleusenbrücke Geesthacht', 6.9)],
      `53.4310 10.3170, ${LOWER_LOCK_JUNCTION}`,
    ),
    ...drawWaterway(
      TIDAL_ELBE,
      `${LOWER_LOCK_JUNCTION}, 53.4260 10.2720, 53.4130 10.2430, 53.3990 10.2150, 53.3955 10.1800, 53.4000 10.1480`,
      `53.4170 10.1230, 53.4400 10.1020, ${BUNTHAUS_JUNCTION}`,
    ),
  ];
}

function drawHamburg(): Feature[] {
  return [
    ...drawWaterway(
      { ...TIDAL_ELBE, name: 'Norderelbe' },
      `${BUNTHAUS_JUNCTION}, 53.4760 10.0670, 53.4940 10.0610`,
      ['53.5085 10.0580', tagFixedBridge('Autobahnbrücke Moorfleet', 8.2)],
      `53.5220 10.0470, ${OBERHAFEN_JUNCTION}`,
      [
        '53.5325 10.0250',
        tagFixedBridge('Norderelbbrücken', 4.4, {
          'seamark:bridge:2:category': 'fixed',
          'seamark:bridge:2:clearance_height': '5.3',
          'seamark:bridge:2:clearance_width': '90',
        }),
      ],
      `53.5362 10.0020, ${NIEDERHAFEN_JUNCTION}`,
    ),
    ...drawWaterway(
      { ...HARBOR, name: 'Norderelbe' },
      `${NIEDERHAFEN_JUNCTION}, 53.5438 9.9620, ${KOEHLBRAND_JUNCTION}`,
    ),
    ...drawWaterway(
      { ...HARBOR, name: 'Süderelbe', depth: '4' },
      `${BUNTHAUS_JUNCTION}, 53.4610 10.0470`,
      ['53.4710 10.0220', tagFixedBridge('Autobahnbrücke Moorwerder', 7.4)],
      ['53.4740 9.9950', tagFixedBridge('Alte Harburger Elbbrücke', 5.6)],
      '53.4790 9.9690',
      [
        '53.4945 9.9515',
        tagOpeningBridge('Kattwykbrücke', 'lifting', 5.3, {
          'seamark:bridge:clearance_height_open': '51',
          opening_hours: '06:00-20:00',
          vhf: '13',
        }),
      ],
      '53.5080 9.9410',
      ['53.5215 9.9380', tagFixedBridge('Köhlbrandbrücke', 53)],
      `53.5340 9.9380, ${KOEHLBRAND_JUNCTION}`,
    ),
    ...drawWaterway(
      { ...FLEET, name: 'Zollkanal', tidal: 'yes', 'oneway:boat': 'yes' },
      `${OBERHAFEN_JUNCTION}, 53.5370 10.0250, 53.5425 10.0150, 53.5462 10.0040, 53.5452 9.9930, ${BINNENHAFEN_JUNCTION}`,
    ),
    // These two are mapped only as roads, so their heights are data gaps; `maxheight` limits the vehicles on them.
    drawLine('53.5443 10.0078, 53.5462 10.0092', { highway: 'tertiary', bridge: 'movable', name: 'Oberhafenbrücke' }),
    drawLine('53.5448 9.9975, 53.5468 9.9972', {
      highway: 'tertiary',
      bridge: 'yes',
      name: 'Kornhausbrücke',
      maxheight: '4',
    }),
    ...drawWaterway(
      { ...FLEET, name: 'Binnenhafen', tidal: 'yes' },
      `${BINNENHAFEN_JUNCTION}, ${NIEDERHAFEN_JUNCTION}`,
    ),
    ...drawWaterway(
      { ...FLEET, name: 'Alsterfleet', motorboat: 'permit' },
      BINNENHAFEN_JUNCTION,
      ['53.5452 9.9838', tagLock('Schaartorschleuse', 42, 9, { opening_hours: '06:00-22:00' })],
      '53.5485 9.9865',
      ['53.5513 9.9915', tagLock('Rathausschleuse', 38, 7, { opening_hours: '06:00-22:00' })],
      '53.5548 9.9955',
      ['53.5572 9.9985', tagFixedBridge('Lombardsbrücke', 3.3)],
      '53.5610 10.0040',
    ),
    drawArea(
      '53.5585 9.9990, 53.5575 10.0045, 53.5620 10.0130, 53.5670 10.0165, 53.5725 10.0110, 53.5790 10.0060, ' +
        '53.5785 10.0005, 53.5710 10.0025, 53.5640 10.0000',
      { natural: 'water', water: 'lake', name: 'Außenalster' },
    ),
  ];
}

function reverseCourse(course: string): string {
  return course.split(', ').reverse().join(', ');
}

function drawLowerElbe(): Feature[] {
  return [
    ...drawWaterway(
      HARBOR,
      `${KOEHLBRAND_JUNCTION}, 53.5418 9.9050, 53.5445 9.8650, 53.5530 9.8050, 53.5600 9.7550, 53.5645 9.7000, 53.5750 9.6420`,
    ),
    ...drawWaterway(SEA_ELBE, LOWER_ELBE),
    drawLine('53.5900 9.5850, 53.6100 9.6020', tagCable('Elbekreuzung Hetlingen', 75)),
    ...drawWaterway({ waterway: 'fairway', name: 'Außenelbe', tidal: 'yes', depth: '14' }, OUTER_ELBE),
    ...drawLateralBuoys(reverseCourse(OUTER_ELBE), 3000, 400, 19),
    ...drawLateralBuoys(reverseCourse(LOWER_ELBE), 3000, 260, 59).slice(2),
  ];
}

/** The Elbe from Boizenburg to the North Sea, with the port of Hamburg. */
export function drawElbe(): Feature[] {
  return [...drawUpperElbe(), ...drawHamburg(), ...drawLowerElbe()];
}
