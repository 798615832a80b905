import type { Closure, RouteSegment, RouteStructure } from '../route';
import type { RouteTiming, TimeableRoute } from './timeRoute';

/** A closure or restriction that is valid when the boat gets there. */
export interface ActiveNotice {
  period: Closure;
  segmentIndex: number;
  /** Null on a stretch of water. */
  structureIndex: number | null;
  /** When the boat meets it. */
  reachedMs: number;
}

function listValidPeriods(
  { closures, restrictions }: RouteSegment | RouteStructure,
  startMs: number,
  endMs: number,
): Closure[] {
  return closures.concat(restrictions).filter(period => period.startMs <= endMs && period.endMs > startMs);
}

/** Identifies a notice at one location of a route, whatever the time. */
export function getActiveNoticeKey({ period, segmentIndex, structureIndex }: ActiveNotice): string {
  return `${segmentIndex} ${structureIndex} ${period.noticeId}`;
}

/** Lists each notice once for each structure and segment at which it applies. */
export function listActiveNotices(route: TimeableRoute, timing: RouteTiming): ActiveNotice[] {
  const notices = new Map<string, ActiveNotice>();
  function addNotice(notice: ActiveNotice): void {
    notices.set(getActiveNoticeKey(notice), notice);
  }
  for (const { segmentIndex, startMs, endMs } of timing.moves) {
    for (const period of listValidPeriods(route.segments[segmentIndex], startMs, endMs)) {
      const reachedMs = Math.max(startMs, period.startMs);
      addNotice({ period, segmentIndex, structureIndex: null, reachedMs });
    }
  }
  for (const { structureIndex, passageMs } of timing.structures) {
    const structure = route.structures[structureIndex];
    for (const period of listValidPeriods(structure, passageMs, passageMs)) {
      addNotice({ period, segmentIndex: structure.segmentIndex, structureIndex, reachedMs: passageMs });
    }
  }
  return [...notices.values()];
}
