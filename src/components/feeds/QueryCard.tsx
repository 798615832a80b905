import type { ReactElement, ReactNode } from 'react';

import type { PositionQuery } from '../../hooks/queries/usePositionQuery';
import { CachedCopyBadge } from '../CachedCopyBadge';
import { Card } from '../Card';
import { ErrorState } from '../EmptyState';
import { SkeletonCard } from '../Skeleton';
import { Column } from '../Stack';

interface QueryCardProps<Data> {
  query: PositionQuery<Data>;
  errorTitle: string;
  skeleton?: ReactNode;
  /** Whether the data still covers the present; an expired copy counts as no data. */
  isUsable?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

/** Shows one query's skeleton, its error with a retry, or its data, marked when it is a cached copy. */
export function QueryCard<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonCard />,
  isUsable = () => true,
  children,
}: QueryCardProps<Data>): ReactElement {
  if (query.data !== undefined && isUsable(query.data)) {
    return (
      <Column gap="sm">
        <CachedCopyBadge query={query} />
        {children(query.data)}
      </Column>
    );
  }
  if (query.isFetching || (query.data === undefined && !query.isError)) {
    return <>{skeleton}</>;
  }
  return (
    <Card>
      <ErrorState title={errorTitle} error={query.error} onRetry={() => void query.refetch()} />
    </Card>
  );
}
