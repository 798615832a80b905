import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { canAddVia, type StopTarget, usePlannerStore } from '../../stores/plannerStore';

/** Offers the roles that a pressed point can take; the one that the plan needs next is the primary button. */
export function PressedPointActions({ onChoose }: { onChoose: (target: StopTarget) => void }): ReactElement {
  const { t } = useTranslation();
  const stops = usePlannerStore(planner => planner.stops);
  const hasStart = stops[0] !== null;
  return (
    <>
      <Row gap="sm" isWrapping>
        <Button
          label={t('map.setStart')}
          variant={hasStart ? 'secondary' : 'primary'}
          onPress={() => onChoose('start')}
          style={styles.button}
        />
        <Button
          label={t('map.setDestination')}
          variant={hasStart ? 'primary' : 'secondary'}
          onPress={() => onChoose('destination')}
          style={styles.button}
        />
      </Row>
      {stops.some(stop => stop !== null) && (
        <Button
          label={t('map.addVia')}
          variant="text"
          icon="plus"
          isDisabled={!canAddVia(stops)}
          onPress={() => onChoose('via')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
