import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, type Theme, useTheme } from '../theme';

/** Material Design has no icon for a waterway lock, so `lock-gates` is ours. */
export type IconName = MaterialDesignIconsIconName | 'lock-gates';

const LOCK_GATES_PATH = 'M4 3V21M20 3V21M4 11L12 5.5L20 11M4 19L12 13.5L20 19';

interface IconProps {
  name: IconName;
  /** A named size, or the side in points. */
  size?: keyof Theme['sizes']['icon'] | number;
  color?: ColorName;
  /** A colour from the map or POI palette; overrides `color`. */
  tint?: string;
}

/** Decorative: the control or row around an icon carries the accessibility label. */
export function Icon({ name, size = 'standard', color = 'text', tint }: IconProps): ReactElement {
  const { colors, sizes } = useTheme();
  const side = typeof size === 'number' ? size : sizes.icon[size];
  const iconColor = tint ?? colors[color];
  if (name === 'lock-gates') {
    return (
      <Svg width={side} height={side} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={LOCK_GATES_PATH}
          fill="none"
          stroke={iconColor}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return <MaterialDesignIcons name={name} size={side} color={iconColor} aria-hidden />;
}
