import type { BoatType } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Card } from '../../components/Card';
import { BOAT_DRAWING_EXTENTS, BOAT_DRAWING_LENGTH, BoatDrawing } from '../../components/illustrations/BoatDrawing';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../theme';

const WIDTH = 286;
const HEIGHT = 168;
const WATERLINE_Y = 104;
const LENGTH_LINE_Y = 136;
const LABEL_WIDTH = 64;
const SCALES: Record<BoatType, number> = { motor: 0.72, sail: 0.6, row: 0.72 };

interface Dimension {
  text: string;
  isInvalid: boolean;
}

interface DimensionDiagramProps {
  type: BoatType;
  length: Dimension;
  draft: Dimension;
  airDraft: Dimension;
}

/** Shows where each dimension is measured, and marks the ones with an error. The fields carry the same values. */
export function DimensionDiagram({ type, length, draft, airDraft }: DimensionDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const scale = SCALES[type];
  const { height, depth, topX } = BOAT_DRAWING_EXTENTS[type];
  const sternX = (WIDTH - BOAT_DRAWING_LENGTH * scale) / 2;
  const bowX = WIDTH - sternX;
  const topY = WATERLINE_Y - height * scale;
  const keelY = WATERLINE_Y + depth * scale;
  const airDraftX = LABEL_WIDTH;
  const draftX = WIDTH - LABEL_WIDTH;
  const getLineColor = ({ isInvalid }: Dimension): string => (isInvalid ? colors.danger : colors.text);

  function renderLabel(title: string, { text, isInvalid }: Dimension): ReactElement {
    return (
      <>
        <Text
          variant="caption"
          color={isInvalid ? 'danger' : 'textSecondary'}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="subheadStrong" color={isInvalid ? 'danger' : 'text'} allowFontScaling={false} numberOfLines={1}>
          {text}
        </Text>
      </>
    );
  }

  return (
    <Card>
      <View style={styles.water} />
      <View aria-hidden style={styles.drawing}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={`M${airDraftX} ${topY}H${sternX + topX * scale}M${WIDTH / 2} ${keelY}H${draftX}`}
            stroke={colors.borderStrong}
            strokeDasharray="3 3"
          />
          <G transform={`translate(${sternX} ${WATERLINE_Y}) scale(${scale})`}>
            <BoatDrawing type={type} />
          </G>
          <G strokeWidth={1.5} fill="none">
            <Path d={`M${airDraftX - 4} ${topY}h8m-4 0V${WATERLINE_Y}m-4 0h8`} stroke={getLineColor(airDraft)} />
            <Path d={`M${draftX - 4} ${WATERLINE_Y}h8m-4 0V${keelY}m-4 0h8`} stroke={getLineColor(draft)} />
            <Path d={`M${sternX} ${LENGTH_LINE_Y - 4}v8m0 -4H${bowX}m0 -4v8`} stroke={getLineColor(length)} />
          </G>
        </Svg>
        <View style={styles.airDraftLabel}>{renderLabel(t('boatEditor.fields.airDraftM'), airDraft)}</View>
        <View style={styles.draftLabel}>{renderLabel(t('boatEditor.fields.draftM'), draft)}</View>
        <View style={styles.lengthLabel}>{renderLabel(t('boatEditor.fields.lengthM'), length)}</View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  water: {
    position: 'absolute',
    top: WATERLINE_Y,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.map.waterOffshore,
  },
  drawing: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  airDraftLabel: {
    position: 'absolute',
    left: 0,
    bottom: HEIGHT - WATERLINE_Y + spacing.sm,
    width: LABEL_WIDTH - spacing.sm,
    alignItems: 'flex-end',
  },
  draftLabel: { position: 'absolute', right: 0, top: WATERLINE_Y + spacing.xxs, width: LABEL_WIDTH - spacing.sm },
  lengthLabel: {
    position: 'absolute',
    top: LENGTH_LINE_Y,
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
