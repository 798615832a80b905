import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MapCredits } from '../../components/map/MapCredits';
import { useTripSettingsStore } from '../../stores/tripStore';
import { createStyles, useTheme } from '../../theme';

interface TripControlsProps {
  isSampleData: boolean;
  isFollowing: boolean;
  onFollow: () => void;
  onToggleNight: () => void;
}

/** The floating buttons for colours, sound and the camera. */
export function TripControls({ isSampleData, isFollowing, onFollow, onToggleNight }: TripControlsProps): ReactElement {
  const { t } = useTranslation();
  const isNight = useTheme().paletteName === 'night';
  const styles = useStyles();
  const { isMuted, isNorthUp } = useTripSettingsStore();
  return (
    <View style={styles.area}>
      <View style={styles.startColumn}>
        <IconButton
          variant="floating"
          icon={isNight ? 'white-balance-sunny' : 'weather-night'}
          accessibilityLabel={t(isNight ? 'live.nightOff' : 'live.nightOn')}
          onPress={onToggleNight}
          style={styles.button}
        />
        <MapCredits isSampleData={isSampleData} />
      </View>
      <View style={styles.column}>
        <IconButton
          variant="floating"
          icon={isMuted ? 'volume-off' : 'volume-high'}
          accessibilityLabel={t(isMuted ? 'live.unmute' : 'live.mute')}
          onPress={() => useTripSettingsStore.setState({ isMuted: !isMuted })}
          style={styles.button}
        />
        {isFollowing ? (
          <IconButton
            variant="floating"
            icon={isNorthUp ? 'compass-outline' : 'navigation'}
            color="primaryText"
            accessibilityLabel={t(isNorthUp ? 'live.courseUp' : 'live.northUp')}
            onPress={() => useTripSettingsStore.setState({ isNorthUp: !isNorthUp })}
            style={styles.button}
          />
        ) : (
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            isSelected
            accessibilityLabel={t('live.follow')}
            onPress={onFollow}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  area: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', pointerEvents: 'box-none' },
  startColumn: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  button: { width: sizes.minTouchTargetUnderway, height: sizes.minTouchTargetUnderway },
}));
