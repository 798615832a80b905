import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { createStyles } from '../theme';
import { CachedCopyBadge } from './CachedCopyBadge';
import { ErrorState } from './EmptyState';
import { Skeleton, SkeletonCard } from './Skeleton';
import { Column, Row } from './Stack';

const THUMBNAIL_SIZE = 80;

interface AccountListProps<Item> {
  /** Disabled for a guest, who sees `emptyState`. */
  query: UseQueryResult<unknown>;
  /** Undefined until the query has data. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  errorTitle: string;
  footer?: ReactElement | null;
}

function ItemSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

function ItemSkeleton(): ReactElement {
  return (
    <SkeletonCard>
      <Row gap="md">
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        <Column gap="md" isFlexible>
          <Skeleton width="60%" />
          <Skeleton width="90%" />
          <Skeleton width="40%" />
        </Column>
      </Row>
    </SkeletonCard>
  );
}

/** A list of an account's records as cards, with its loading, error, empty and offline states. */
export function AccountList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  errorTitle,
  footer,
}: AccountListProps<Item>): ReactElement {
  const styles = useStyles();
  const { refreshing, onRefresh } = usePullToRefresh(query.refetch);

  function renderPlaceholder(): ReactNode {
    if (items || !query.isEnabled) {
      return emptyState;
    }
    return query.isError ? (
      <ErrorState title={errorTitle} error={query.error} onRetry={onRefresh} isRetrying={refreshing} />
    ) : (
      [0, 1, 2].map(index => <ItemSkeleton key={index} />)
    );
  }

  if (!items?.length) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        <CachedCopyBadge query={query} />
        {renderPlaceholder()}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={<CachedCopyBadge query={query} style={styles.header} />}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.lg },
  placeholder: { flexGrow: 1, gap: spacing.md },
  separator: { height: spacing.md },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
}));
