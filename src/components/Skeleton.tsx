import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { useTheme } from '../theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}

/** A placeholder bar for content that is loading. */
export function Skeleton({ width = '100%', height = 16, isRound = false }: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: isRound ? radii.pill : radii.badge, backgroundColor: colors.skeleton }}
    />
  );
}

/** A card of placeholder bars, announced as loading. Without children it has three lines. */
export function SkeletonCard({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card isPadded>
        {children ?? (
          <>
            <Skeleton width="45%" />
            <Skeleton width="85%" />
            <Skeleton width="60%" />
          </>
        )}
      </Card>
    </View>
  );
}
