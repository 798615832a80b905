import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  canAddVia,
  getCompleteStops,
  moveStop,
  removeVia,
  reverseStops,
  usePlannerStore,
} from '../../stores/plannerStore';
import { createStyles } from '../../theme';
import { getStopRoleLabel } from '../../utils/stopLabels';
import { ReorderableRow } from './ReorderableRow';
import { StopRow } from './StopRow';

export function StopsCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { stops, refusal } = usePlannerStore();
  const isReorderable = stops.length > 2 && getCompleteStops(stops) !== null;

  function renderStop(stopIndex: number, dragHandle?: ReactNode): ReactElement {
    const isVia = stopIndex > 0 && stopIndex < stops.length - 1;
    return (
      <StopRow
        key={stopIndex}
        stop={stops[stopIndex]}
        stopIndex={stopIndex}
        stopCount={stops.length}
        error={refusal?.context.stopIndex === stopIndex ? t('errors.POINT_OFF_WATERWAY') : undefined}
        onPress={() => navigation.navigate('Search', { purpose: 'stop', target: stopIndex })}
        trailing={
          <>
            {isVia && (
              <IconButton
                icon="close"
                accessibilityLabel={t('planner.removeVia', { number: stopIndex })}
                onPress={() => removeVia(stopIndex)}
              />
            )}
            {dragHandle}
          </>
        }
      />
    );
  }

  return (
    <Card>
      {stops.map((_stop, stopIndex) =>
        isReorderable ? (
          <ReorderableRow
            key={stopIndex}
            label={getStopRoleLabel(t, stopIndex, stops.length)}
            index={stopIndex}
            rowCount={stops.length}
            onMove={targetIndex => moveStop(stopIndex, targetIndex)}
          >
            {dragHandle => renderStop(stopIndex, dragHandle)}
          </ReorderableRow>
        ) : (
          renderStop(stopIndex)
        ),
      )}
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
