import { getRouteProgress } from '@keelway/domain/guidance';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapInsets } from '../../services/map';
import type { Trip } from '../../stores/tripStore';
import { createStyles, useTheme } from '../../theme';
import { GuidanceCard } from './GuidanceCard';
import { TripBanners } from './TripBanners';
import { TripControls } from './TripControls';
import { TripMap } from './TripMap';
import { TripPanel } from './TripPanel';

/** How far down the uncovered map the boat sits, so that most of the map shows what is ahead. */
const BOAT_HEIGHT_FRACTION = { portrait: 0.76, wide: 0.6 };

interface TripLayoutProps {
  trip: Trip;
  onToggleNight: () => void;
  onShowStructures: () => void;
  onEnd: () => void;
}

/** The map with the guidance above and the figures below it, or with both beside it on a wide screen. */
export function TripLayout({ trip, onToggleNight, onShowStructures, onEnd }: TripLayoutProps): ReactElement {
  const { isWide, sizes, spacing } = useTheme();
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [panelHeight, setPanelHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const stopFollowing = useCallback(() => setIsFollowing(false), []);
  const progress = getRouteProgress(trip.route, trip.guidance);

  const mapInsets = useMemo((): MapInsets => {
    const bottom = isWide ? safeArea.bottom : panelHeight;
    const fraction = isWide ? BOAT_HEIGHT_FRACTION.wide : BOAT_HEIGHT_FRACTION.portrait;
    const left = safeArea.left + (isWide ? sizes.sidePanelWidth : 0);
    return { top: Math.round((windowHeight - bottom) * (2 * fraction - 1)), right: safeArea.right, bottom, left };
  }, [isWide, safeArea, panelHeight, windowHeight, sizes.sidePanelWidth]);

  const card = <GuidanceCard trip={trip} progress={progress} onShowStructures={onShowStructures} />;
  const banners = <TripBanners trip={trip} />;
  const controls = (
    <TripControls
      isSampleData={trip.route.response.isSampleData}
      isFollowing={isFollowing}
      onFollow={() => setIsFollowing(true)}
      onToggleNight={onToggleNight}
    />
  );
  const panel = <TripPanel trip={trip} progress={progress} onShowStructures={onShowStructures} onEnd={onEnd} />;
  const padding = { paddingTop: safeArea.top + spacing.sm, paddingLeft: safeArea.left, paddingRight: safeArea.right };

  return (
    <>
      <TripMap
        route={trip.route}
        savedRouteId={trip.plan.savedRouteId}
        insets={mapInsets}
        isFollowing={isFollowing}
        onUserPan={stopFollowing}
      />
      {isWide ? (
        <View
          style={[
            styles.overlay,
            styles.wideOverlay,
            padding,
            { paddingBottom: Math.max(safeArea.bottom, spacing.sm) },
          ]}
        >
          <ScrollView bounces={false} style={styles.sideColumn} contentContainerStyle={styles.sideColumnContent}>
            {card}
            {panel}
          </ScrollView>
          <View style={styles.mapColumn}>
            <View style={styles.wideBanners}>{banners}</View>
            {controls}
          </View>
        </View>
      ) : (
        <View style={[styles.overlay, padding]}>
          <ScrollView bounces={false} style={styles.top} contentContainerStyle={styles.topContent}>
            {card}
            {banners}
          </ScrollView>
          <View style={styles.controlArea}>{controls}</View>
          <View onLayout={event => setPanelHeight(Math.round(event.nativeEvent.layout.height))}>{panel}</View>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  top: { flexGrow: 0 },
  topContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
  controlArea: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  wideOverlay: { flexDirection: 'row' },
  sideColumn: { flexGrow: 0, flexShrink: 0, width: sizes.sidePanelWidth },
  sideColumnContent: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.sm, gap: spacing.sm },
  mapColumn: {
    flex: 1,
    justifyContent: 'space-between',
    paddingRight: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  wideBanners: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
}));
