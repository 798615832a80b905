import { FREE_SAVED_ROUTE_LIMIT } from '@keelway/domain/entitlement';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LimitedFontScale, Text } from '../../components/Text';
import { createStyles } from '../../theme';

const FREE_FEATURES = ['planning', 'weather'] as const;
const PREMIUM_FEATURES = ['liveRouting', 'ais', 'offline', 'timing'] as const;

interface ComparisonRowProps {
  /** The whole row in words, since its cells hold only icons. */
  accessibilityLabel?: string;
  title: ReactNode;
  free: ReactNode;
  premium: ReactNode;
}

function ComparisonRow({ accessibilityLabel, title, free, premium }: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <View style={styles.titleCell}>{title}</View>
      <LimitedFontScale>
        <View style={[styles.cell, styles.freeCell]}>{free}</View>
        <View style={[styles.cell, styles.premiumCell]}>{premium}</View>
      </LimitedFontScale>
    </View>
  );
}

function CellText({ isPremium = false, children }: { isPremium?: boolean; children: string | number }): ReactElement {
  return (
    <Text
      variant="footnoteStrong"
      color={isPremium ? 'primaryText' : 'textSecondary'}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </Text>
  );
}

export function PlanComparison(): ReactElement {
  const { t } = useTranslation();

  function renderFeature(
    feature: (typeof FREE_FEATURES | typeof PREMIUM_FEATURES)[number],
    isFree: boolean,
  ): ReactElement {
    const title = t(`premium.features.${feature}`);
    return (
      <ComparisonRow
        key={feature}
        accessibilityLabel={t(isFree ? 'premium.inBothPlans' : 'premium.inPremiumOnly', { feature: title })}
        title={<Text variant="subhead">{title}</Text>}
        free={<Icon name={isFree ? 'check-bold' : 'minus'} size="small" color="textSecondary" />}
        premium={<Icon name="check-bold" size="small" color="primaryText" />}
      />
    );
  }

  return (
    <RowGroup isInset={false}>
      <ComparisonRow
        title={
          <Text variant="footnoteStrong" color="textSecondary">
            {t('premium.comparison')}
          </Text>
        }
        free={<CellText>{t('premium.free')}</CellText>}
        premium={<CellText isPremium>{t('premium.name')}</CellText>}
      />
      {FREE_FEATURES.map(feature => renderFeature(feature, true))}
      <ComparisonRow
        title={<Text variant="subhead">{t('menu.savedRoutes')}</Text>}
        free={<CellText>{FREE_SAVED_ROUTE_LIMIT}</CellText>}
        premium={<CellText isPremium>{t('premium.noLimit')}</CellText>}
      />
      {PREMIUM_FEATURES.map(feature => renderFeature(feature, false))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  titleCell: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
  cell: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xxs },
  freeCell: { width: '17%' },
  premiumCell: { width: '25%', backgroundColor: colors.primarySubtle },
}));
