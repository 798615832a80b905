import { getTideState, type TidePrediction } from '..';

const PREDICTION = {
  curve: [
    { timeMs: 0, heightM: 1 },
    { timeMs: 100, heightM: 3 },
    { timeMs: 200, heightM: 2 },
  ],
  extremes: [
    { timeMs: 120, heightM: 3.1, type: 'high' },
    { timeMs: 300, heightM: 0.5, type: 'low' },
  ],
} as TidePrediction;

test('the height is interpolated between samples', () => {
  expect(getTideState(PREDICTION, 25)?.heightM).toBe(1.5);
});

test('the tide rises until high water, also between two falling samples', () => {
  expect([110, 130].map(timeMs => getTideState(PREDICTION, timeMs)?.isRising)).toEqual([true, false]);
});

test.each([-1, 201])('there is no state at %d, outside the prediction', timeMs => {
  expect(getTideState(PREDICTION, timeMs)).toBeNull();
});
