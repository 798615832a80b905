import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text, type TextProps } from './Text';

export interface IconLabelProps extends Pick<TextProps, 'variant' | 'color'> {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
}

export function IconLabel({
  icon,
  label,
  accessibilityLabel = label,
  variant = 'subheadStrong',
  color,
}: IconLabelProps): ReactElement {
  return (
    <Row gap="xs" accessible aria-label={accessibilityLabel} style={styles.shrinkable}>
      <Icon name={icon} size="small" color={color === 'warning' ? color : 'textSecondary'} />
      <Text variant={variant} color={color} style={styles.shrinkable}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
