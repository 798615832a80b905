import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';

/** Points the way that the wind blows, with north up. */
export function WindArrow({ windFromDeg, isSmall = false }: { windFromDeg: number; isSmall?: boolean }): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${windFromDeg}deg` }] }}>
      <Icon name="arrow-down" size={isSmall ? 'small' : 'standard'} color="primaryText" />
    </View>
  );
}
