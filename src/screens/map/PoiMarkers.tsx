import type { BoatProfile } from '@keelway/domain/boat';
import { assessStructure } from '@keelway/domain/navigability';
import type { AreaPois, Poi } from '@keelway/domain/places';
import type { TFunction } from 'i18next';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { MarkerView, ObstacleSymbol } from '../../components/map/markerViews';
import { MAP_Z_INDEX } from '../../components/map/zIndex';
import { Text } from '../../components/Text';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { type Format, useFormat } from '../../hooks/useFormat';
import type { MapViewport } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { createStyles, useTheme } from '../../theme';
import { growBounds } from '../../utils/mapCamera';
import { getPlaceTitle, joinLabels, PLACE_ICONS } from '../../utils/placeLabels';
import { groupPois, type PoiGroup } from '../../utils/poiClustering';
import { getLimitedDimension } from './poiDetail/fitDescription';

/** The map has at most 150 native markers: these, 40 vessels, 13 for the stops, the pin and the position. */
const MAX_POI_MARKER_COUNT = 95;
const VIEWPORT_PADDING_RATIO = 0.1;
const THOUSAND = 1000;

interface PoiCaption {
  text: string | undefined;
  isBlocked: boolean;
}

/** A structure shows the limit that stops the boat; any other bridge shows its height while closed. */
function getPoiCaption(t: TFunction, { formatLimit }: Format, { limits }: Poi, boat: BoatProfile): PoiCaption {
  if (!limits) {
    return { text: undefined, isBlocked: false };
  }
  const { violations, isMovable, passage, clearanceM, closedClearanceM } = assessStructure(limits, boat);
  const violation = violations.at(0);
  if (violation && violation.available !== null) {
    const dimension = getLimitedDimension(violation);
    return {
      text: t(`poi.limitLabels.${dimension}`, { limit: formatLimit(violation.available).text }),
      isBlocked: true,
    };
  }
  const heightM = isMovable && passage === 'open' ? closedClearanceM : clearanceM;
  const unknownText = limits.kind === 'bridge' ? '?' : undefined;
  return { text: heightM === null ? unknownText : formatLimit(heightM).text, isBlocked: false };
}

interface GroupMarkerProps {
  group: PoiGroup;
  onPress: (group: PoiGroup) => void;
}

function SinglePoiMarker({ group, onPress }: GroupMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors } = useTheme();
  const [poi] = group.pois;
  const { text, isBlocked } = getPoiCaption(t, useFormat(), poi, useActiveBoat().profile);
  const view = useMemo(
    () =>
      isBlocked ? (
        <ObstacleSymbol label={text} />
      ) : (
        <MarkerView icon={PLACE_ICONS[poi.type]} label={text} color={colors.poi[poi.type]} />
      ),
    [isBlocked, text, poi.type, colors],
  );
  const title = getPlaceTitle(t, { kind: poi.type, name: poi.name });
  return (
    <map.Marker
      position={group.position}
      zIndex={isBlocked ? MAP_Z_INDEX.marker : MAP_Z_INDEX.minorMarker}
      accessibilityLabel={joinLabels([title, text, isBlocked ? t('poi.doesNotFit') : null])}
      onPress={() => onPress(group)}
    >
      {view}
    </map.Marker>
  );
}

function ClusterMarker({ group, onPress }: GroupMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const styles = useStyles();
  const { profile } = useActiveBoat();
  const { poiCount, limitsList } = group;
  const hasObstacle = limitsList.some(limits => assessStructure(limits, profile).fit === 'blocked');
  const view = useMemo(
    () => (
      <View style={[styles.cluster, hasObstacle && styles.obstacleCluster]}>
        {hasObstacle && <Icon name="close-octagon" size="badge" color="danger" />}
        <Text variant="footnoteStrong" isTabular>
          {poiCount < THOUSAND ? poiCount : `${Math.round(poiCount / THOUSAND)}k`}
        </Text>
      </View>
    ),
    [poiCount, hasObstacle, styles],
  );
  return (
    <map.Marker
      position={group.position}
      zIndex={MAP_Z_INDEX.minorMarker}
      accessibilityLabel={joinLabels([
        t('poi.cluster', { count: poiCount }),
        hasObstacle ? t('poi.clusterObstacle') : null,
      ])}
      onPress={() => onPress(group)}
    >
      {view}
    </map.Marker>
  );
}

interface PoiMarkersProps extends Pick<GroupMarkerProps, 'onPress'> {
  area: AreaPois;
  viewport: MapViewport;
  /** The POI that the pin stands for instead. */
  selectedPoiId: string | null;
}

export const PoiMarkers = memo(function PoiMarkers({
  area,
  viewport,
  selectedPoiId,
  onPress,
}: PoiMarkersProps): ReactElement[] {
  const groups = useMemo(() => {
    const bounds = growBounds(viewport.bounds, VIEWPORT_PADDING_RATIO);
    const pois = area.pois.filter(poi => poi.id !== selectedPoiId);
    return groupPois({ ...area, pois }, { bounds, zoom: viewport.zoom }, MAX_POI_MARKER_COUNT);
  }, [area, viewport, selectedPoiId]);
  return groups.map(group => {
    const Marker = group.poiCount === 1 ? SinglePoiMarker : ClusterMarker;
    return <Marker key={group.key} group={group} onPress={onPress} />;
  });
});

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  cluster: {
    minWidth: sizes.marker + spacing.xxs,
    minHeight: sizes.marker + spacing.xxs,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    gap: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.poi.cluster,
    backgroundColor: colors.surface,
  },
  obstacleCluster: { paddingRight: spacing.sm, borderColor: colors.danger },
}));
