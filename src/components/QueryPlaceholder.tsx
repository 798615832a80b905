import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from './Card';
import { ErrorState } from './EmptyState';
import { SkeletonCard } from './Skeleton';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  errorTitle: string;
}

/** The card that stands for a query without data: a skeleton, or the error with a retry. */
export function QueryPlaceholder({
  query: { error, isFetching, refetch },
  errorTitle,
}: QueryPlaceholderProps): ReactElement {
  return error ? (
    <Card>
      <ErrorState title={errorTitle} error={error} onRetry={() => void refetch()} isRetrying={isFetching} />
    </Card>
  ) : (
    <SkeletonCard />
  );
}
