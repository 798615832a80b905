import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { useStartObstacle, useTripStart } from './useTripStart';

export function StartTripButton({ route, style }: { route: PlannedRoute } & Pick<ButtonProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const obstacle = useStartObstacle(route);
  const { start, isChecking } = useTripStart(route);
  return (
    <Button
      icon="navigation-variant"
      label={t('live.start')}
      accessibilityHint={obstacle ? t(`live.unavailable.${obstacle}`) : undefined}
      isDisabled={obstacle !== null}
      isLoading={isChecking}
      onPress={start}
      style={style}
    />
  );
}

/** Says why `StartTripButton` is disabled, and offers the remedy. */
export function StartTripReason({ route }: { route: PlannedRoute }): ReactElement | null {
  const { t } = useTranslation();
  const { location } = useServices();
  const navigation = useAppNavigation();
  const obstacle = useStartObstacle(route);
  if (obstacle === null) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="footnote" color="textSecondary" style={styles.shrinking}>
        {t(`live.unavailable.${obstacle}`)}
      </Text>
      {obstacle === 'premium' && (
        <Button
          variant="text"
          label={t('live.unavailable.seePremium')}
          onPress={() => navigation.navigate('Premium')}
          style={styles.shrinking}
        />
      )}
      {obstacle === 'location' && (
        <Button variant="text" label={t('map.openSettings')} onPress={location.openSettings} style={styles.shrinking} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, shrinking: { flexShrink: 1 } });
