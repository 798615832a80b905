import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function WeatherSearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="header"
      icon="magnify"
      accessibilityLabel={t('weather.search')}
      onPress={() => navigation.navigate('Search', { purpose: 'weather' })}
    />
  );
}
