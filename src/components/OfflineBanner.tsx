import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
      style={style}
    />
  );
}
