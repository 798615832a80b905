import { parseCoordinates } from '../coordinateParser';

describe('parseCoordinates', () => {
  it.each([
    ['54.325, 10.15', 54.325, 10.15],
    ['54.325,10.15', 54.325, 10.15],
    ['  54.325\t10.15\r\n', 54.325, 10.15],
    ['(54.325, 10.15)', 54.325, 10.15],
    ['54,325 10,15', 54.325, 10.15],
    ['54,325; 10,15', 54.325, 10.15],
    ['54,325, 10,15', 54.325, 10.15],
    ['54,325,10,15', 54.325, 10.15],
    ['54,10', 54, 10],
    ['44.9, −66.98', 44.9, -66.98],
    ['54.325°N 10.15°E', 54.325, 10.15],
    ['54°19.50′ N, 10°09.00′ E', 54.325, 10.15],
    ["n 54° 19,5' o 010° 09'", 54.325, 10.15],
    ['54 19.5 10 9', 54.325, 10.15],
    ['54°19\'30"N 10°09\'00"E', 54.325, 10.15],
    ["66°30'W 44°54'N", 44.9, -66.5],
    ["51°30', -0°06'", 51.5, -0.1],
  ])('reads %j', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
  });

  it.each([
    ['a name', 'Kiel'],
    ['a name made of hemisphere letters', 'Sons'],
    ['a name with numbers', 'Lock 12 14'],
    ['a single number', '54.3'],
    ['empty text', ''],
    ['a latitude above 90', '91, 10'],
    ['a longitude above 180', '54, 181'],
    ['60 minutes', "54°60'N 10°00'E"],
    ['two latitudes', '54N 10N'],
    ['a minus sign with a hemisphere', '-54N 10E'],
    ['minutes after fractional degrees', '54.5 19 10.2 9'],
    ['three angles', '54.1, 10.2, 12.3'],
  ])('rejects %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
