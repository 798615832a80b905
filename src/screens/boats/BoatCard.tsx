import type { Boat } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { BoatThumbnail } from '../../components/illustrations/BoatDrawing';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { describeBoat } from '../../utils/boatLabels';

interface BoatCardProps {
  boat: Boat;
  isActive: boolean;
  isActivating: boolean;
  onEdit: () => void;
  onActivate: () => void;
  onDelete: () => void;
}

export function BoatCard({ boat, isActive, isActivating, onEdit, onActivate, onDelete }: BoatCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card style={isActive && styles.activeCard}>
      <ListRow
        isEmphasized
        leading={<BoatThumbnail type={boat.type} />}
        title={boat.name}
        subtitle={describeBoat(t, format, boat)}
        onPress={onEdit}
      />
      <Divider />
      <Row gap="sm" style={styles.actions}>
        {isActive ? (
          <Badge tone="info" icon="check-circle" label={t('boats.active')} />
        ) : (
          <Button
            variant="text"
            label={t('boats.activate')}
            accessibilityLabel={t('boats.activateNamed', { name: boat.name })}
            isLoading={isActivating}
            onPress={onActivate}
            style={styles.activateButton}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('boats.delete', { name: boat.name })}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  activeCard: { borderColor: colors.primary },
  actions: {
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  activateButton: { flexShrink: 1, marginLeft: -spacing.sm },
}));
