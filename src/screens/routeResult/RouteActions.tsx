import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { replaceStops } from '../../stores/plannerStore';

/** The footer of the route's sheet. */
export function RouteActions({ route }: { route: PlannedRoute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('result.edit')}
      onPress={() => {
        replaceStops(route.stops);
        navigation.popTo('Planner');
      }}
    />
  );
}
