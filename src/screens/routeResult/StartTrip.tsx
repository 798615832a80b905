import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { createStyles } from '../../theme';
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
  const styles = useStyles();
  const navigation = useAppNavigation();
  const obstacle = useStartObstacle(route);
  if (obstacle === null) {
    return null;
  }
  const remedies = {
    blocked: null,
    premium: { label: t('live.unavailable.seePremium'), onPress: () => navigation.navigate('Premium') },
    location: { label: t('map.openSettings'), onPress: () => location.openSettings() },
  };
  const remedy = remedies[obstacle];
  return (
    <Row isWrapping style={styles.row}>
      <Text variant="footnote" color="textSecondary" isCentered style={styles.text}>
        {t(`live.unavailable.${obstacle}`)}
      </Text>
      {remedy && (
        <Touchable onPress={remedy.onPress} style={styles.remedy}>
          <Text variant="footnoteStrong" color="primaryText">
            {remedy.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

// The remedy's touch target is taller than its line, so the row gives that height back.
const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { justifyContent: 'center', columnGap: spacing.sm },
  remedy: { minHeight: sizes.minTouchTarget, justifyContent: 'center', marginVertical: -spacing.md },
  text: { flexShrink: 1 },
}));
