import type { BoatProfile } from '../boat';
import type { LimitationCode, Notice } from '../notice';
import { checkDimension, type Dimension, type Verdict, type Violation } from './verdict';

const DIMENSIONS_BY_CODE: Partial<Record<LimitationCode, Dimension>> = {
  CLEHEI: 'height',
  CLEWID: 'width',
  AVADEP: 'depth',
  AVALEN: 'length',
};

const CLOSED_BY_NOTICE: Violation = { code: 'CLOSED', reason: 'notice', required: null, available: null };

export interface NoticeVerdict extends Verdict {
  /** The height that the notice leaves, if it gives one. */
  clearanceM: number | null;
}

/** Returns a notice's effect while it is valid. `mustOperate` is true at a lock, and at a bridge that must open. */
export function assessNotice(
  { limitationCode, valueM }: Pick<Notice, 'limitationCode' | 'valueM'>,
  boat: BoatProfile,
  mustOperate: boolean,
): NoticeVerdict {
  const dimension = limitationCode === null ? undefined : DIMENSIONS_BY_CODE[limitationCode];
  if (dimension === undefined) {
    const isClosed = limitationCode === 'OBSTRU' || (limitationCode === 'NOSERV' && mustOperate);
    return { violations: isClosed ? [CLOSED_BY_NOTICE] : [], gaps: [], clearanceM: null };
  }
  const violations: Violation[] = [];
  checkDimension(violations, boat, dimension, valueM);
  return {
    violations,
    gaps: valueM === null ? ['noticeLimit'] : [],
    clearanceM: dimension === 'height' ? valueM : null,
  };
}
