import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { createStyles } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<string, { focused: IconName; unfocused: IconName }> = {
  Map: { focused: 'map', unfocused: 'map-outline' },
  Routes: { focused: 'map-marker-path', unfocused: 'map-marker-path' },
  Weather: { focused: 'weather-partly-cloudy', unfocused: 'weather-partly-cloudy' },
  News: { focused: 'newspaper-variant', unfocused: 'newspaper-variant-outline' },
  Menu: { focused: 'menu', unfocused: 'menu' },
};

export function TabIcon({ name, isFocused }: { name: keyof TabParamList; isFocused: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isFocused && styles.focusedPill]}>
      <Icon
        name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
        color={isFocused ? 'primaryText' : 'textSecondary'}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  pill: { width: 52, height: 28, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  focusedPill: { backgroundColor: colors.primarySubtle },
}));
