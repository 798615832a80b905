import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { ConfirmDialog } from './Dialog';

export function LocationSettingsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  return (
    <ConfirmDialog
      title={t('map.locationOffTitle')}
      message={t('map.locationOffMessage')}
      confirmButton={{
        label: t('map.openSettings'),
        onPress: () => {
          onClose();
          void location.openSettings();
        },
      }}
      onClose={onClose}
    />
  );
}
