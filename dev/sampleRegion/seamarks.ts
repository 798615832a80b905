import type { Feature } from 'geojson';

import { drawArea, drawLine, drawPoint, type Tags } from './drawing';

function tagLight(name: string, colour: string): Tags {
  return { 'seamark:type': 'light_major', 'seamark:name': name, 'seamark:light:colour': colour };
}

function tagMark(type: string, name: string, category: string, colour: string): Tags {
  return {
    'seamark:type': type,
    'seamark:name': name,
    [`seamark:${type}:category`]: category,
    [`seamark:${type}:colour`]: colour,
  };
}

/** Lights, beacons, cardinal buoys, hazards and regulated areas. The lateral buoys are drawn with their fairways. */
export function drawSeamarks(): Feature[] {
  return [
    drawPoint('54.4995 10.2735', tagLight('Leuchtturm Kiel', 'white')),
    drawPoint('54.4552 10.1965', tagLight('Bülk', 'white')),
    drawPoint('54.3908 10.1935', tagLight('Friedrichsort', 'green')),
    drawPoint('54.3692 10.1538', tagLight('Holtenau Nord', 'green')),
    drawPoint('53.8872 9.1265', tagLight('Brunsbüttel Mole 1', 'white')),
    drawPoint('53.9618 10.8835', tagLight('Travemünde', 'white')),
    drawPoint('54.4530 10.2150', tagMark('buoy_cardinal', 'Kleverberg-O', 'east', 'black;yellow;black')),
    drawPoint('54.4330 10.2520', tagMark('buoy_cardinal', 'Laboe-N', 'north', 'black;yellow')),
    drawPoint('54.3580 10.1730', tagMark('buoy_cardinal', 'Kitzeberg-W', 'west', 'yellow;black;yellow')),
    drawPoint('54.3640 10.1520', tagMark('beacon_lateral', 'Holtenau Süd', 'port', 'red')),
    drawPoint('54.3345 10.1665', tagMark('beacon_lateral', 'Schwentine 1', 'starboard', 'green')),
    drawPoint('53.8918 8.6870', tagMark('beacon_cardinal', 'Kugelbake', 'north', 'black;yellow')),
    drawPoint('54.4295 10.2490', {
      'seamark:type': 'wreck',
      'seamark:wreck:category': 'dangerous',
      name: 'Wrack vor Stein',
    }),
    drawPoint('54.4520 10.2060', { 'seamark:type': 'rock', 'seamark:rock:water_level': 'awash', name: 'Kleverberg' }),
    drawArea('53.9930 10.8720, 54.0010 10.8800, 54.0020 10.8930, 53.9930 10.8970, 53.9860 10.8880', {
      natural: 'reef',
      name: 'Brodtener Steinriff',
    }),
    drawArea('54.3775 10.1690, 54.3840 10.1690, 54.3860 10.1770, 54.3800 10.1760', {
      'seamark:type': 'restricted_area',
      'seamark:restricted_area:restriction': 'no_entry',
      name: 'Sperrgebiet Stickenhörn',
    }),
    drawArea('54.4500 10.2340, 54.4900 10.2690, 54.4885 10.2805, 54.4485 10.2455', {
      'seamark:type': 'fairway',
      name: 'Ansteuerung Kiel',
    }),
    drawLine('53.9615 10.8830, 53.9632 10.8875', { man_made: 'breakwater', name: 'Nordermole Travemünde' }),
  ];
}
