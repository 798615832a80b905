import { ESTIMATE, type River } from './River';

/** The basins of the Rhine, the Meuse, the Ems, the Weser and the Elbe. */
export const CENTRAL_EUROPEAN_RIVERS: readonly River[] = [
  {
    names: ['Rhein', 'Rhin', 'Rijn', 'Boven-Rijn', 'Rhine'],
    reaches: [
      ['Basel', 47.56, 7.59, 3, ESTIMATE],
      ['Breisach', 48.03, 7.57, 2.5, ESTIMATE],
      ['Iffezheim', 48.83, 8.11, 7, ESTIMATE],
      ['Mannheim', 49.49, 8.45, 5, ESTIMATE],
      ['Mainz', 50.0, 8.28, 4, ESTIMATE],
      ['Bingen', 49.97, 7.89, 7, ESTIMATE],
      ['Koblenz', 50.36, 7.61, 6, ESTIMATE],
      ['Köln', 50.94, 6.97, 5.5, ESTIMATE],
      ['Wesel', 51.65, 6.6, 5, ESTIMATE],
    ],
    end: ['Pannerden', 51.88, 6.03],
  },
  {
    names: ['Waal'],
    reaches: [
      ['Pannerden', 51.88, 6.03, 4.5, ESTIMATE],
      ['Tiel', 51.88, 5.44, 4, ESTIMATE],
    ],
    end: ['Woudrichem', 51.82, 5.0],
  },
  {
    names: ['IJssel', 'Gelderse IJssel', 'Geldersche IJssel'],
    reaches: [
      ['Westervoort', 51.95, 5.95, 4, ESTIMATE],
      ['Zutphen', 52.14, 6.19, 3.5, ESTIMATE],
      ['Zwolle', 52.49, 6.06, 2, ESTIMATE],
    ],
    end: ['Kampen', 52.56, 5.92],
  },
  {
    names: ['Nederrijn', 'Neder-Rijn'],
    reaches: [['Westervoort', 51.95, 5.95, 1.5, ESTIMATE]],
    end: ['Wijk bij Duurstede', 51.96, 5.35],
  },
  {
    names: ['Meuse', 'Maas'],
    reaches: [
      ['Verdun', 49.16, 5.39, 1.5, ESTIMATE],
      ['Charleville-Mézières', 49.77, 4.72, 2, ESTIMATE],
      ['Namur', 50.46, 4.87, 1.5, ESTIMATE],
      ['Liège', 50.64, 5.58, 1.5, ESTIMATE],
      ['Venlo', 51.37, 6.16, 1, ESTIMATE],
      ['Mook', 51.75, 5.88, 1, ESTIMATE],
    ],
    end: ['Lith', 51.81, 5.45],
  },
  {
    names: ['Mosel', 'Moselle', 'Musel'],
    reaches: [
      ['Neuves-Maisons', 48.61, 6.1, 1.5, ESTIMATE],
      ['Metz', 49.12, 6.17, 1.5, ESTIMATE],
      ['Trier', 49.76, 6.63, 1.5, ESTIMATE],
    ],
    end: ['Koblenz', 50.37, 7.61],
  },
  {
    names: ['Saar', 'Sarre'],
    reaches: [['Sarreguemines', 49.11, 7.07, 1, ESTIMATE]],
    end: ['Konz', 49.7, 6.57],
  },
  {
    names: ['Main'],
    reaches: [
      ['Bamberg', 49.91, 10.83, 1.5, ESTIMATE],
      ['Schweinfurt', 50.04, 10.23, 1.5, ESTIMATE],
      ['Ochsenfurt', 49.67, 10.07, 1.5, ESTIMATE],
      ['Gemünden', 50.05, 9.69, 1.5, ESTIMATE],
      ['Miltenberg', 49.7, 9.25, 1.5, ESTIMATE],
      ['Hanau', 50.12, 8.91, 1.5, ESTIMATE],
    ],
    end: ['Mainz', 49.99, 8.29],
  },
  {
    names: ['Neckar'],
    reaches: [
      ['Plochingen', 48.71, 9.41, 1, ESTIMATE],
      ['Heilbronn', 49.14, 9.21, 1.5, ESTIMATE],
      ['Eberbach', 49.46, 8.98, 1.5, ESTIMATE],
    ],
    end: ['Mannheim', 49.51, 8.44],
  },
  {
    names: ['Lahn'],
    reaches: [['Wetzlar', 50.56, 8.5, 1.5, ESTIMATE]],
    end: ['Lahnstein', 50.31, 7.6],
  },
  {
    names: ['Ruhr'],
    reaches: [['Witten', 51.43, 7.33, 1.5, ESTIMATE]],
    end: ['Duisburg', 51.45, 6.73],
  },
  {
    names: ['Ems'],
    reaches: [
      ['Rheine', 52.28, 7.44, 2, ESTIMATE],
      ['Meppen', 52.69, 7.29, 1.5, ESTIMATE],
    ],
    end: ['Herbrum', 53.03, 7.32],
  },
  {
    names: ['Weser'],
    reaches: [
      ['Hann. Münden', 51.42, 9.65, 4.5, ESTIMATE],
      ['Hameln', 52.1, 9.35, 4, ESTIMATE],
      ['Minden', 52.29, 8.93, 2.5, ESTIMATE],
      ['Hoya', 52.81, 9.15, 2, ESTIMATE],
    ],
    end: ['Bremen-Hemelingen', 53.06, 8.87],
  },
  {
    names: ['Aller'],
    reaches: [['Celle', 52.62, 10.08, 2.5, ESTIMATE]],
    end: ['Verden', 52.95, 9.18],
  },
  {
    names: ['Elbe', 'Labe'],
    reaches: [
      ['Pardubice', 50.04, 15.78, 1, ESTIMATE],
      ['Mělník', 50.35, 14.47, 1.5, ESTIMATE],
      ['Ústí nad Labem', 50.64, 14.05, 5, ESTIMATE],
      ['Dresden', 51.05, 13.74, 4.5, ESTIMATE],
      ['Wittenberg', 51.86, 12.65, 4, ESTIMATE],
      ['Magdeburg', 52.13, 11.65, 4, ESTIMATE],
      ['Havelberg', 52.84, 12.04, 3.5, ESTIMATE],
      ['Lauenburg', 53.37, 10.56, 2, ESTIMATE],
    ],
    end: ['Geesthacht', 53.42, 10.34],
  },
  {
    names: ['Vltava', 'Moldau'],
    reaches: [['Slapy', 49.82, 14.43, 1, ESTIMATE]],
    end: ['Mělník', 50.35, 14.47],
  },
  {
    names: ['Saale'],
    reaches: [
      ['Merseburg', 51.36, 12.0, 2, ESTIMATE],
      ['Bernburg', 51.8, 11.74, 2.5, ESTIMATE],
    ],
    end: ['Barby', 51.95, 11.91],
  },
  {
    names: ['Havel'],
    reaches: [
      ['Zehdenick', 52.98, 13.33, 0.5, ESTIMATE],
      ['Potsdam', 52.39, 13.07, 0.5, ESTIMATE],
      ['Plaue', 52.41, 12.42, 1, ESTIMATE],
    ],
    end: ['Havelberg', 52.83, 12.07],
  },
];
