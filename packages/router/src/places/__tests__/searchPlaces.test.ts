import { searchPlaces } from '../searchPlaces';
import { createPlaces, createPoi, createWater, getPosition, ORIGIN } from './placesFixture';

const createTown = (name: string, eastM = 0) => ({ kind: 'town', name, position: getPosition(eastM) });
const searchNames = (model, query: string) => searchPlaces(createPlaces(model), query, ORIGIN).map(place => place.name);

describe('searchPlaces', () => {
  it.each([
    ['a prefix', 'Lübeck', 'lüb'],
    ['upper case', 'Lübeck', 'LÜBECK'],
    ['a missing accent', 'Québec', 'quebec'],
    ['a decomposed accent', 'Lübeck', 'Lu\u0308b'],
    ['a digraph for an umlaut', 'Mölln-Süd', 'moelln sued'],
    ['ss for ß', 'Großenbrode', 'gross'],
    ['a letter without a decomposition', 'Ærøskøbing', 'aeroskobing'],
    ['a missing apostrophe', "St. John's", 'st johns'],
    ['a later word', 'Bad Schwartau', 'schw'],
    ['words in another order', 'Bad Schwartau', ' schwartau,  bad '],
    ['a missing letter', 'Rendsburg', 'rensburg'],
    ['an extra letter', 'Rendsburg', 'rendssburg'],
    ['a wrong letter', 'Rendsburg', 'randsburg'],
    ['a wrong first letter', 'Rendsburg', 'tendsburg'],
    ['swapped letters', 'Rendsburg', 'rendsbrug'],
    ['a typo in a prefix', 'Rendsburg', 'rnedsb'],
  ])('finds a town by %s', (_description, name, query) => {
    expect(searchNames({ settlements: [createTown(name), createTown('Zarpen')] }, query)).toEqual([name]);
  });

  it.each([
    ['two typos', 'randsbarg'],
    ['a typo in a word of three letters', 'ran'],
    ['a second word that does not match', 'rendsburg harbour'],
    ['punctuation only', '--'],
  ])('finds nothing for %s', (_description, query) => {
    expect(searchNames({ settlements: [createTown('Rendsburg')] }, query)).toEqual([]);
  });

  it('does not correct numbers', () => {
    expect(searchNames({ pois: [createPoi('Berth 1235', 'berth', ORIGIN)] }, 'berth 1234')).toEqual([]);
  });

  it('lists the nearest match first', () => {
    const pois = [createPoi('Sand A', 'marina', getPosition(9000)), createPoi('Sand B', 'ramp', getPosition(100))];

    expect(searchNames({ pois, settlements: [createTown('Sandau', 4000)] }, 'sand')).toEqual([
      'Sand B',
      'Sandau',
      'Sand A',
    ]);
  });

  it('lists a correctly spelled match before a nearer corrected one', () => {
    const settlements = [createTown('Hamm', 1000), createTown('Hamburg', 90_000)];

    expect(searchNames({ settlements }, 'hamb')).toEqual(['Hamburg', 'Hamm']);
  });

  it.each(['hamburg', 'hambrug'])('lists the town named %s before nearer POIs that mention it', query => {
    const pois = [createPoi('Hamburg Road Bridge', 'bridge', ORIGIN)];

    expect(searchNames({ pois, settlements: [createTown('Hamburg', 90_000)] }, query)[0]).toBe('Hamburg');
  });

  it('does not promote a distant town that is named like a POI type', () => {
    const model = { pois: [createPoi('Quay', 'marina', ORIGIN)], settlements: [createTown('Marina', 2_000_000)] };

    expect(searchNames(model, 'marina')).toEqual(['Quay', 'Marina']);
  });

  it.each(['lock', 'Schleuse'])('finds an unnamed POI by its type word %s', query => {
    const places = createPlaces({ pois: [createPoi('7', 'lock', ORIGIN, { name: null })] });

    expect(searchPlaces(places, query, ORIGIN)).toMatchObject([{ kind: 'lock', name: null, poiId: '7' }]);
  });

  it('lists a waterway once, at its nearest part', () => {
    const waters = [
      createWater('Eider', [getPosition(90_000), getPosition(50_000)]),
      createWater('Eider', [getPosition(50_000), getPosition(10_000)]),
    ];

    expect(searchPlaces(createPlaces({ waters }), 'eider', ORIGIN)).toMatchObject([
      { kind: 'waterway', position: { lon: expect.closeTo(getPosition(10_000).lon, 5) } },
    ]);
  });

  it('keeps towns that share a name apart', () => {
    const settlements = [createTown('Neustadt', 1000), createTown('Neustadt', 80_000)];

    expect(searchNames({ settlements }, 'neustadt')).toEqual(['Neustadt', 'Neustadt']);
  });

  it('names the locality of a POI', () => {
    const places = createPlaces({ pois: [createPoi('Quay', 'berth', ORIGIN)], settlements: [createTown('Plön', 900)] });

    expect(searchPlaces(places, 'quay', ORIGIN)[0].locality).toBe('Plön');
  });

  it('answers coordinates with their position and locality', () => {
    const places = createPlaces({ settlements: [createTown('Plön', 900)] });

    expect(searchPlaces(places, '54°00′ N 10°00′ E', getPosition(9000))).toMatchObject([
      { kind: 'coordinates', position: ORIGIN, locality: 'Plön' },
    ]);
  });

  it('returns at most 20 results', () => {
    const pois = Array.from({ length: 30 }, (_, index) => createPoi(`Quay ${index}`, 'berth', getPosition(index)));

    expect(searchNames({ pois }, 'quay')).toHaveLength(20);
  });

  it('finds nothing in an empty network', () => {
    expect(searchNames({}, 'kiel')).toEqual([]);
  });
});
