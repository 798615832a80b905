import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, useTheme } from '../../theme';

export function SearchPill(): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isWide } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('search.placeholder')}
      onPress={() => navigation.navigate('Search', { purpose: 'map' })}
      style={styles.pill}
    >
      <Icon name="magnify" color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} style={styles.label}>
        {t(isCompact || isWide ? 'search.title' : 'search.placeholder')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  pill: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.searchBarHeight,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  label: { flexShrink: 1 },
}));
