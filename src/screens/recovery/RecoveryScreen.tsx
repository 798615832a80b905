import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { createStyles, useTheme } from '../../theme';

/** Replaces the whole app after a render error, so it uses no navigation, store or query. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title={t('recovery.title')}
          message={t('recovery.message')}
          illustration={<IconTile icon="lifebuoy" tone="danger" isLarge />}
          action={{ label: t('recovery.restart'), icon: 'refresh', onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
