import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { BoatDrawing } from '../../components/illustrations/BoatDrawing';
import { useTheme } from '../../theme';

export function BoatsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={200} height={200} viewBox="0 0 200 200" aria-hidden>
      <Circle cx={100} cy={100} r={99} fill={colors.surface} stroke={colors.border} strokeWidth={2} />
      <Path d="M4 120A98 98 0 0 0 196 120Z" fill={colors.map.waterCoastal} />
      <Path
        d="M44 152q8 -6 16 0t16 0M112 160q8 -6 16 0t16 0M80 178q8 -6 16 0t16 0"
        fill="none"
        stroke={colors.map.shoreline}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform="translate(28 120) scale(0.74)">
        <BoatDrawing type="motor" />
      </G>
    </Svg>
  );
}
