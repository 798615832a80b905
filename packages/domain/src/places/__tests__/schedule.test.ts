import { MS_PER_HOUR } from '../../time';
import { getDaySchedule } from '../schedule';

const createInterval = (startHour: number, endHour: number) => ({
  startMs: startHour * MS_PER_HOUR,
  endMs: endHour * MS_PER_HOUR,
});
const getDayAt = (hour: number, openIntervals) =>
  getDaySchedule({ days: [createInterval(0, 24), createInterval(24, 48)], openIntervals }, hour * MS_PER_HOUR);

describe('getDaySchedule', () => {
  const openIntervals = [createInterval(9, 12), createInterval(22, 26)];

  it('is open from the first instant of an interval until its end', () => {
    expect(getDayAt(9, openIntervals)).toMatchObject({ isOpen: true, nextChangeMs: 12 * MS_PER_HOUR });
  });

  it('is closed from the end of an interval until the next one', () => {
    expect(getDayAt(12, openIntervals)).toMatchObject({ isOpen: false, nextChangeMs: 22 * MS_PER_HOUR });
  });

  it('splits an interval at midnight', () => {
    expect(getDayAt(30, openIntervals).openIntervals).toEqual([createInterval(24, 26)]);
  });

  it('does not take the end of the schedule for a closing time', () => {
    expect(getDayAt(9, [createInterval(0, 48)])).toMatchObject({ isOpen: true, nextChangeMs: null });
  });

  it('is null after the last day of a cached schedule', () => {
    expect(getDayAt(48, openIntervals)).toBeNull();
  });
});
