import { getSunElevationDeg } from '@keelway/domain/sun';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';

import { ConfirmDialog } from '../../components/Dialog';
import { LimitedFontScale } from '../../components/Text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../services/ServicesContext';
import { discardStoredTrip } from '../../services/trip/tripStorage';
import { endTrip, type Trip, useTripStore } from '../../stores/tripStore';
import { createStyles, type PaletteName, ThemeProvider, useTheme } from '../../theme';
import { StructureList } from './StructureList';
import { TripLayout } from './TripLayout';

/** The end of civil twilight. */
const NIGHT_SUN_ELEVATION_DEG = -6;

function isNightAtBoat({ guidance, route, timing }: Trip): boolean {
  return getSunElevationDeg(guidance.fix?.position ?? route.points[0], timing.departureMs) < NIGHT_SUN_ELEVATION_DEG;
}

function LiveRouting({ onToggleNight }: { onToggleNight: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { crashReporter, files, keepAwake, notifications } = useServices();
  const { isDark, paletteName } = useTheme();
  const styles = useStyles();
  const trip = useTripStore(state => state.trip);
  const [overlay, setOverlay] = useState<'structures' | 'endConfirmation' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const isUnderway = trip !== null && !trip.guidance.hasArrived;

  useEffect(() => (isUnderway ? keepAwake.activate() : undefined), [keepAwake, isUnderway]);
  useBackHandler(useCallback(() => setOverlay(current => (current === null ? 'endConfirmation' : null)), []));

  function finishTrip(): void {
    endTrip();
    Promise.all([discardStoredTrip(files), notifications.cancelAllAlerts()]).catch(crashReporter.captureError);
  }

  if (!trip) {
    return null;
  }
  return (
    <View style={styles.screen}>
      {/* The status bar cannot be tinted red, and its white would spoil night vision. */}
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} hidden={paletteName === 'night'} />
      <LimitedFontScale>
        <View style={styles.screen} aria-hidden={overlay !== null}>
          <TripLayout
            trip={trip}
            onToggleNight={onToggleNight}
            onShowStructures={() => setOverlay('structures')}
            onEnd={finishTrip}
          />
        </View>
        {overlay === 'structures' && <StructureList trip={trip} onClose={closeOverlay} />}
      </LimitedFontScale>
      {overlay === 'endConfirmation' && (
        <ConfirmDialog
          title={t('live.endTitle')}
          message={t('live.endMessage')}
          confirmButton={{ label: t('live.end'), variant: 'danger', onPress: finishTrip }}
          cancelLabel={t('live.keepGoing')}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

/** Turns red after dusk at the boat's position, unless the skipper has chosen the colours for this trip. */
export function LiveRoutingScreen(): ReactElement {
  const appPaletteName = useTheme().paletteName;
  const isNightOutside = useTripStore(({ trip }) => trip !== null && isNightAtBoat(trip));
  const [nightChoice, setNightChoice] = useState<boolean | null>(null);
  const isNight = nightChoice ?? (isNightOutside || appPaletteName === 'night');
  const dayPaletteName: PaletteName = appPaletteName === 'night' ? 'dark' : appPaletteName;
  return (
    <ThemeProvider paletteName={isNight ? 'night' : dayPaletteName}>
      <LiveRouting onToggleNight={() => setNightChoice(!isNight)} />
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.map.land },
}));
