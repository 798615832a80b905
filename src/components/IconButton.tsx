import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` sits on the map, `muted` in a sheet header, and `header` in the navigation bar. */
  variant?: 'plain' | 'floating' | 'muted' | 'header';
  color?: ColorName;
  /** Fills a floating button with the primary colour. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS = {
  plain: 'textSecondary',
  floating: 'text',
  muted: 'textSecondary',
  header: 'onHeader',
} as const;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = VARIANT_COLORS[variant],
  isSelected = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[
        styles.target,
        variant === 'floating' && styles.floating,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={variant === 'muted' && styles.mutedDisc}>
        <Icon name={icon} size={variant === 'muted' ? 'medium' : 'standard'} color={isSelected ? 'onPrimary' : color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  target: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  floating: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    ...shadows.floating,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  mutedDisc: { padding: spacing.sm - spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
}));
