import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';

const SYMBOL_SIZE = 22;

interface PinProps {
  /** Replaces the dot and the primary colour. */
  symbol?: { icon: IconName; color: string };
}

/** A pin whose tip is at the centre of its view, so that it can be centred on a position. */
export function Pin({ symbol }: PinProps): ReactElement {
  const { colors } = useTheme();
  const fill = symbol?.color ?? colors.primary;
  const contentColor = symbol ? colors.poi.onMarker : colors.onPrimary;
  return (
    <View>
      <Svg width={44} height={112} viewBox="-22 -56 44 112" aria-hidden>
        <Circle r={4} fill={fill} stroke={contentColor} strokeWidth={2} />
        <Path
          d="M0 -8C-6 -16 -18 -22 -18 -35A18 18 0 1 1 18 -35C18 -22 6 -16 0 -8Z"
          fill={fill}
          stroke={contentColor}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {!symbol && <Circle cy={-35} r={6.5} fill={contentColor} />}
      </Svg>
      {symbol && (
        <View style={styles.symbol}>
          <Icon name={symbol.icon} size={SYMBOL_SIZE} tint={contentColor} />
        </View>
      )}
    </View>
  );
}

// Centres the symbol in the pin's head.
const styles = StyleSheet.create({ symbol: { position: 'absolute', left: 11, top: 10 } });
