import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

/** A pin whose tip is at the centre of its view, so that it can be centred on a position. */
export function Pin(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={44} height={112} viewBox="-22 -56 44 112" aria-hidden>
      <Circle r={4} fill={colors.primary} stroke={colors.onPrimary} strokeWidth={2} />
      <Path
        d="M0 -8C-6 -16 -18 -22 -18 -35A18 18 0 1 1 18 -35C18 -22 6 -16 0 -8Z"
        fill={colors.primary}
        stroke={colors.onPrimary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cy={-35} r={6.5} fill={colors.onPrimary} />
    </Svg>
  );
}
