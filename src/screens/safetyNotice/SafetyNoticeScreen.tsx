import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { BrandMark } from '../../components/illustrations/BrandMark';
import { ChartBackdrop } from '../../components/illustrations/ChartBackdrop';
import { Column } from '../../components/Stack';
import { LimitedFontScale, Text } from '../../components/Text';
import { SAFETY_ACK_VERSION } from '../../config/versions';
import type { StackScreenProps } from '../../navigation/types';
import { updateSettings } from '../../stores/settingsStore';
import { createStyles, useTheme } from '../../theme';

const RULES = [
  { key: 'lookout', icon: 'binoculars' },
  { key: 'heights', icon: 'bridge' },
  { key: 'charts', icon: 'map-legend' },
] as const;

export function SafetyNoticeScreen({ navigation }: StackScreenProps<'SafetyNotice'>): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          <ChartBackdrop />
          <Column gap="sm" style={[styles.column, styles.heroContent]}>
            <BrandMark />
            <LimitedFontScale>
              <Column>
                <Text variant="metric" color="onHeader" role="heading">
                  {t('common.appName')}
                </Text>
                <Text color="onHeaderSecondary">{t('safety.tagline')}</Text>
              </Column>
            </LimitedFontScale>
          </Column>
        </View>
        <Column gap="lg" style={[styles.column, styles.content]}>
          <Column gap="sm">
            <Text variant="largeTitle" role="heading">
              {t('safety.title')}
            </Text>
            <Text color="textSecondary">{t('safety.introduction')}</Text>
          </Column>
          {RULES.map(({ key, icon }) => (
            <FeatureRow key={key} icon={icon} title={t(`safety.${key}.title`)} text={t(`safety.${key}.text`)} />
          ))}
          <Button
            variant="text"
            label={t('safety.readInstructions')}
            onPress={() => navigation.navigate('UsageInstructions')}
          />
        </Column>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <View style={styles.column}>
          <Button label={t('safety.accept')} onPress={() => updateSettings({ safetyAckVersion: SAFETY_ACK_VERSION })} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.header },
  heroContent: { paddingVertical: spacing.xl },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', paddingHorizontal: spacing.xl },
  content: { paddingTop: spacing.xl },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
