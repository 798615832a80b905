import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False for a child that scrolls itself, such as a FlashList; it then gets no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** Returns the bottom safe-area inset, or 0 inside a tab, where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The body of a screen under the navigation header: offline banner, safe areas, keyboard and tablet width. */
export function Screen({ footer, isScrollable = true, refreshControl, children }: ScreenProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const sideInsets = { paddingLeft: left, paddingRight: right };
  const contentBottomInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.screen}>
      <OfflineBanner style={[styles.offlineBanner, { paddingLeft: left + spacing.lg }]} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, sideInsets, { paddingBottom: contentBottomInset }]}
        >
          <View style={[styles.column, styles.paddedContent]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.screen, sideInsets, { paddingBottom: contentBottomInset }]}>
          <View style={[styles.column, styles.screen]}>{children}</View>
        </View>
      )}
      {footer && (
        <View style={[styles.footer, sideInsets, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBanner: { borderRadius: 0 },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  paddedContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
}));
