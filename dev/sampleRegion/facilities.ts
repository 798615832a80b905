import type { Feature } from 'geojson';

import { drawPoint, type Tags } from './drawing';

const MARINA = { leisure: 'marina' };
const ANCHORAGE = { 'seamark:type': 'anchorage' };
const BERTH = { mooring: 'guest' };
const RAMP = { leisure: 'slipway' };
const WATER = { waterway: 'water_point' };
const FUEL = { waterway: 'fuel', 'fuel:diesel': 'yes', opening_hours: 'Mo-Sa 08:00-18:00; Su 09:00-13:00' };
const PETROL = { ...FUEL, 'fuel:octane_95': 'yes', 'fuel:e10': 'yes' };
const GAUGE = { 'seamark:type': 'waterway_gauge' };
const STAFFED_MARINA = { ...MARINA, opening_hours: '08:00-20:00', vhf: '11' };

const FACILITIES: [position: string, name: string, tags: Tags][] = [
  // Kiel Fjord
  ['54.3385 10.1590', 'Sporthafen Düsternbrook', STAFFED_MARINA],
  ['54.3530 10.1450', 'Sporthafen Wik', MARINA],
  ['54.3510 10.1750', 'Sporthafen Mönkeberg', MARINA],
  ['54.3740 10.1935', 'Hafen Möltenort', MARINA],
  ['54.4035 10.2145', 'Yachthafen Laboe', STAFFED_MARINA],
  ['54.4290 10.1730', 'Olympiahafen Schilksee', STAFFED_MARINA],
  ['54.3228 10.2052', 'Bootshafen Schwentinetal', MARINA],
  ['54.3670 10.1890', 'Heikendorfer Bucht', ANCHORAGE],
  ['54.4420 10.1880', 'Strander Bucht', ANCHORAGE],
  ['54.3688 10.1520', 'Gastliegeplätze Tiessenkai', BERTH],
  ['54.3122 10.1330', 'Germaniahafen', BERTH],
  ['54.3445 10.1545', 'Slipanlage Kiellinie', RAMP],
  ['54.4240 10.1760', 'Slipanlage Schilksee', RAMP],
  ['54.3692 10.1555', 'Wasserstelle Holtenau', WATER],
  ['54.4350 10.1725', 'Bootstankstelle Strande', PETROL],
  ['54.3310 10.1530', 'Bunkerstation Kiel', FUEL],
  ['54.3722 10.1590', 'Pegel Kiel-Holtenau', GAUGE],
  // Kiel Canal
  ['54.3365 9.9655', 'Ankerplatz Flemhuder See', ANCHORAGE],
  ['54.3640 9.8210', 'Anleger Sehestedt', BERTH],
  ['54.3090 9.6742', 'Yachthafen Rendsburg', STAFFED_MARINA],
  ['54.3140 9.6920', 'Yachthafen Büdelsdorf', MARINA],
  ['54.3100 9.6770', 'Bootstankstelle Obereider', PETROL],
  ['54.3086 9.6762', 'Wasserstelle Obereider', WATER],
  ['54.3118 9.6875', 'Slipanlage Obereider', RAMP],
  ['54.2945 9.6870', 'Pegel Rendsburg', GAUGE],
  ['54.0450 9.3095', 'Liegestelle Dückerswisch', BERTH],
  ['53.8985 9.1535', 'Kanalyachthafen Brunsbüttel', MARINA],
  ['53.9025 9.1620', 'Bunkerstation Brunsbüttel', FUEL],
  // Eider
  ['54.1905 9.4366', 'Liegestelle Gieselau', BERTH],
  ['54.2205 9.4368', 'Sportboothafen Lexfähre', MARINA],
  ['54.2722 9.3000', 'Sportboothafen Pahlen', MARINA],
  ['54.3462 9.2230', 'Anleger Süderstapel', BERTH],
  ['54.3455 9.2190', 'Slipanlage Süderstapel', RAMP],
  ['54.3740 9.0826', 'Alter Hafen Friedrichstadt', MARINA],
  ['54.3108 8.9455', 'Wasserstelle Tönning', WATER],
  ['54.3112 8.9470', 'Historischer Hafen Tönning', MARINA],
  ['54.3098 8.9415', 'Pegel Tönning', GAUGE],
  // Elbe
  ['53.8745 8.7080', 'Yachthafen Cuxhaven', STAFFED_MARINA],
  ['53.8735 8.7105', 'Bootstankstelle Cuxhaven', PETROL],
  ['53.8680 8.7190', 'Pegel Cuxhaven Steubenhöft', GAUGE],
  ['53.7845 9.4060', 'Außenhafen Glückstadt', MARINA],
  ['53.7080 9.4990', 'Ankerplatz Pagensand', ANCHORAGE],
  ['53.5700 9.6770', 'Hamburger Yachthafen Wedel', STAFFED_MARINA],
  ['53.5692 9.6800', 'Bootstankstelle Wedel', PETROL],
  ['53.5708 9.6735', 'Slipanlage Wedel', RAMP],
  ['53.5432 9.9050', 'Museumshafen Oevelgönne', BERTH],
  ['53.5425 9.9790', 'City Sporthafen Hamburg', STAFFED_MARINA],
  ['53.5420 9.9765', 'Wasserstelle Niederhafen', WATER],
  ['53.5452 9.9690', 'Pegel Hamburg St. Pauli', GAUGE],
  ['53.5665 10.0140', 'Rudersteg Außenalster', BERTH],
  ['53.3965 10.1830', 'Hafen Zollenspieker', MARINA],
  ['53.4275 10.3660', 'Sportboothafen Geesthacht', MARINA],
  ['53.3700 10.5500', 'Pegel Hohnstorf', GAUGE],
  // Elbe-Lübeck Canal and Trave
  ['53.3730 10.5700', 'Marina Lauenburg', STAFFED_MARINA],
  ['53.3738 10.5712', 'Bootstankstelle Lauenburg', PETROL],
  ['53.4800 10.6335', 'Liegestelle Büchen', BERTH],
  ['53.5435 10.6842', 'Yachthafen Güster', MARINA],
  ['53.6282 10.6790', 'Sportboothafen Mölln', MARINA],
  ['53.6275 10.6802', 'Wasserstelle Mölln', WATER],
  ['53.6255 10.6695', 'Pegel Mölln', GAUGE],
  ['53.7325 10.6466', 'Liegestelle Berkenthin', BERTH],
  ['53.7690 10.6345', 'Liegestelle Krummesse', BERTH],
  ['53.8530 10.6760', 'Bootshafen Lachswehr', MARINA],
  ['53.8700 10.6962', 'Gastliegeplätze Klughafen', BERTH],
  ['53.8745 10.6835', 'Hansa-Marina Lübeck', STAFFED_MARINA],
  ['53.8790 10.6912', 'Wasserstelle Burgtorhafen', WATER],
  ['53.8935 10.7020', 'Pegel Lübeck-Bauhof', GAUGE],
  ['53.9050 10.7180', 'Marina Teerhofsinsel', MARINA],
  ['53.8965 10.7990', 'Slipanlage Schlutup', RAMP],
  ['53.9405 10.8930', 'Ankerplatz Pötenitzer Wiek', ANCHORAGE],
  ['53.9568 10.8790', 'Passathafen Travemünde', STAFFED_MARINA],
  ['53.9530 10.8685', 'Bootstankstelle Travemünde', PETROL],
  ['53.9580 10.8770', 'Pegel Travemünde', GAUGE],
];

export function drawFacilities(): Feature[] {
  return FACILITIES.map(([position, name, tags]) => drawPoint(position, { name, ...tags }));
}
