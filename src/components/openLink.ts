import type { TFunction } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from './ToastHost';

/** Opens `url` in the app that handles it, and shows a toast when there is none. */
export function openLink(t: TFunction, url: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('common.linkFailed'), message: url }));
}
