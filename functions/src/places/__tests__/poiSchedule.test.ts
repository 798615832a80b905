import { formatInstant, MS_PER_HOUR } from '@keelway/domain/time';

import { getPoiSchedule } from '../poiSchedule';

const SEATTLE_LOCK = { id: '1', type: 'lock', name: null, lat: 47.6655, lon: -122.397, hours: '09:00-17:00' };
const formatInterval = ({ startMs, endMs }) => [formatInstant(startMs), formatInstant(endMs)];

describe('getPoiSchedule', () => {
  it("starts with today in the POI's time zone, which is not the UTC date", () => {
    const { days } = getPoiSchedule(SEATTLE_LOCK, Date.parse('2027-06-02T03:00:00Z'));

    expect(formatInterval(days[0])).toEqual(['2027-06-01T07:00:00.000Z', '2027-06-02T07:00:00.000Z']);
  });

  it('includes the hours that have already passed today', () => {
    const { openIntervals } = getPoiSchedule(SEATTLE_LOCK, Date.parse('2027-06-02T03:00:00Z'));

    expect(formatInterval(openIntervals[0])).toEqual(['2027-06-01T16:00:00.000Z', '2027-06-02T00:00:00.000Z']);
  });

  it('has a day of 23 hours when daylight saving starts', () => {
    const { days } = getPoiSchedule(SEATTLE_LOCK, Date.parse('2027-03-14T20:00:00Z'));

    expect(days.slice(0, 2).map(day => (day.endMs - day.startMs) / MS_PER_HOUR)).toEqual([23, 24]);
  });

  it.each([undefined, 'ask the keeper'])('is null for the hours %j', hours => {
    expect(getPoiSchedule({ ...SEATTLE_LOCK, hours }, Date.parse('2027-06-02T03:00:00Z'))).toBeNull();
  });
});
