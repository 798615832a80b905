import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { canAddVia, getCompleteStops, type StopTarget, usePlannerStore } from '../../../stores/plannerStore';
import { useTheme } from '../../../theme';

export function PoiActions({ onChoose }: { onChoose: (target: StopTarget) => void }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const stops = usePlannerStore(planner => planner.stops);
  return (
    <>
      <Row gap="sm" isWrapping>
        <Button
          label={t('poi.routeFrom')}
          variant="secondary"
          onPress={() => onChoose('start')}
          style={styles.button}
        />
        <Button
          label={t('poi.routeTo')}
          icon={isCompact ? undefined : 'directions'}
          onPress={() => onChoose('destination')}
          style={styles.button}
        />
      </Row>
      {getCompleteStops(stops) && canAddVia(stops) && (
        <Button label={t('map.addVia')} variant="text" icon="plus" onPress={() => onChoose('via')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
