import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Stack';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { SaveRouteButton } from './SaveRouteButton';
import { StartTripButton, StartTripReason } from './StartTrip';

/** The footer of the route's sheet. */
export function RouteActions({ route }: { route: PlannedRoute }): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="sm" isWrapping>
        <SaveRouteButton route={route} style={styles.secondary} />
        <StartTripButton route={route} style={styles.primary} />
      </Row>
      <StartTripReason route={route} />
    </Column>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 3, flexShrink: 1 } });
