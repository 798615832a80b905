import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { BOAT_ICONS, getBoatName } from '../../utils/boatLabels';

export function BoatChip(): ReactElement {
  const { t } = useTranslation();
  const { formatBoatDimension } = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const boat = useActiveBoat();
  const name = getBoatName(t, boat);
  const height = t('map.boatHeight', { height: formatBoatDimension(boat.profile.airDraftM).text });
  return (
    <Touchable
      aria-label={t('map.changeBoat', { name, height })}
      onPress={() => navigation.navigate('BoatPicker')}
      style={styles.chip}
    >
      <Icon name={BOAT_ICONS[boat.profile.type]} size="medium" color="primaryText" />
      <Text variant="subheadStrong" numberOfLines={1} style={styles.text}>
        {name}
      </Text>
      <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.text}>
        {height}
      </Text>
      <Icon name="chevron-down" size="medium" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.minTouchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  text: { flexShrink: 1 },
}));
