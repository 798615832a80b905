import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { MapLabel } from './MapLabel';

export function SampleDataLabel(): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  return (
    <MapLabel
      color="warning"
      leading={<Icon name="alert" size={sizes.iconBadge} color="warning" />}
      text={t('map.sampleData')}
    />
  );
}
