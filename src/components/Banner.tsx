import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type Tone, TONES, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  /** Defaults to the tone's icon. */
  icon?: IconName;
  /** Adds a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted status message. */
export function Banner({ tone, title, message, icon, onPress, trailing, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background, icon: toneIcon } = TONES[tone];
  const containerStyle = [styles.banner, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      <Icon name={icon ?? toneIcon} color={foreground} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {message !== undefined && <Text variant="subhead">{message}</Text>}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-right" size="medium" color={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={containerStyle}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={containerStyle}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.listRowMinHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
