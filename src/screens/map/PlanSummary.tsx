import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { WeatherGlance } from '../../components/feeds/WeatherGlance';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePositionDescription } from '../../hooks/queries/usePositionDescription';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectMapCamera, useMapCameraStore } from '../../stores/mapCameraStore';
import { usePlannerStore } from '../../stores/plannerStore';

function getProgressKey(
  hasStart: boolean,
  hasDestination: boolean,
): 'empty' | 'hasStart' | 'hasDestination' | 'complete' {
  if (hasStart) {
    return hasDestination ? 'complete' : 'hasStart';
  }
  return hasDestination ? 'hasDestination' : 'empty';
}

/** The resting content of the map's sheet: the area and its weather or the plan's next step, and the way into the planner. */
export function PlanSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stops, refusal } = usePlannerStore();
  const progressKey = refusal ? 'refused' : getProgressKey(stops[0] !== null, stops[stops.length - 1] !== null);
  const center = useMapCameraStore(state => selectMapCamera(state).center);
  const isPlanEmpty = progressKey === 'empty';
  const locality = usePositionDescription(center, isPlanEmpty)?.locality;
  const hint = (
    <Text variant="subhead" color="textSecondary">
      {t(`map.progress.${progressKey}.hint`)}
    </Text>
  );
  return (
    <Row gap="md" isWrapping>
      <Column style={styles.texts}>
        <Text variant="headline" numberOfLines={1}>
          {locality ?? t(`map.progress.${progressKey}.title`)}
        </Text>
        {isPlanEmpty ? <WeatherGlance position={center} fallback={hint} /> : hint}
      </Column>
      <Button label={t('map.planRoute')} icon="directions" onPress={() => navigation.navigate('Planner')} />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexBasis: 130 } });
