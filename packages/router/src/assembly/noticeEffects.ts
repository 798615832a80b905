import type { BoatProfile } from '@keelway/domain/boat';
import { assessNotice, type NoticeVerdict } from '@keelway/domain/navigability';
import { getNoticeValidity, type Notice } from '@keelway/domain/notice';
import type { Closure, RouteSegment } from '@keelway/domain/route';

/** What a notice does to this boat at one structure or segment while it is valid. */
export interface NoticeEffect {
  notice: Notice;
  verdict: NoticeVerdict;
}

/** Returns the notice's effect, or nothing if it does not concern the boat. */
export function listNoticeEffect(notice: Notice, boat: BoatProfile, mustOperate: boolean): NoticeEffect[] {
  const verdict = assessNotice(notice, boat, mustOperate);
  const hasEffect = verdict.violations.length > 0 || verdict.gaps.length > 0 || verdict.clearanceM !== null;
  return hasEffect ? [{ notice, verdict }] : [];
}

function getPeriod({ notice }: NoticeEffect): Closure {
  return { ...getNoticeValidity(notice), noticeId: notice.id };
}

/** A period without an end has `endMs` Infinity, until the response clips it to the schedule window. */
export function getNoticePeriods(effects: readonly NoticeEffect[]): Pick<RouteSegment, 'closures' | 'restrictions'> {
  return {
    closures: effects.filter(effect => effect.verdict.violations.length > 0).map(getPeriod),
    restrictions: effects.filter(effect => effect.verdict.violations.length === 0).map(getPeriod),
  };
}
