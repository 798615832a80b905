import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChartAccess } from '../../hooks/queries/useChartAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMapLayerStore } from '../../stores/mapLayerStore';
import { joinLabels } from '../../utils/placeLabels';
import { Row } from '../Stack';
import { MapLabel } from './MapLabel';
import { SampleDataLabel } from './SampleDataLabel';

interface MapCreditsProps {
  /** False beside a route's legend, which has its own. */
  hasSampleLabel?: boolean;
}

/** The credits of the network's data, and what the skipper must know about its state. */
export function MapCredits({ hasSampleLabel = true }: MapCreditsProps): ReactElement {
  const { t } = useTranslation();
  const { data, isError } = useChartAccess();
  const isChartVisible = useMapLayerStore(layers => layers.isChartVisible);
  const isOnline = useIsOnline();
  return (
    <Row gap="xs" isWrapping style={styles.labels}>
      {isChartVisible && (isError || !isOnline) && <MapLabel text={t('layers.chartUnavailable')} color="warning" />}
      {hasSampleLabel && data?.isSampleData && <SampleDataLabel />}
      {data && <MapLabel text={joinLabels(data.credits)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { maxWidth: '100%', pointerEvents: 'none' } });
