import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const RIVER = 'M52 -4C58 30 66 44 78 62S70 108 88 130S122 160 128 204';
const CANAL = 'M70 50C96 44 124 40 136 58S134 100 146 120S134 152 118 166';

export function RoutesIllustration(): ReactElement {
  const { colors } = useTheme();
  const { map } = colors;
  return (
    <Svg width={200} height={200} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <ClipPath id="routesIllustrationDisc">
          <Circle cx={100} cy={100} r={94} />
        </ClipPath>
      </Defs>
      <Circle cx={100} cy={100} r={99} fill={colors.surface} stroke={colors.border} strokeWidth={2} />
      <G clipPath="url(#routesIllustrationDisc)" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={100} cy={100} r={94} fill={map.land} />
        <Path
          d="M150 20Q190 30 200 84Q166 88 156 62ZM10 120Q44 112 58 140T40 184Q14 164 10 120ZM94 74Q118 68 122 94T100 112Q88 94 94 74Z"
          fill={map.park}
        />
        <Path
          d="M0 84L200 108M28 20L52 200M0 160L200 136M110 0L104 200M176 30L160 200"
          fill="none"
          stroke={map.road}
          strokeWidth={3}
        />
        <Path d={RIVER} fill="none" stroke={map.water} strokeWidth={10} />
        <Path d={CANAL} fill="none" stroke={map.waterMinor} strokeWidth={10} />
        <Path d={CANAL} fill="none" stroke={map.route} strokeWidth={4.5} strokeDasharray="0.1 9" />
      </G>
      <Circle cx={70} cy={50} r={7} fill={map.routeCasing} stroke={map.route} strokeWidth={4} />
      <Circle cx={118} cy={164} r={14} fill={colors.text} stroke={map.routeCasing} strokeWidth={2} />
      <Path
        d="M113.5 171V158H123L121 161.5L123 165H113.5"
        fill={colors.surface}
        stroke={colors.surface}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
