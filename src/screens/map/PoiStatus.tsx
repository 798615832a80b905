import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { CachedCopyBadge } from '../../components/CachedCopyBadge';
import { Touchable } from '../../components/Touchable';
import type { useAreaPois } from '../../hooks/queries/useAreaPois';
import { createStyles } from '../../theme';

/** Says when the markers are incomplete or come from the cache; otherwise renders nothing. */
export function PoiStatus({ query }: { query: ReturnType<typeof useAreaPois> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {query.isIncomplete && (
        <Touchable accessibilityHint={t('common.retry')} onPress={query.refetch} style={styles.retry}>
          <Badge tone="danger" icon="refresh" label={t('poi.loadFailed')} />
        </Touchable>
      )}
      <CachedCopyBadge query={query} />
    </>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  retry: { minHeight: sizes.minTouchTarget, flexDirection: 'row', alignItems: 'flex-end' },
}));
