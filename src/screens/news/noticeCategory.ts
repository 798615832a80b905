import { hasLimitationCode, type Notice } from '@keelway/domain/notice';

import type { Tone } from '../../theme';

interface NoticeCategory {
  key: 'closure' | 'restriction' | 'information';
  tone: Tone;
}

export function getNoticeCategory(notice: Notice): NoticeCategory {
  if (notice.limitationCode === 'OBSTRU') {
    return { key: 'closure', tone: 'danger' };
  }
  if (notice.limitationCode === null || hasLimitationCode(notice, ['CAUTIO', 'NOLIM'])) {
    return { key: 'information', tone: 'info' };
  }
  return { key: 'restriction', tone: 'warning' };
}
