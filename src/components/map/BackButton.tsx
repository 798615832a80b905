import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

/** The back button of a map screen, which has no navigation header. */
export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="floating"
      icon="chevron-left"
      accessibilityLabel={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
