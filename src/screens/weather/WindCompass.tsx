import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { createStyles, useTheme } from '../../theme';
import { UNKNOWN_FIGURE } from '../../utils/guidanceText';

export const COMPASS_SIZE = 104;
const RADIUS = COMPASS_SIZE / 2;
const LABEL_RADIUS = 43;
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
/** Every ten degrees, except where a cardinal letter is. */
const TICK_BEARINGS_DEG = Array.from({ length: 36 }, (_, index) => index * 10).filter(
  bearingDeg => (bearingDeg + 10) % 90 > 20,
);

/** The arrow flies with the wind, and the centre names where it comes from. The card's text says the same. */
export function WindCompass({ windFromDeg }: { windFromDeg: number | null }): ReactElement {
  const { formatCompassPoint } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.compass}>
      <Svg
        width={COMPASS_SIZE}
        height={COMPASS_SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${COMPASS_SIZE} ${COMPASS_SIZE}`}
        style={styles.layer}
      >
        <Circle r={RADIUS} fill={colors.surfaceMuted} />
        {TICK_BEARINGS_DEG.map(bearingDeg => (
          <Line key={bearingDeg} y1={-48} y2={-43} stroke={colors.borderStrong} transform={`rotate(${bearingDeg})`} />
        ))}
        {windFromDeg !== null && (
          <G transform={`rotate(${windFromDeg})`}>
            <Line y1={-31} y2={26} stroke={colors.primary} strokeWidth={2.5} />
            <Circle cy={-31} r={4} fill={colors.surface} stroke={colors.primary} strokeWidth={2.5} />
            <Path d="M0 37L-7 21L0 25L7 21Z" fill={colors.primary} />
          </G>
        )}
        <Circle r={17} fill={colors.surface} />
      </Svg>
      {CARDINAL_BEARINGS_DEG.map(bearingDeg => {
        const transform = [
          { rotate: `${bearingDeg}deg` },
          { translateY: -LABEL_RADIUS },
          { rotate: `${-bearingDeg}deg` },
        ];
        return (
          <Text
            key={bearingDeg}
            variant="captionStrong"
            color={bearingDeg === 0 ? 'text' : 'textSecondary'}
            allowFontScaling={false}
            style={[styles.layer, { transform }]}
          >
            {formatCompassPoint(bearingDeg)}
          </Text>
        );
      })}
      <Text variant="subheadStrong" allowFontScaling={false}>
        {windFromDeg === null ? UNKNOWN_FIGURE : formatCompassPoint(windFromDeg)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  compass: { width: COMPASS_SIZE, height: COMPASS_SIZE, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
}));
