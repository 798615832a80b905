import type { Span, StructureLimits } from '@keelway/domain/navigability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { type Statistic, StatisticRow } from '../../../components/Figure';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useActiveBoat } from '../../../hooks/useActiveBoat';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme';
import { describeFit } from './fitDescription';

/** A bridge's or lock's dimensions, and whether the active boat fits. */
export function StructureCard({ limits }: { limits: StructureLimits }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const boat = useActiveBoat();

  function createStatistic(label: string, valueM: number | null, missingText: string = t('common.unknown')): Statistic {
    return valueM === null ? { label, value: missingText } : { label, ...format.formatLimit(valueM) };
  }

  function listSpanStatistics({ type, clearanceM, openClearanceM, widthM }: Span): Statistic[] {
    const heights =
      type === 'fixed'
        ? [createStatistic(t('poi.height'), clearanceM)]
        : [
            createStatistic(t('poi.heightClosed'), clearanceM),
            createStatistic(t('poi.heightOpen'), openClearanceM, type === 'opening' ? t('poi.noLimit') : undefined),
          ];
    return [...heights, createStatistic(t('poi.width'), widthM)];
  }

  const statisticRows =
    limits.kind === 'lock'
      ? [
          [
            createStatistic(t('poi.length'), limits.chamberLengthM),
            createStatistic(t('poi.width'), limits.chamberWidthM),
          ],
        ]
      : limits.spans.map(listSpanStatistics);

  return (
    <Card>
      <Banner {...describeFit(t, format, limits, boat)} style={styles.verdict} />
      {statisticRows.map((statistics, index) => (
        <Column key={index} gap="xxs" style={styles.statistics}>
          {statisticRows.length > 1 && (
            <Text variant="captionStrong" color="textSecondary">
              {t('poi.span', { number: index + 1 })}
            </Text>
          )}
          <StatisticRow statistics={statistics} />
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  verdict: { borderRadius: 0 },
  statistics: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
