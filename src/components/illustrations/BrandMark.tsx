import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
      <Rect width={1024} height={1024} rx={230} fill={primary} />
      <Path
        d="M484 204C388 316 316 468 288 648L484 578Z"
        fill={onPrimary}
        stroke={onPrimary}
        strokeWidth={24}
        strokeLinejoin="round"
      />
      <Path
        d="M540 204C636 316 708 468 736 648L540 578Z"
        fill={onPrimary}
        stroke={onPrimary}
        strokeWidth={24}
        strokeLinejoin="round"
        opacity={0.72}
      />
      <Path
        d="M280 786C368 786 430 752 512 716C594 752 656 786 744 786"
        fill="none"
        stroke={onPrimary}
        strokeWidth={52}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
