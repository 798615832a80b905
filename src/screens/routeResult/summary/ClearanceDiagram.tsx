import type { BoatType } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BOAT_DRAWING_EXTENTS, BoatDrawing } from '../../../components/illustrations/BoatDrawing';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles, useTheme } from '../../../theme';

const WIDTH = 220;
const HEIGHT = 92;
const WATERLINE_Y = 74;
const BOAT_TOP_Y = 20;
const DECK_BOTTOM_Y = 27;
const MAX_BOAT_SCALE = 0.72;

interface ClearanceDiagramProps {
  boatType: BoatType;
  requiredM: number;
  availableM: number;
}

/** A boat in front of a span that is too low for it. The drawing is not to scale. */
export function ClearanceDiagram({ boatType, requiredM, availableM }: ClearanceDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { formatBoatDimension, formatLimit } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const { height, topX } = BOAT_DRAWING_EXTENTS[boatType];
  const scale = Math.min(MAX_BOAT_SCALE, (WATERLINE_Y - BOAT_TOP_Y) / height);
  return (
    <View aria-hidden style={styles.diagram}>
      <View style={styles.water} />
      <Column style={styles.requiredLabel}>
        <Text variant="caption" color="danger" allowFontScaling={false}>
          {t('result.needs')}
        </Text>
        <Text variant="subheadStrong" color="danger" allowFontScaling={false}>
          {formatBoatDimension(requiredM).text}
        </Text>
      </Column>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.drawing}>
        <Path d={`M112 ${DECK_BOTTOM_Y}H194L182 38V${WATERLINE_Y}H126V38Z`} fill={colors.border} />
        <Rect x={108} y={15} width={90} height={DECK_BOTTOM_Y - 15} fill={colors.textSecondary} />
        <Path
          d="M109 15V5H197V15M127 5V15M144 5V15M162 5V15M180 5V15"
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.3}
        />
        <G transform={`translate(${96 - topX * scale} ${WATERLINE_Y}) scale(${scale})`}>
          <BoatDrawing type={boatType} />
        </G>
        <Path d={`M4 ${BOAT_TOP_Y}h10m-5 0V${WATERLINE_Y}m-5 0h10`} stroke={colors.dangerFill} strokeWidth={1.5} />
        <Path d={`M18 ${BOAT_TOP_Y}H100`} stroke={colors.dangerFill} strokeWidth={1.5} strokeDasharray="4 3" />
        <Path d={`M206 ${DECK_BOTTOM_Y}h10m-5 0V${WATERLINE_Y}m-5 0h10`} stroke={colors.text} strokeWidth={1.5} />
        <Circle cx={107} cy={BOAT_TOP_Y} r={8} fill={colors.dangerFill} stroke={colors.surface} strokeWidth={1.5} />
        <Path
          d={`M104 ${BOAT_TOP_Y - 3}l6 6m0 -6l-6 6`}
          stroke={colors.onDangerFill}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
      <Column style={styles.label}>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {t('result.available')}
        </Text>
        <Text variant="subheadStrong" allowFontScaling={false}>
          {formatLimit(availableM).text}
        </Text>
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  water: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: HEIGHT - WATERLINE_Y,
    backgroundColor: colors.map.waterCoastal,
  },
  drawing: { flexShrink: 1 },
  requiredLabel: { alignItems: 'flex-end' },
  label: { alignItems: 'flex-start' },
}));
