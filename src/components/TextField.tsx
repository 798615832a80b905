import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, MAX_FONT_SCALE, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  icon?: IconName;
  /** A unit shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  icon,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <Column gap="xs" style={style}>
      <Text variant="subheadStrong" color={hasError ? 'danger' : 'textSecondary'} aria-hidden>
        {label}
      </Text>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} size="medium" color={isFocused ? 'primaryText' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textDisabled}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.standard}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {hasError && <Icon name="alert-circle" size="medium" color="danger" />}
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {trailing}
      </Row>
      {hasError && (
        <Text variant="footnoteStrong" color="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, margin: -1, borderColor: colors.primary },
  invalid: { borderWidth: 2, margin: -1, borderColor: colors.danger },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.inputHeight,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: sizes.inputHeight * 3, paddingVertical: spacing.md, verticalAlign: 'top' },
}));
