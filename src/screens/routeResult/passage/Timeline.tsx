import type { LatLng } from '@keelway/domain/geo';
import { createTimeline, type TimelineEntry, type Trip } from '@keelway/domain/trip';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { MarkerView, StopSymbol, StructureSymbol } from '../../../components/map/markerViews';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedItems } from '../../../hooks/usePagedItems';
import type { PlannedRoute } from '../../../stores/plannedRouteStore';
import { useTheme } from '../../../theme';
import { getFindingName } from '../../../utils/findingText';
import { getStopName } from '../../../utils/routeLabels';
import { getStopRoleLabel } from '../../../utils/stopLabels';
import { DetailSection } from '../DetailSection';
import { getStageEndName } from '../schedule/stageEndName';
import { useRouteTime } from '../useRouteTime';
import { describePassage, listStructureBadges } from './passageText';
import { TimelineRow, type TimelineRowContent } from './TimelineRow';

const FIRST_PAGE_SIZE = 25;

interface TimelineProps {
  route: PlannedRoute;
  trip: Trip;
  onShowPosition: (position: LatLng) => void;
}

export function Timeline({ route, trip, onShowPosition }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const getRouteTime = useRouteTime(trip.route);
  const [expandedRunsKm, setExpandedRunsKm] = useState<number[]>([]);
  const { airDraftM } = route.boat.profile;
  const timeline = useMemo(() => createTimeline(trip.route, trip.timing, airDraftM), [trip, airDraftM]);
  const entries = timeline.flatMap((entry): TimelineEntry[] =>
    entry.kind === 'easyRun' && expandedRunsKm.includes(entry.distanceKm) ? entry.entries : [entry],
  );
  const { visibleItems, hiddenCount, showMore } = usePagedItems(entries, FIRST_PAGE_SIZE);

  function getContent(entry: TimelineEntry): TimelineRowContent {
    switch (entry.kind) {
      case 'stop':
        return {
          symbol: <StopSymbol stopIndex={entry.stopIndex} stopCount={route.stops.length} />,
          title: getStopName(t, route, entry.stopIndex),
          subtitle: getStopRoleLabel(t, entry.stopIndex, route.stops.length),
          onPress: () => onShowPosition(trip.route.stops[entry.stopIndex].snapped),
        };
      case 'overnight': {
        const { end } = trip.stages[entry.stageIndex];
        return {
          symbol: <MarkerView icon="weather-night" color={colors.poi.marina} />,
          title: getStageEndName(t, format, end),
          subtitle: t('trip.timeline.overnight', { time: getRouteTime(entry.distanceKm, entry.resumeMs).text }),
          onPress: () => onShowPosition(end.position),
        };
      }
      case 'easyRun':
        return {
          symbol: <MarkerView icon="dots-vertical" color={colors.poi.bridge} />,
          title: t('trip.timeline.easyRun', { count: entry.entries.length }),
          subtitle: t('trip.timeline.easyRunSpare', { height: format.formatLimit(entry.minSpareHeightM).text }),
          badge: <Icon name="chevron-down" size="medium" color="textSecondary" />,
          onPress: () => setExpandedRunsKm([...expandedRunsKm, entry.distanceKm]),
        };
      case 'structure': {
        const { structure } = entry;
        return {
          symbol: <StructureSymbol kind={structure.kind} />,
          title: getFindingName(t, structure.name, structure.kind),
          subtitle: describePassage(t, format, structure),
          badge: listStructureBadges(t, format, entry).map(badge => <Badge key={badge.label} {...badge} />),
          onPress: () => onShowPosition(structure.position),
        };
      }
    }
  }

  return (
    <DetailSection title={t('trip.timeline.title')}>
      <View>
        {visibleItems.map((entry, index) => (
          <TimelineRow
            key={index}
            {...getContent(entry)}
            time={trip.timing.arrivalMs === null ? null : getRouteTime(entry.distanceKm, entry.timeMs)}
            positionLabel={format.formatRoutePosition(entry.distanceKm)}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
      {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
    </DetailSection>
  );
}
