import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch that follows the night palette and shows a check mark, so its state does not depend on colour. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactElement {
  const { haptics } = useServices();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => {
        haptics.play('selection');
        onChange(!isOn);
      }}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb}>{isOn && <Icon name="check" size="badge" color="primary" />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { height: sizes.minTouchTarget, marginVertical: -spacing.sm, justifyContent: 'center' },
  track: { width: 52, padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onPrimary,
  },
}));
