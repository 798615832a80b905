import { newsEndpoint, publishNoticeEndpoint } from '@keelway/domain/notice';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { listNews, publishNotices, readNotice } from './noticeStore';

const MAX_PUBLISH_BODY_BYTES = 4 * 1024 * 1024;

export function createNoticeFunctions({ getFirestore, getNowMs }: Dependencies): Record<string, HttpsFunction> {
  return {
    [newsEndpoint.name]: createCallable({
      endpoint: newsEndpoint,
      accessLevel: 'guest',
      maxCallsPerMinute: 60,
      handleRequest: async ({ noticeId, cursor }) => {
        const firestore = await getFirestore();
        if (noticeId !== undefined) {
          return { notices: [await readNotice(firestore, noticeId)], nextCursor: null };
        }
        return listNews(firestore, getNowMs(), cursor);
      },
    }),
    [publishNoticeEndpoint.name]: createCallable({
      endpoint: publishNoticeEndpoint,
      accessLevel: 'editor',
      maxBodyBytes: MAX_PUBLISH_BODY_BYTES,
      handleRequest: async ({ notices }) => {
        await publishNotices(await getFirestore(), notices, getNowMs());
        return { publishedCount: notices.length };
      },
    }),
  };
}
