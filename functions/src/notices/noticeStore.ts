import { ApiError, type ResponseOf } from '@keelway/domain/api';
import {
  getNoticeValidity,
  hasLimitationCode,
  NEWS_MAX_AGE_MS,
  type newsEndpoint,
  type Notice,
  type NoticeDraft,
  noticeSchema,
  ROUTING_LIMITATION_CODES,
} from '@keelway/domain/notice';
import { parseDocument, toDocument } from '@keelway/domain/storage';
import { formatInstant } from '@keelway/domain/time';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

const NOTICES_COLLECTION = 'notices';
const NEWS_PAGE_SIZE = 50;

/** Adds the two numeric fields that the queries filter by. */
function toNoticeDocument(notice: Notice): object {
  const validUntilMs = Math.min(getNoticeValidity(notice).endMs, Number.MAX_SAFE_INTEGER);
  return toDocument({
    ...notice,
    publishedAtMs: Date.parse(notice.publishedAt),
    affectsRoutingUntilMs: hasLimitationCode(notice, ROUTING_LIMITATION_CODES) ? validUntilMs : null,
  });
}

function parseNotice(snapshot: DocumentSnapshot): Notice {
  return parseDocument(noticeSchema, snapshot.data());
}

/** Writes all `drafts` or none. A draft replaces the notice with its id. */
export async function publishNotices(
  firestore: Firestore,
  drafts: readonly NoticeDraft[],
  nowMs: number,
): Promise<void> {
  const batch = firestore.batch();
  for (const draft of drafts) {
    const notice = { ...draft, publishedAt: draft.publishedAt ?? formatInstant(nowMs) };
    batch.set(firestore.collection(NOTICES_COLLECTION).doc(notice.id), toNoticeDocument(notice));
  }
  await batch.commit();
}

async function getNoticeSnapshot(firestore: Firestore, noticeId: string): Promise<DocumentSnapshot> {
  const snapshot = await firestore.collection(NOTICES_COLLECTION).doc(noticeId).get();
  if (!snapshot.exists) {
    throw new ApiError('NOT_FOUND', `No notice has the id ${noticeId}`);
  }
  return snapshot;
}

export async function readNotice(firestore: Firestore, noticeId: string): Promise<Notice> {
  return parseNotice(await getNoticeSnapshot(firestore, noticeId));
}

/** Lists the notices of the last 30 days, newest first; `cursor` is the id of the previous page's last notice. */
export async function listNews(
  firestore: Firestore,
  nowMs: number,
  cursor?: string,
): Promise<ResponseOf<typeof newsEndpoint>> {
  const recentNews = firestore
    .collection(NOTICES_COLLECTION)
    .where('publishedAtMs', '>=', nowMs - NEWS_MAX_AGE_MS)
    .where('publishedAtMs', '<=', nowMs)
    .orderBy('publishedAtMs', 'desc');
  const query = cursor === undefined ? recentNews : recentNews.startAfter(await getNoticeSnapshot(firestore, cursor));
  const { docs } = await query.limit(NEWS_PAGE_SIZE + 1).get();
  const notices = docs.slice(0, NEWS_PAGE_SIZE).map(parseNotice);
  return { notices, nextCursor: docs.length > NEWS_PAGE_SIZE ? notices[NEWS_PAGE_SIZE - 1].id : null };
}

/** Lists the notices that close or limit something at or after `fromMs`, however long ago they were published. */
export async function listRoutingNotices(firestore: Firestore, fromMs: number): Promise<Notice[]> {
  const { docs } = await firestore.collection(NOTICES_COLLECTION).where('affectsRoutingUntilMs', '>', fromMs).get();
  return docs.map(parseNotice);
}
