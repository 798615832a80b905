import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useStorageFaultStore } from '../stores/deviceStorage';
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

/** Shows the toasts of `showToast`, and one when device storage fails. */
export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const storageFault = useStorageFaultStore(state => state.fault);
  useEffect(() => {
    if (storageFault) {
      showToast({
        tone: 'warning',
        title: t(`storage.${storageFault}.title`),
        message: t(`storage.${storageFault}.message`),
      });
    }
  }, [storageFault, t]);
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const useStyles = createStyles(({ shadows, sizes, spacing }) => ({
  container: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.lg },
  banner: shadows.floating,
}));
