import { isReadingOutdated, type WaterLevel } from '@keelway/domain/waterLevel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { Badge } from '../Badge';
import { Figure } from '../Figure';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const TREND_ICONS = {
  rising: 'trending-up',
  falling: 'trending-down',
  steady: 'trending-neutral',
  unknown: 'help',
} as const;

interface WaterLevelRowProps {
  level: WaterLevel;
  title: string;
  location?: string;
}

/** A gauge's level with its trend and the reading's age. */
export function WaterLevelRow({ level, title, location }: WaterLevelRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatWaterLevel } = useFormat();
  const styles = useStyles();
  const nowMs = useCurrentTimeMs();
  const trend = level.trend ?? 'unknown';
  const { highestNavigableCm } = level;
  const isAboveHighestNavigable = highestNavigableCm !== null && level.valueCm >= highestNavigableCm;

  return (
    <Column gap="sm" style={styles.container}>
      <Row gap="md" isWrapping>
        <Column gap="xxs" style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          {location !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {location}
            </Text>
          )}
          <Text variant="footnote" color="textSecondary">
            {t('waterLevels.measured', { age: formatAge(nowMs - Date.parse(level.measuredAt)) })}
          </Text>
        </Column>
        <Column gap="xxs" style={styles.reading}>
          <Figure {...formatWaterLevel(level.valueCm)} />
          {isReadingOutdated(level.measuredAt, nowMs) ? (
            <Badge tone="warning" icon="history" label={t('waterLevels.outdated')} />
          ) : (
            <Badge tone="neutral" icon={TREND_ICONS[trend]} label={t(`waterLevels.trend.${trend}`)} />
          )}
        </Column>
      </Row>
      {isAboveHighestNavigable && (
        <Badge
          tone="danger"
          label={t('waterLevels.aboveHighestNavigable', { level: formatWaterLevel(highestNavigableCm).text })}
        />
      )}
      {level.datum === 'seaLevel' && (
        <Text variant="footnote" color="textSecondary">
          {t('waterLevels.datum.seaLevel')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flexGrow: 1, flexBasis: '45%' },
  reading: { alignItems: 'flex-end' },
}));
