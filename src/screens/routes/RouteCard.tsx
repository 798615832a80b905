import type { SavedRoute } from '@keelway/domain/savedRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PackBadge } from '../../components/offlinePack/PackBadge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlannedBoatStatus } from '../../hooks/account/usePlannedBoatStatus';
import { useFormat } from '../../hooks/useFormat';
import { createStyles, useTheme } from '../../theme';
import { getBoatName } from '../../utils/boatLabels';
import { RouteThumbnail } from './RouteThumbnail';
import { describeFigures, describeSavedVerdict, getPlannedBoat } from './savedRouteText';

interface RouteCardProps {
  route: SavedRoute;
  isOpening: boolean;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function RouteCard({ route, isOpening, onOpen, onShowMenu }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const boatState = usePlannedBoatStatus(getPlannedBoat(route));
  const boatName = boatState.status === 'deleted' ? t('routes.deletedBoat') : getBoatName(t, boatState.boat);
  return (
    <Card>
      <Touchable aria-busy={isOpening} onPress={() => onOpen()} style={styles.content}>
        <RouteThumbnail thumbnail={route.thumbnail} />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {route.name}
          </Text>
          <Text variant="subhead">{describeFigures(t, format, route)}</Text>
          <Text variant="footnote" color="textSecondary">
            {`${boatName} · ${format.formatDate(Date.parse(route.createdAt))}`}
          </Text>
          <Row gap="xs" isWrapping style={styles.badges}>
            <Badge {...describeSavedVerdict(t, route, boatState)} />
            <PackBadge routeId={route.id} />
          </Row>
        </Column>
      </Touchable>
      {isOpening ? (
        <ActivityIndicator color={colors.primaryText} style={styles.corner} />
      ) : (
        <IconButton
          icon="dots-horizontal"
          accessibilityLabel={t('routes.showMenu', { name: route.name })}
          onPress={onShowMenu}
          style={styles.corner}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  name: { marginRight: spacing.xxl },
  badges: { marginTop: spacing.xs },
  corner: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
  },
}));
