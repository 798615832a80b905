import { isRecentNews, type Notice } from '@keelway/domain/notice';
import { MS_PER_DAY } from '@keelway/domain/time';

const WEEK_MS = 7 * MS_PER_DAY;

export interface NewsItem {
  notice: Notice;
  section: 'thisWeek' | 'earlier';
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

/** Groups `notices`, which are newest first. A cached list ages, so the 30-day limit is applied here too. */
export function listNewsItems(notices: readonly Notice[], nowMs: number): NewsItem[] {
  const recentNotices = notices.filter(notice => isRecentNews(notice, nowMs));
  const sections = recentNotices.map(notice =>
    nowMs - Date.parse(notice.publishedAt) < WEEK_MS ? 'thisWeek' : 'earlier',
  );
  return recentNotices.map((notice, index) => ({
    notice,
    section: sections[index],
    isFirstInSection: sections[index - 1] !== sections[index],
    isLastInSection: sections[index + 1] !== sections[index],
  }));
}
