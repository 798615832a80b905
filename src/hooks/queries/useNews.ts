import type { ResponseOf } from '@keelway/domain/api';
import { newsEndpoint } from '@keelway/domain/notice';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { useServices } from '../../services/ServicesContext';
import { useEndpointQuery } from './useEndpointQuery';

type NewsPage = ResponseOf<typeof newsEndpoint>;

const NEWS_LIST_KEY = [newsEndpoint.name, 'list'];

export function useNewsList(): UseInfiniteQueryResult<InfiniteData<NewsPage>> {
  const { api } = useServices().backend;
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: NEWS_LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.call(newsEndpoint, pageParam === null ? {} : { cursor: pageParam }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

/** Reads one notice of any age. A notice from the cached list opens at once, also offline. */
export function useNotice(noticeId: string): UseQueryResult<NewsPage> {
  const listState = useQueryClient().getQueryState<InfiniteData<NewsPage>>(NEWS_LIST_KEY);
  const listedNotice = listState?.data?.pages.flatMap(page => page.notices).find(notice => notice.id === noticeId);
  return useEndpointQuery(
    newsEndpoint,
    { noticeId },
    {
      ...PERSISTED_QUERY_OPTIONS,
      initialData: listedNotice && { notices: [listedNotice], nextCursor: null },
      initialDataUpdatedAt: listState?.dataUpdatedAt,
    },
  );
}
