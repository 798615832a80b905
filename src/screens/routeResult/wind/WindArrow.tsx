import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import type { ColorName } from '../../../theme';

interface WindArrowProps {
  windFromDeg: number;
  size?: number;
  color?: ColorName;
}

/** Points the way that the wind blows, with north up. */
export function WindArrow({ windFromDeg, size, color = 'primaryText' }: WindArrowProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${windFromDeg}deg` }] }}>
      <Icon name="arrow-down" size={size} color={color} />
    </View>
  );
}
