import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'danger';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primaryText', background: 'primarySubtle' },
  outline: { foreground: 'text', background: 'surface' },
  text: { foreground: 'primaryText' },
  danger: { foreground: 'onDangerFill', background: 'dangerFill' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const enabledColors = VARIANT_COLORS[variant];
  const { foreground, background }: ButtonColors = isDisabled
    ? { foreground: 'textDisabled', background: enabledColors.background && 'disabled' }
    : enabledColors;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'outline' && styles.outline,
        variant === 'text' && styles.text,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size="medium" color={foreground} />
      )}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isCompact, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.buttonHeight,
    paddingHorizontal: isCompact ? spacing.md : spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  text: { minHeight: sizes.minTouchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
