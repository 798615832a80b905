import { getUtcOffsetMin, type Interval, MS_PER_DAY, MS_PER_MINUTE, type UtcOffsetPeriods } from '@keelway/domain/time';

/** Every UTC offset in use is a multiple of this. */
const OFFSET_GRANULARITY_MS = 15 * MS_PER_MINUTE;
const MAX_GRID_STEP_COUNT = 4;
const GRID_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100];

export interface ChartSample {
  timeMs: number;
  /** Null leaves a gap. */
  value: number | null;
}

interface ChartPoint {
  x: number;
  y: number;
}

interface TimeTick {
  timeMs: number;
  offsetMin: number;
  isMidnight: boolean;
}

/** Returns the linear function that maps `from[0]` to `to[0]` and `from[1]` to `to[1]`. */
export function createScale(from: [number, number], to: [number, number]): (value: number) => number {
  return value => to[0] + ((value - from[0]) / (from[1] - from[0])) * (to[1] - to[0]);
}

/** Returns round grid values from 0 to at least `maxValue`. */
export function listGridValues(maxValue: number): number[] {
  const step = GRID_STEPS.find(candidate => candidate * MAX_GRID_STEP_COUNT >= maxValue) ?? maxValue;
  return Array.from({ length: Math.max(2, Math.ceil(maxValue / step)) + 1 }, (_, index) => index * step);
}

/** Lists the local midnights and noons in `period`. A day with a daylight-saving change has 23 or 25 hours. */
export function listTimeTicks(period: Interval, utcOffsets: UtcOffsetPeriods): TimeTick[] {
  const ticks: TimeTick[] = [];
  const firstMs = Math.ceil(period.startMs / OFFSET_GRANULARITY_MS) * OFFSET_GRANULARITY_MS;
  for (let timeMs = firstMs; timeMs < period.endMs; timeMs += OFFSET_GRANULARITY_MS) {
    const offsetMin = getUtcOffsetMin(utcOffsets, timeMs);
    const timeOfDayMs = (timeMs + offsetMin * MS_PER_MINUTE) % MS_PER_DAY;
    if (timeOfDayMs % (MS_PER_DAY / 2) === 0) {
      ticks.push({ timeMs, offsetMin, isMidnight: timeOfDayMs === 0 });
    }
  }
  return ticks;
}

/** Projects `samples` to runs of points, split where a value is unknown. */
export function projectRuns(
  samples: readonly ChartSample[],
  getX: (timeMs: number) => number,
  getY: (value: number) => number,
): ChartPoint[][] {
  const runs: ChartPoint[][] = [[]];
  for (const { timeMs, value } of samples) {
    if (value === null) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push({ x: getX(timeMs), y: getY(value) });
    }
  }
  return runs.filter(run => run.length > 0);
}

export function createLinePath(run: readonly ChartPoint[]): string {
  return `M${run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createAreaPath(run: readonly ChartPoint[], baselineY: number): string {
  return `${createLinePath(run)}V${baselineY}H${run[0].x.toFixed(1)}Z`;
}
