import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles, type Tone, useTheme } from '../theme';
import { Banner } from './Banner';

interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'banner', props: content });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
}

function ToastBanner(content: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Banner {...content} style={styles.banner} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { banner: ({ props }) => <ToastBanner {...props} /> };

export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const useStyles = createStyles(({ shadows, sizes, spacing }) => ({
  container: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.lg },
  banner: shadows.floating,
}));
