import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { SheetHeader } from '../../components/SheetHeader';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { getBoatName } from '../../utils/boatLabels';
import { getRouteTitle } from '../../utils/routeLabels';

export function RouteHeader({ route, onClose }: { route: PlannedRoute; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormat();
  const { navigability, durationMin, waitMin, departureAt, departureUtcOffsetMin } = route.response;

  if (navigability === 'blocked' || durationMin === null) {
    const title = (
      <Row gap="sm">
        <Icon name="close-octagon" color="danger" size={28} />
        <Text variant="largeTitle" color="danger" role="heading">
          {t('result.blocked')}
        </Text>
      </Row>
    );
    return (
      <SheetHeader
        title={title}
        subtitle={t('result.blockedSubtitle', { boat: getBoatName(t, route.boat) })}
        onClose={onClose}
      />
    );
  }

  const duration = formatDuration(durationMin);
  const title = (
    <Row gap="sm" isWrapping style={{ alignItems: 'baseline' }}>
      <View accessible aria-label={`${t('result.duration')}: ${duration} ${t('units.h')}`}>
        <Figure variant="display" value={duration} unit={t('units.h')} />
      </View>
      {Math.round(waitMin) > 0 && (
        <Text variant="subheadStrong" color="warning">
          {t('result.waits', { duration: formatDuration(waitMin) })}
        </Text>
      )}
    </Row>
  );
  const departure = t('result.leaveAt', { time: formatTime(Date.parse(departureAt), departureUtcOffsetMin) });
  return <SheetHeader title={title} subtitle={`${getRouteTitle(t, route)} · ${departure}`} onClose={onClose} />;
}
