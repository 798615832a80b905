import { ESTIMATE, type River } from './River';

/** The basins of the Danube, the Baltic, the Black Sea and the Caspian Sea. */
export const EASTERN_EUROPEAN_RIVERS: readonly River[] = [
  {
    names: ['Donau', 'Dunaj', 'Duna', 'Dunav', 'Дунав', 'Dunărea', 'Дунай', 'Danube'],
    reaches: [
      ['Kelheim', 48.91, 11.87, 3.5, ESTIMATE],
      ['Straubing', 48.89, 12.57, 5.5, ESTIMATE],
      ['Vilshofen', 48.64, 13.19, 3.5, ESTIMATE],
      ['Melk', 48.23, 15.33, 6.5, ESTIMATE],
      ['Krems', 48.4, 15.6, 3.5, ESTIMATE],
      ['Wien', 48.18, 16.48, 7, ESTIMATE],
      ['Bratislava', 48.14, 17.11, 4.5, ESTIMATE],
      ['Vác', 47.78, 19.12, 4, ESTIMATE],
      ['Vukovar', 45.35, 19.0, 3.5, ESTIMATE],
      ['Beograd', 44.84, 20.45, 2, ESTIMATE],
      ['Iron Gates II', 44.31, 22.57, 3.5, ESTIMATE],
      ['Lom', 43.83, 23.24, 3.5, ESTIMATE],
      ['Svishtov', 43.63, 25.35, 3.5, ESTIMATE],
      ['Cernavodă', 44.34, 28.02, 3.5, ESTIMATE],
      ['Galați', 45.42, 28.05, 3, ESTIMATE],
    ],
    end: ['Tulcea', 45.19, 28.8],
  },
  {
    names: ['Tisza', 'Tisa', 'Тиса'],
    reaches: [
      ['Tokaj', 48.12, 21.41, 2, ESTIMATE],
      ['Szolnok', 47.17, 20.2, 2, ESTIMATE],
      ['Szeged', 46.25, 20.15, 1.5, ESTIMATE],
    ],
    end: ['Slankamen', 45.14, 20.28],
  },
  {
    names: ['Sava', 'Сава'],
    reaches: [
      ['Sisak', 45.47, 16.39, 2.5, ESTIMATE],
      ['Slavonski Brod', 45.15, 18.01, 2.5, ESTIMATE],
    ],
    end: ['Beograd', 44.83, 20.45],
  },
  {
    names: ['Drava', 'Dráva'],
    reaches: [
      ['Barcs', 45.95, 17.45, 4, ESTIMATE],
      ['Osijek', 45.56, 18.69, 3, ESTIMATE],
    ],
    end: ['Aljmaš', 45.54, 18.93],
  },
  {
    names: ['Odra', 'Oder'],
    reaches: [
      ['Kędzierzyn-Koźle', 50.33, 18.15, 2, ESTIMATE],
      ['Wrocław', 51.12, 17.04, 3, ESTIMATE],
      ['Ratzdorf', 52.07, 14.75, 3.5, ESTIMATE],
      ['Hohensaaten', 52.87, 14.15, 2.5, ESTIMATE],
    ],
    end: ['Widuchowa', 53.13, 14.38],
  },
  {
    names: ['Warta'],
    reaches: [
      ['Konin', 52.21, 18.25, 2.5, ESTIMATE],
      ['Poznań', 52.41, 16.94, 2.5, ESTIMATE],
      ['Santok', 52.74, 15.41, 2.5, ESTIMATE],
    ],
    end: ['Kostrzyn', 52.6, 14.61],
  },
  {
    names: ['Wisła', 'Vistula'],
    reaches: [
      ['Kraków', 50.05, 19.93, 2.5, ESTIMATE],
      ['Sandomierz', 50.67, 21.75, 3.5, ESTIMATE],
      ['Warszawa', 52.25, 21.03, 3, ESTIMATE],
      ['Bydgoszcz', 53.12, 18.13, 3.5, ESTIMATE],
    ],
    end: ['Tczew', 54.09, 18.81],
  },
  {
    names: ['Nemunas', 'Неман'],
    reaches: [['Kaunas', 54.89, 23.89, 3, ESTIMATE]],
    end: ['Rusnė', 55.3, 21.38],
  },
  {
    names: ['Göta älv'],
    reaches: [['Vänersborg', 58.37, 12.36, 2, ESTIMATE]],
    end: ['Göteborg', 57.71, 11.96],
  },
  {
    names: ['Дніпро', 'Dnipro', 'Dnieper'],
    reaches: [
      ['Kyiv', 50.45, 30.56, 1, ESTIMATE],
      ['Dnipro', 48.47, 35.05, 1.5, ESTIMATE],
      ['Zaporizhzhia', 47.85, 35.09, 2, ESTIMATE],
    ],
    end: ['Kherson', 46.62, 32.61],
  },
  {
    names: ['Нева', 'Neva'],
    reaches: [
      ['Shlisselburg', 59.95, 31.03, 4, ESTIMATE],
      ['Otradnoye', 59.77, 30.79, 4, ESTIMATE],
    ],
    end: ['Saint Petersburg', 59.94, 30.3],
  },
  {
    names: ['Волга', 'Volga'],
    reaches: [
      ['Tver', 56.86, 35.91, 1, ESTIMATE],
      ['Rybinsk', 58.05, 38.84, 1.5, ESTIMATE],
      ['Nizhny Novgorod', 56.33, 44.0, 1, ESTIMATE],
      ['Kazan', 55.78, 49.05, 0.5, ESTIMATE],
      ['Samara', 53.2, 50.08, 1, ESTIMATE],
      ['Volgograd', 48.82, 44.67, 3.5, ESTIMATE],
    ],
    end: ['Astrakhan', 46.35, 48.02],
  },
  {
    names: ['Дон', 'Don'],
    reaches: [['Volgodonsk', 47.61, 42.1, 2, ESTIMATE]],
    end: ['Rostov-on-Don', 47.21, 39.71],
  },
];
