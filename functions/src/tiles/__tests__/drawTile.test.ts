import { getBounds, getTileBounds, listTiles } from '@keelway/domain/geo';
import { Chart } from '@keelway/router/places';
import { Resvg } from '@resvg/resvg-js';

import {
  createPoi,
  getPosition,
  ORIGIN,
  writeNetwork,
} from '../../../../packages/router/src/places/__tests__/placesFixture';
import { drawTile } from '../drawTile';
import { PALETTES } from '../palettes';
import { createTileRenderer } from '../tileRenderer';

const BUOY = {
  kind: 'buoy',
  position: ORIGIN,
  name: null,
  colours: ['red'],
  shape: null,
  category: null,
  isLit: false,
};
const toCoordinates = positions => positions.map(({ lat, lon }) => [lon, lat]);
const getRequest = (zoom: number) => ({ ...listTiles(getBounds([ORIGIN]), zoom)[0], paletteName: 'light' });
const drawModel = (model, request = getRequest(14)) => drawTile(new Chart(writeNetwork(model)), request);

/** Returns the distinct opaque colours in the rendered `svg`, as #RRGGBB. */
function listColours(svg: string) {
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false }, fitTo: { mode: 'zoom', value: 2 } }).render();
  const colours = pixels.toString('hex').toUpperCase().match(/.{8}/g);
  return [...new Set(colours)].filter(colour => colour.endsWith('FF')).map(colour => `#${colour.slice(0, 6)}`);
}

describe('drawTile', () => {
  it('paints a buoy in its colours', () => {
    const colours = listColours(drawModel({ seamarks: [{ ...BUOY, colours: ['green', 'yellow'] }] }));

    expect(colours).toEqual(
      expect.arrayContaining(['green', 'yellow'].map(name => PALETTES.light.seamarkColours.get(name))),
    );
  });

  it('paints a lock POI', () => {
    expect(listColours(drawModel({ pois: [createPoi('1', 'lock', ORIGIN)] }))).toContain(PALETTES.light.lock);
  });

  it('paints a hazard', () => {
    expect(listColours(drawModel({ seamarks: [{ ...BUOY, kind: 'hazard' }] }))).toContain(PALETTES.light.hazard);
  });

  it('draws a fairway that crosses the tile without a vertex in it', () => {
    const paths = [toCoordinates([getPosition(-5000), getPosition(5000)])];

    expect(drawModel({ chartShapes: [{ kind: 'fairwayLine', name: null, paths }] })).toContain(PALETTES.light.fairway);
  });

  it('fills a tile that lies wholly inside a restricted area', () => {
    const corners = [getPosition(-9000, -9000), getPosition(9000, -9000), getPosition(0, 9000)];
    const chartShapes = [{ kind: 'restrictedArea', name: null, paths: [toCoordinates([...corners, corners[0]])] }];

    expect(drawModel({ chartShapes }, getRequest(20))).toContain(`fill="${PALETTES.light.restriction}"`);
  });

  it('draws a symbol on a tile border in both tiles', () => {
    const request = getRequest(12);
    const seamarks = [{ ...BUOY, position: { lat: ORIGIN.lat, lon: getTileBounds(request).east - 1e-5 } }];

    expect(drawModel({ seamarks }, { ...request, x: request.x + 1 })).not.toBeNull();
  });

  it('omits buoys from an overview', () => {
    expect(drawModel({ seamarks: [BUOY] }, getRequest(9))).toBeNull();
  });

  it('writes a name with markup, quotes and braces as text', () => {
    const svg = drawModel({ seamarks: [{ ...BUOY, name: `</text><g>"A"&'{{b}}'` }] });

    expect(svg).toContain('>&#60;/text&#62;&#60;g&#62;&#34;A&#34;&#38;&#39;{{b}}&#39;</text>');
  });
});

describe('createTileRenderer', () => {
  const renderBuoy = (name: string | null) =>
    createTileRenderer(writeNetwork({ seamarks: [{ ...BUOY, name }] }))(getRequest(14));

  it.each(['Kiel 1', '<b>"&{{x}}', 'A\u0000\u000b\ud800B'])('renders the label %j', name => {
    expect(renderBuoy(name).equals(renderBuoy(null))).toBe(false);
  });
});
