import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { SheetHeader } from '../../../components/SheetHeader';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccountData } from '../../../hooks/account/useAccountData';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useFormat } from '../../../hooks/useFormat';
import type { PlannedRoute } from '../../../stores/plannedRouteStore';
import { useTheme } from '../../../theme';
import { getBoatName } from '../../../utils/boatLabels';
import { getRouteTitle } from '../../../utils/routeLabels';

interface RouteHeaderProps {
  route: PlannedRoute;
  stageCount: number;
  onClose: () => void;
}

export function RouteHeader({ route, stageCount, onClose }: RouteHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTime } = useFormat();
  const { isCompact } = useTheme();
  const nowMs = useCurrentTimeMs();
  const savedName = useAccountData('routes').data?.find(({ id }) => id === route.savedRouteId)?.name;
  const { navigability, durationMin, waitMin, departureAt, departureUtcOffsetMin } = route.response;

  if (navigability === 'blocked' || durationMin === null) {
    const title = (
      <Row gap="sm">
        <Icon name="close-octagon" color="danger" size="large" />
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
    <Row gap="sm" isWrapping style={styles.title}>
      <View accessible aria-label={`${t('result.duration')}: ${duration} ${t('units.h')}`}>
        <Figure variant={isCompact ? 'metric' : 'display'} value={duration} unit={t('units.h')} />
      </View>
      {Math.round(waitMin) > 0 && (
        <Text variant="subheadStrong" color="warning">
          {t('result.waits', { duration: formatDuration(waitMin) })}
        </Text>
      )}
    </Row>
  );
  const departureMs = Date.parse(departureAt);
  const day = formatDay(departureMs, nowMs, departureUtcOffsetMin);
  const time = formatTime(departureMs, departureUtcOffsetMin);
  const facts = [
    savedName ?? getRouteTitle(t, route),
    day === t('time.today') ? t('result.leaveAt', { time }) : `${day} ${time}`,
    ...(stageCount > 1 ? [t('trip.stages.dayCount', { count: stageCount })] : []),
  ];
  return <SheetHeader title={title} subtitle={facts.join('\u00a0· ')} onClose={onClose} />;
}

const styles = StyleSheet.create({ title: { alignItems: 'baseline' } });
