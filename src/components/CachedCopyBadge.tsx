import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs';
import { useFormat } from '../hooks/useFormat';
import { useIsOnline } from '../hooks/useIsOnline';
import { Badge } from './Badge';
import { Row } from './Stack';

interface CachedCopyBadgeProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isError'>;
  style?: StyleProp<ViewStyle>;
}

/** States the age of a query's data while it cannot be refreshed; otherwise renders nothing. */
export function CachedCopyBadge({ query, style }: CachedCopyBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const nowMs = useCurrentTimeMs();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.isError)) {
    return null;
  }
  return (
    <Row style={style}>
      <Badge
        tone="warning"
        icon="history"
        label={t('common.cachedCopy', { age: formatAge(nowMs - query.dataUpdatedAt) })}
      />
    </Row>
  );
}
