import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isChecked = option.value === value;
        const color = isChecked ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isChecked && styles.checked]}
          >
            {option.icon && !isCompact && <Icon name={option.icon} size="small" color={color} />}
            <Text variant="subheadStrong" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control - spacing.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  checked: { backgroundColor: colors.surface, borderColor: colors.inputBorder },
}));
