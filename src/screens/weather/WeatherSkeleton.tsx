import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { COMPASS_SIZE } from './WindCompass';

const FIGURE_HEIGHT = 40;
const BAR_HEIGHTS = [48, 60, 74, 82, 68, 52, 40, 34, 42, 58, 78, 92, 76, 56];

export function ChartSkeleton(): ReactElement {
  return (
    <SkeletonCard>
      <Skeleton width="35%" />
      <Row style={styles.bars}>
        {BAR_HEIGHTS.map(height => (
          <Skeleton key={height} width="5%" height={height} />
        ))}
      </Row>
    </SkeletonCard>
  );
}

export function WeatherSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard>
        <Row gap="lg">
          <Column gap="md" isFlexible>
            <Skeleton width="65%" />
            <Skeleton width="45%" height={FIGURE_HEIGHT} />
            <Skeleton width="90%" />
          </Column>
          <Skeleton width={COMPASS_SIZE} height={COMPASS_SIZE} isRound />
        </Row>
        <Skeleton />
      </SkeletonCard>
      <ChartSkeleton />
    </>
  );
}

const styles = StyleSheet.create({ bars: { alignItems: 'flex-end', justifyContent: 'space-between' } });
