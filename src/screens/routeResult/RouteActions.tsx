import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { SaveRouteButton } from './SaveRouteButton';
import { StartTripButton } from './StartTrip';

/** The footer of the route's sheet. */
export function RouteActions({ route }: { route: PlannedRoute }): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <SaveRouteButton route={route} style={styles.secondary} />
      <StartTripButton route={route} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
