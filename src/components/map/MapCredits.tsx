import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChartAccess } from '../../hooks/queries/useChartAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMapLayerStore } from '../../stores/mapLayerStore';
import { joinLabels } from '../../utils/placeLabels';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { MapLabel } from './MapLabel';

interface MapCreditsProps {
  /** Whether the shown route comes from sample data. Defaults to the state of the server's network. */
  isSampleData?: boolean;
}

/** The credits of the network's data, and what the skipper must know about its state. */
export function MapCredits({ isSampleData }: MapCreditsProps): ReactElement {
  const { t } = useTranslation();
  const { data, isError } = useChartAccess();
  const isChartVisible = useMapLayerStore(layers => layers.isChartVisible);
  const isOnline = useIsOnline();
  return (
    <Row gap="xxs" isWrapping style={styles.labels}>
      {isChartVisible && (isError || !isOnline) && <MapLabel text={t('layers.chartUnavailable')} color="warning" />}
      {(isSampleData ?? data?.isSampleData) && (
        <MapLabel
          text={t('map.sampleData')}
          color="warning"
          leading={<Icon name="alert" size="badge" color="warning" />}
        />
      )}
      {data && <MapLabel text={joinLabels(data.credits)} variant="attribution" />}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { maxWidth: '100%', pointerEvents: 'none' } });
