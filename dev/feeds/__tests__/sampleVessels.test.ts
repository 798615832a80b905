import { getDistanceM } from '@keelway/domain/geo';

import { decodeAisBatch } from '../../../functions/src/feeds/nmea';
import { encodeSampleVessels } from '../sampleVessels';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

function decodeVessels(timeMs: number) {
  return decodeAisBatch(encodeSampleVessels(timeMs), timeMs);
}

test('the real decoder reads a name for every sample vessel', () => {
  const { reports, nameByMmsi } = decodeVessels(NOW_MS);

  expect(reports.length).toBeGreaterThan(20);
  expect(reports.map(report => report.mmsi)).toEqual([...nameByMmsi.keys()]);
});

test('a sample vessel moves at its reported speed', () => {
  const [earlier, later] = [NOW_MS, NOW_MS + 10_000].map(timeMs => decodeVessels(timeMs).reports[0]);

  expect(((getDistanceM(earlier, later) / 10) * 3600) / 1852).toBeCloseTo(Number(earlier.sogKn), 0);
});
