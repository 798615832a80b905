import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { canAddVia, removeVia, reverseStops, usePlannerStore } from '../../stores/plannerStore';
import { createStyles } from '../../theme';
import { StopRow } from './StopRow';

export function StopsCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { stops, refusal } = usePlannerStore();
  return (
    <Card>
      {stops.map((stop, stopIndex) => (
        <StopRow
          key={stopIndex}
          stop={stop}
          stopIndex={stopIndex}
          stopCount={stops.length}
          error={refusal?.context.stopIndex === stopIndex ? t('errors.POINT_OFF_WATERWAY') : undefined}
          onPress={() => navigation.navigate('Search', { purpose: 'stop', target: stopIndex })}
          trailing={
            stopIndex > 0 &&
            stopIndex < stops.length - 1 && (
              <IconButton
                icon="close"
                accessibilityLabel={t('planner.removeVia', { number: stopIndex })}
                onPress={() => removeVia(stopIndex)}
              />
            )
          }
        />
      ))}
      <Divider />
      <Row isWrapping style={styles.actions}>
        <Button
          variant="text"
          icon="plus"
          label={t('planner.addVia')}
          isDisabled={!canAddVia(stops)}
          onPress={() => navigation.navigate('Search', { purpose: 'stop', target: 'via' })}
          style={styles.action}
        />
        <Button
          variant="text"
          icon="swap-vertical"
          label={t('planner.reverse')}
          onPress={reverseStops}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { padding: spacing.xxs },
  action: { flexGrow: 1 },
}));
