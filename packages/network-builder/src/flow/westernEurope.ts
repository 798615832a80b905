import { ESTIMATE, type River } from './River';

/** France, Iberia, Italy and the British Isles. */
export const WESTERN_EUROPEAN_RIVERS: readonly River[] = [
  {
    names: ['Seine'],
    reaches: [
      ['Montereau', 48.39, 2.96, 1.5, ESTIMATE],
      ['Paris', 48.86, 2.35, 2, ESTIMATE],
    ],
    end: ['Poses', 49.31, 1.24],
  },
  {
    names: ['Marne'],
    reaches: [['Épernay', 49.05, 3.96, 1.5, ESTIMATE]],
    end: ['Charenton', 48.82, 2.41],
  },
  {
    names: ['Oise'],
    reaches: [['Compiègne', 49.42, 2.82, 1.5, ESTIMATE]],
    end: ['Conflans', 48.99, 2.07],
  },
  {
    names: ['Yonne'],
    reaches: [['Auxerre', 47.8, 3.58, 1.5, ESTIMATE]],
    end: ['Montereau', 48.39, 2.96],
  },
  {
    names: ['Saône'],
    reaches: [
      ['Corre', 47.91, 5.99, 1, ESTIMATE],
      ['Chalon-sur-Saône', 46.78, 4.86, 1, ESTIMATE],
    ],
    end: ['Lyon', 45.73, 4.82],
  },
  {
    names: ['Rhône'],
    reaches: [
      ['Lyon', 45.77, 4.84, 3.5, ESTIMATE],
      ['Valence', 44.93, 4.88, 4, ESTIMATE],
      ['Avignon', 43.95, 4.8, 3.5, ESTIMATE],
      ['Arles', 43.68, 4.62, 2.5, ESTIMATE],
    ],
    end: ['Port-Saint-Louis', 43.38, 4.8],
  },
  {
    names: ['Loire'],
    reaches: [
      ['Nevers', 46.98, 3.16, 3, ESTIMATE],
      ['Orléans', 47.9, 1.9, 3, ESTIMATE],
      ['Saumur', 47.26, -0.07, 3.5, ESTIMATE],
    ],
    end: ['Ancenis', 47.36, -1.18],
  },
  {
    names: ['Garonne'],
    reaches: [
      ['Toulouse', 43.6, 1.43, 3.5, ESTIMATE],
      ['Agen', 44.2, 0.61, 3.5, ESTIMATE],
    ],
    end: ['La Réole', 44.58, -0.04],
  },
  {
    names: ['Douro', 'Duero'],
    reaches: [['Barca d’Alva', 41.03, -6.94, 1.5, ESTIMATE]],
    end: ['Crestuma', 41.07, -8.49],
  },
  {
    names: ['Ebro', 'Ebre'],
    reaches: [
      ['Zaragoza', 41.66, -0.88, 3, ESTIMATE],
      ['Flix', 41.23, 0.55, 3, ESTIMATE],
    ],
    end: ['Amposta', 40.71, 0.58],
  },
  {
    names: ['Po'],
    reaches: [
      ['Pavia', 45.14, 9.23, 3.5, ESTIMATE],
      ['Cremona', 45.12, 10.0, 3.5, ESTIMATE],
      ['Pontelagoscuro', 44.89, 11.61, 2.5, ESTIMATE],
    ],
    end: ['Taglio di Po', 45.01, 12.21],
  },
  {
    names: ['Thames', 'Isis'],
    reaches: [
      ['Lechlade', 51.69, -1.69, 1, ESTIMATE],
      ['Oxford', 51.75, -1.26, 1.5, ESTIMATE],
      ['Reading', 51.46, -0.96, 1.5, ESTIMATE],
    ],
    end: ['Teddington', 51.43, -0.32],
  },
  {
    names: ['Severn'],
    reaches: [['Stourport', 52.34, -2.28, 2, ESTIMATE]],
    end: ['Gloucester', 51.88, -2.26],
  },
  {
    names: ['Trent'],
    reaches: [['Shardlow', 52.87, -1.32, 2.5, ESTIMATE]],
    end: ['Cromwell Lock', 53.14, -0.79],
  },
  {
    names: ['Shannon'],
    reaches: [
      ['Leitrim', 53.99, -8.07, 1, ESTIMATE],
      ['Athlone', 53.42, -7.94, 1.5, ESTIMATE],
    ],
    end: ['Killaloe', 52.81, -8.44],
  },
];
