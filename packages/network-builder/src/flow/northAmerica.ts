import { ESTIMATE, type River } from './River';

/** 1.2 mph at the headwaters. */
const NPS_HEADWATERS = 'https://www.nps.gov/miss/forteachers/artgal2011_brj.htm';
/** 3 mph at New Orleans. */
const NEW_ORLEANS = 'https://a-z-animals.com/blog/how-fast-is-the-mississippi-river/';

/** The United States and Canada. */
export const NORTH_AMERICAN_RIVERS: readonly River[] = [
  {
    names: ['Mississippi'],
    reaches: [
      ['Lake Itasca', 47.24, -95.21, 1.9, NPS_HEADWATERS],
      ['Grand Rapids', 47.23, -93.53, 2.5, ESTIMATE],
      ['Little Falls', 45.98, -94.37, 3, ESTIMATE],
      ['Minneapolis', 44.98, -93.26, 2, ESTIMATE],
      ['La Crosse', 43.81, -91.26, 2, ESTIMATE],
      ['Clinton', 41.84, -90.18, 2.5, ESTIMATE],
      ['Keokuk', 40.39, -91.37, 3, ESTIMATE],
      ['St. Louis', 38.81, -90.12, 6, ESTIMATE],
      ['Cairo', 36.98, -89.14, 6.5, ESTIMATE],
      ['Greenville', 33.4, -91.14, 6, ESTIMATE],
      ['Old River', 31.0, -91.65, 5.5, ESTIMATE],
      ['Baton Rouge', 30.44, -91.2, 4.8, NEW_ORLEANS],
      ['New Orleans', 29.95, -90.06, 4.8, NEW_ORLEANS],
    ],
    end: ['Venice', 29.28, -89.35],
  },
  {
    names: ['Missouri'],
    reaches: [
      ['Yankton', 42.86, -97.39, 5, ESTIMATE],
      ['Sioux City', 42.49, -96.41, 6, ESTIMATE],
      ['Kansas City', 39.12, -94.6, 5.5, ESTIMATE],
      ['Glasgow', 39.22, -92.85, 5.5, ESTIMATE],
      ['Jefferson City', 38.59, -92.17, 5.5, ESTIMATE],
    ],
    end: ['St. Louis', 38.81, -90.12],
  },
  {
    names: ['Ohio'],
    reaches: [
      ['Pittsburgh', 40.44, -80.02, 1.5, ESTIMATE],
      ['East Liverpool', 40.62, -80.58, 1.5, ESTIMATE],
      ['Huntington', 38.42, -82.45, 2, ESTIMATE],
      ['Cincinnati', 39.09, -84.51, 2, ESTIMATE],
      ['Louisville', 38.27, -85.76, 2, ESTIMATE],
      ['Paducah', 37.09, -88.59, 3, ESTIMATE],
      ['Joppa', 37.21, -88.9, 3, ESTIMATE],
    ],
    end: ['Cairo', 36.98, -89.14],
  },
  {
    names: ['Illinois'],
    reaches: [
      ['Channahon', 41.39, -88.26, 1.5, ESTIMATE],
      ['Hennepin', 41.26, -89.35, 1.5, ESTIMATE],
      ['Beardstown', 40.02, -90.43, 1.5, ESTIMATE],
    ],
    end: ['Grafton', 38.97, -90.43],
  },
  {
    names: ['Tennessee'],
    reaches: [
      ['Knoxville', 35.96, -83.85, 1, ESTIMATE],
      ['Guntersville', 34.38, -86.29, 1, ESTIMATE],
      ['Pickwick', 35.07, -88.25, 1.5, ESTIMATE],
    ],
    end: ['Paducah', 37.07, -88.57],
  },
  {
    names: ['Cumberland'],
    reaches: [
      ['Celina', 36.55, -85.51, 1, ESTIMATE],
      ['Nashville', 36.17, -86.77, 1.5, ESTIMATE],
    ],
    end: ['Smithland', 37.14, -88.41],
  },
  {
    names: ['Allegheny'],
    reaches: [['East Brady', 40.99, -79.61, 1.5, ESTIMATE]],
    end: ['Pittsburgh', 40.44, -80.02],
  },
  {
    names: ['Monongahela'],
    reaches: [['Fairmont', 39.47, -80.15, 1, ESTIMATE]],
    end: ['Pittsburgh', 40.44, -80.02],
  },
  {
    names: ['Arkansas'],
    reaches: [
      ['Muskogee', 35.79, -95.3, 2, ESTIMATE],
      ['Little Rock', 34.75, -92.27, 2.5, ESTIMATE],
    ],
    end: ['Arkansas Post', 33.99, -91.32],
  },
  {
    names: ['Tombigbee'],
    reaches: [['Demopolis', 32.53, -87.85, 2, ESTIMATE]],
    end: ['Coffeeville', 31.76, -88.13],
  },
  {
    names: ['Atchafalaya'],
    reaches: [['Simmesport', 30.98, -91.8, 4.5, ESTIMATE]],
    end: ['Morgan City', 29.7, -91.22],
  },
  {
    names: ['Columbia'],
    reaches: [
      ['Richland', 46.28, -119.27, 1.5, ESTIMATE],
      ['Wallula', 46.0, -118.95, 1.5, ESTIMATE],
      ['Bonneville', 45.64, -121.94, 3.5, ESTIMATE],
    ],
    end: ['Vancouver', 45.62, -122.67],
  },
  {
    names: ['Snake'],
    reaches: [
      ['Lewiston', 46.42, -117.04, 1, ESTIMATE],
      ['Lyons Ferry', 46.59, -118.22, 1, ESTIMATE],
    ],
    end: ['Pasco', 46.2, -119.03],
  },
  {
    names: ['Willamette'],
    reaches: [
      ['Corvallis', 44.56, -123.26, 4.5, ESTIMATE],
      ['Newberg', 45.28, -122.97, 1, ESTIMATE],
    ],
    end: ['Oregon City', 45.35, -122.62],
  },
  {
    names: ['Sacramento'],
    reaches: [
      ['Red Bluff', 40.18, -122.23, 4.5, ESTIMATE],
      ['Colusa', 39.21, -122.0, 3, ESTIMATE],
    ],
    end: ['Sacramento', 38.58, -121.51],
  },
  {
    names: ['Saint Lawrence', 'St. Lawrence', 'Saint-Laurent'],
    reaches: [
      ['Kingston', 44.2, -76.4, 1, ESTIMATE],
      ['Ogdensburg', 44.7, -75.5, 3, ESTIMATE],
      ['Cornwall', 45.01, -74.74, 2, ESTIMATE],
      ['Montréal', 45.5, -73.54, 3.5, ESTIMATE],
    ],
    end: ['Trois-Rivières', 46.33, -72.54],
  },
  {
    names: ['Detroit'],
    reaches: [
      ['Lake St. Clair', 42.35, -82.92, 3, ESTIMATE],
      ['Zug Island', 42.28, -83.1, 2.5, ESTIMATE],
    ],
    end: ['Lake Erie', 42.05, -83.15],
  },
  {
    names: ['Saint Clair', 'St. Clair'],
    reaches: [
      ['Port Huron', 43.0, -82.42, 6, ESTIMATE],
      ['Marysville', 42.91, -82.46, 3.5, ESTIMATE],
    ],
    end: ['Algonac', 42.61, -82.53],
  },
  {
    names: ['Ottawa', 'Outaouais'],
    reaches: [['Ottawa', 45.43, -75.71, 1.5, ESTIMATE]],
    end: ['Carillon', 45.57, -74.38],
  },
  {
    names: ['Richelieu'],
    reaches: [['Saint-Jean', 45.31, -73.25, 1.5, ESTIMATE]],
    end: ['Sorel', 46.05, -73.12],
  },
  {
    names: ['Fraser'],
    reaches: [['Hope', 49.38, -121.45, 7, ESTIMATE]],
    end: ['Mission', 49.13, -122.3],
  },
  {
    names: ['Yukon'],
    reaches: [
      ['Whitehorse', 60.72, -135.05, 7, ESTIMATE],
      ['Dawson City', 64.06, -139.44, 8, ESTIMATE],
      ['Fort Yukon', 66.56, -145.27, 6, ESTIMATE],
      ['Tanana', 65.17, -152.08, 5, ESTIMATE],
      ['Koyukuk', 64.88, -157.7, 4.5, ESTIMATE],
    ],
    end: ['Holy Cross', 62.2, -159.77],
  },
  {
    names: ['Mackenzie', 'Dehcho'],
    reaches: [
      ['Fort Providence', 61.35, -117.65, 6, ESTIMATE],
      ['Fort Simpson', 61.86, -121.35, 6, ESTIMATE],
      ['Wrigley', 63.23, -123.47, 5.5, ESTIMATE],
    ],
    end: ['Tsiigehtchic', 67.44, -133.74],
  },
];
