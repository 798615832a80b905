import fc from 'fast-check';

import { decodeAisBatch } from '../nmea';
import { createSentence, encodeName, encodePosition, getPayload } from './sentences';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

function decodeReports(text: string) {
  return decodeAisBatch(text, NOW_MS).reports;
}

function splitMessage(sentence: string, sequenceId: number, channel: string) {
  const payload = getPayload(sentence);
  return [
    createSentence(`2,1,${sequenceId},${channel},${payload.slice(0, 24)},0`),
    createSentence(`2,2,${sequenceId},${channel},${payload.slice(24)},2`),
  ];
}

test.each([1, 2, 3, 18])('decodes a position of type %d', aistype => {
  expect(decodeReports(encodePosition({ aistype }))).toEqual([
    {
      mmsi: '211000001',
      lat: 54.25,
      lon: 10.25,
      sogKn: 6.5,
      cogDeg: 90,
      headingDeg: 88,
      receivedAt: '2027-06-01T12:00:00.000Z',
    },
  ]);
});

test('pads the MMSI to nine digits', () => {
  expect(decodeReports(encodePosition({ mmsi: 2111240 }))[0].mmsi).toBe('002111240');
});

test('reports a speed, course and heading that are not available as unknown', () => {
  expect(decodeReports(encodePosition({ sog: 102.35, cog: 360, hdg: 511 }))).toMatchObject([
    { sogKn: null, cogDeg: null, headingDeg: null },
  ]);
});

test.each([{ lon: 181 }, { lat: 91 }, { lat: -95 }])('skips a report with %j', fields => {
  expect(decodeReports(encodePosition(fields))).toEqual([]);
});

test('skips a sentence with a wrong checksum', () => {
  expect(decodeReports(encodePosition().replace(',A,', ',B,'))).toEqual([]);
});

test('skips a payload that ends before its fields do', () => {
  expect(decodeReports(createSentence(`1,1,,A,${getPayload(encodePosition()).slice(0, 15)},0`))).toEqual([]);
});

test('keeps the sentences before the end of a truncated batch', () => {
  expect(decodeReports(`${encodePosition()}\r\n${encodePosition().slice(0, 30)}`)).toHaveLength(1);
});

test('finds sentences inside a JSON envelope', () => {
  expect(decodeReports(JSON.stringify({ msgs: [{ nmea: [encodePosition()] }] }))).toHaveLength(1);
});

test('joins interleaved fragments by channel and sequence id', () => {
  const messages = [
    splitMessage(encodeName('NORDLICHT', 211000001), 1, 'A'),
    splitMessage(encodeName('SEESTERN', 211000002), 1, 'B'),
    splitMessage(encodeName('WINDSBRAUT', 211000003), 2, 'A'),
  ];
  const text = [0, 1].flatMap(fragmentIndex => messages.map(fragments => fragments[fragmentIndex])).join('\n');

  expect(Object.fromEntries(decodeAisBatch(text, NOW_MS).nameByMmsi)).toEqual({
    211000001: 'NORDLICHT',
    211000002: 'SEESTERN',
    211000003: 'WINDSBRAUT',
  });
});

test("dates a report by its tag block's time", () => {
  const text = `\\s:station,c:${NOW_MS / 1000 - 240}*00\\${encodePosition()}`;

  expect(decodeReports(text)[0].receivedAt).toBe('2027-06-01T11:56:00.000Z');
});

test('never dates a report in the future', () => {
  const text = `\\c:${NOW_MS / 1000 + 3600}*00\\${encodePosition()}`;

  expect(decodeReports(text)[0].receivedAt).toBe('2027-06-01T12:00:00.000Z');
});

test('no payload makes a batch fail', () => {
  const fieldsArbitrary = fc.stringMatching(/^[0-2],[0-2],1?,A,[0-W`-w]{1,80},0$/);

  fc.assert(
    fc.property(fc.array(fieldsArbitrary), fields => {
      expect(() => decodeReports(fields.map(createSentence).join('\n'))).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
