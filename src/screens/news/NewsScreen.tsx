import { getRouteLine } from '@keelway/domain/geo';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CachedCopyBadge } from '../../components/CachedCopyBadge';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { useNewsList } from '../../hooks/queries/useNews';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePlannedRouteStore } from '../../stores/plannedRouteStore';
import { createStyles } from '../../theme';
import { listNewsItems } from './newsItems';
import { NewsRow } from './NewsRow';
import { createRouteProximityTest } from './routeProximity';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useCurrentTimeMs();
  const query = useNewsList();
  const refreshProps = usePullToRefresh(query.refetch);
  const encodedGeometry = usePlannedRouteStore(({ route }) => route?.response.encodedGeometry ?? '');
  const isOnPlannedRoute = useMemo(
    () => createRouteProximityTest(getRouteLine(encodedGeometry).points),
    [encodedGeometry],
  );
  const items = listNewsItems(query.data?.pages.flatMap(page => page.notices) ?? [], nowMs);
  const refetch = (): void => void query.refetch();

  if (query.isPending) {
    return (
      <Screen>
        <SkeletonCard />
        <SkeletonCard />
        <SkeletonCard />
      </Screen>
    );
  }
  if (items.length === 0) {
    return (
      <Screen>
        {query.isError ? (
          <ErrorState title={t('news.loadError')} error={query.error} onRetry={refetch} isRetrying={query.isFetching} />
        ) : (
          <EmptyState
            icon="newspaper-variant-outline"
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
            action={{
              label: t('news.refresh'),
              icon: 'refresh',
              variant: 'secondary',
              onPress: refetch,
              isLoading: query.isFetching,
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <FlashList
        {...refreshProps}
        data={items}
        keyExtractor={item => item.notice.id}
        renderItem={({ item }) => <NewsRow {...item} isOnPlannedRoute={isOnPlannedRoute(item.notice)} nowMs={nowMs} />}
        contentContainerStyle={styles.list}
        // By default, FlashList inserts newer notices above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<CachedCopyBadge query={query} style={styles.header} />}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="text"
              label={t('news.loadMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { marginTop: spacing.lg },
}));
