import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { useEntitlement } from '../../../hooks/account/useEntitlement';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { setAisVisibility, useAisLayerStore } from '../../../stores/aisLayerStore';

/** The AIS layer's switch; without premium, the way to the Premium screen. */
export function AisToggleRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPremium } = useEntitlement();
  const isVisible = useAisLayerStore(layer => layer.isVisible);
  const title = t('ais.title');
  return isPremium ? (
    <ListRow
      icon="radar"
      title={title}
      trailing={<Toggle accessibilityLabel={title} isOn={isVisible} onChange={setAisVisibility} />}
    />
  ) : (
    <ListRow
      icon="radar"
      title={title}
      trailing={<Badge tone="info" icon="lock" label={t('premium.name')} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
