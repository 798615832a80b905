import type { Warning } from '@keelway/domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NoticeLink } from '../../../components/feeds/NoticeLink';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import type { PlannedRoute } from '../../../stores/plannedRouteStore';
import { createStyles } from '../../../theme';
import { describeWarning } from '../../../utils/findingText';
import { getStructureKind } from '../../../utils/routeVerdict';
import { ClearanceDiagram } from './ClearanceDiagram';

const DIMENSION_KEYS = ['airDraftM', 'draftM', 'beamM', 'lengthM'] as const;

interface ObstacleCardProps {
  route: PlannedRoute;
  warning: Warning;
  onPress: () => void;
  onChangeBoat: () => void;
}

/** Explains the first obstacle of a blocked route, and what boat would pass. */
export function ObstacleCard({ route, warning, onPress, onChangeBoat }: ObstacleCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { response, boat } = route;
  const { title, message } = describeWarning(t, format, warning, getStructureKind(response, warning));
  const furtherCount = response.warnings.filter(other => other.isBlocking).length - 1;
  const passingLimits = DIMENSION_KEYS.flatMap(key => {
    const limitM = response.passingDimensions?.[key] ?? null;
    return limitM === null ? [] : [t(`result.passing.${key}`, { limit: format.formatLimit(limitM).text })];
  });
  const notes = [
    ...(furtherCount > 0 ? [t('result.furtherObstacles', { count: furtherCount })] : []),
    ...(passingLimits.length > 0 ? [t('result.wouldPass', { limits: passingLimits.join(', ') })] : []),
  ];
  return (
    <Card>
      <Touchable onPress={onPress} accessibilityHint={t('result.showOnMap')} style={styles.heading}>
        <Row isWrapping style={styles.titleRow}>
          <Text variant="bodyStrong" color="danger" style={styles.title}>
            {title}
          </Text>
          <Text variant="footnoteStrong" color="danger">
            {format.formatRoutePosition(warning.startKm)}
          </Text>
        </Row>
        <Text variant="subhead">{message}</Text>
      </Touchable>
      {warning.reason === 'height' && warning.required !== null && warning.available !== null && (
        <ClearanceDiagram boatType={boat.profile.type} requiredM={warning.required} availableM={warning.available} />
      )}
      <Row isWrapping style={styles.footer}>
        <Text variant="footnote" color="textSecondary" style={styles.notes}>
          {notes.join(' ')}
        </Text>
        <Row isWrapping style={styles.actions}>
          <NoticeLink noticeId={warning.noticeId} />
          <Button variant="text" label={t('result.changeBoat')} onPress={onChangeBoat} />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.dangerSubtle },
  titleRow: { alignItems: 'baseline', justifyContent: 'space-between', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  footer: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  actions: { flexShrink: 1, marginLeft: -spacing.sm },
  notes: { flexGrow: 1, flexBasis: 160, paddingVertical: spacing.sm, paddingRight: spacing.sm },
}));
