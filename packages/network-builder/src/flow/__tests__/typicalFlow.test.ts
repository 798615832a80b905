import { createReader } from '../../__tests__/fixtures';
import { readLineAttributes } from '../../tags/lineTags';
import { ESTIMATE } from '../River';
import { applyTypicalFlow, RIVERS } from '../typicalFlow';

const [BOPPARD, SANKT_GOAR, BINGEN, BONN, COLOGNE] = [
  [7.6, 50.23],
  [7.71, 50.15],
  [7.86, 49.99],
  [7.11, 50.74],
  [6.98, 50.92],
];

function listFlows(tags, ...coordinates) {
  const reader = createReader({ waterway: 'river', name: 'Rhein', ...tags });
  const parts = applyTypicalFlow(reader, { coordinates, attributes: readLineAttributes(reader) });
  return parts.map(({ attributes: { facts } }) => [facts.flowKmh, facts.flowSource]);
}

test('the table has at least 40 rivers', () => {
  expect(RIVERS.length).toBeGreaterThanOrEqual(40);
});

test('each reach names a source or is an estimate', () => {
  const sources = RIVERS.flatMap(river => river.reaches.map(reach => reach.at(-1)));
  expect(sources.filter(source => source !== ESTIMATE && !URL.canParse(source))).toEqual([]);
});

test('no two rivers share a name', () => {
  const names = RIVERS.flatMap(river => river.names);
  expect(new Set(names).size).toBe(names.length);
});

test.each(['Rhein', 'Le Rhin', 'Le Rhin / Rhein', 'RHINE RIVER'])('a river named %s gets its typical flow', name => {
  expect(listFlows({ name }, SANKT_GOAR, BOPPARD)).toEqual([[7, 'typical']]);
});

test('a name matches without its diacritics', () => {
  expect(listFlows({ name: 'Le Rhone' }, [4.83, 45.3], [4.82, 45.2])).toEqual([[3.5, 'typical']]);
});

test('a line is split where the reach changes', () => {
  expect(listFlows({}, SANKT_GOAR, BOPPARD, BONN, COLOGNE)).toEqual([
    [7, 'typical'],
    [6, 'typical'],
  ]);
});

test('a long line that is drawn upstream gets a negative flow', () => {
  expect(listFlows({}, BOPPARD, SANKT_GOAR, BINGEN)).toEqual([[-7, 'typical']]);
});

test.each(['3', '0'])('flow_speed=%s takes precedence', flow => {
  expect(listFlows({ flow_speed: flow }, SANKT_GOAR, BOPPARD)).toEqual([[Number(flow), 'mapped']]);
});

test.each([{ waterway: 'canal' }, { waterway: 'fairway' }, { tidal: 'yes' }, { lock: 'yes' }, { name: 'Alter Rhein' }])(
  'a line with %j gets no flow',
  tags => {
    expect(listFlows(tags, SANKT_GOAR, BOPPARD)).toEqual([[0, 'none']]);
  },
);

test('the Thames in Ontario gets no flow', () => {
  expect(listFlows({ name: 'Thames River' }, [-81.25, 42.98], [-81.3, 42.97])).toEqual([[0, 'none']]);
});

test('the Elbe below the tidal limit gets no flow, also without a tidal tag', () => {
  expect(listFlows({ name: 'Elbe' }, [10.27, 53.426], [10.18, 53.396])).toEqual([[0, 'none']]);
});
