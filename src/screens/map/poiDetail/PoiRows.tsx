import type { Poi } from '@keelway/domain/places';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { openLink } from '../../../components/openLink';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/ToastHost';
import { useFormat } from '../../../hooks/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme';
import { formatVhfChannels } from '../../../utils/placeLabels';
import { SheetRows } from '../SheetRows';

const WEB_SCHEME_PATTERN = /^https?:\/\//i;

function getFuelName(t: TFunction, fuel: string): string {
  if (fuel === 'diesel' || fuel === 'gasoline' || fuel === 'electricity') {
    return t(`poi.fuelNames.${fuel}`);
  }
  const rating = /^octane_(\d+)$/.exec(fuel)?.[1];
  return rating ? t('poi.fuelNames.octane', { rating }) : fuel.replaceAll('_', ' ').toUpperCase();
}

/** Map data is user-written, so any other scheme is treated as part of a host name. */
function getWebUrl(website: string): string {
  return WEB_SCHEME_PATTERN.test(website) ? website : `https://${website}`;
}

/** A POI's contact details, coordinates and weather link. */
export function PoiRows({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const position = { lat: poi.lat, lon: poi.lon };
  const coordinates = useFormat().formatCoordinates(position);
  const { name, vhf, fuels, website } = poi;
  const phone = poi.phone?.split(';')[0];

  function copyCoordinates(): void {
    clipboard.setText(coordinates);
    showToast({ tone: 'success', title: t('poi.coordinatesCopied') });
  }

  return (
    <SheetRows>
      {fuels && fuels.length > 0 && (
        <ListRow
          icon="gas-station-outline"
          title={t('poi.fuels')}
          value={fuels.map(fuel => getFuelName(t, fuel)).join(', ')}
        />
      )}
      {vhf && (
        <ListRow
          icon="radio-handheld"
          title={t('poi.vhf')}
          trailing={<Text variant="bodyStrong">{formatVhfChannels(vhf)}</Text>}
        />
      )}
      <ListRow
        icon="map-marker-outline"
        title={coordinates}
        trailing={
          <IconButton
            icon="content-copy"
            color="primaryText"
            accessibilityLabel={t('poi.copyCoordinates')}
            onPress={copyCoordinates}
            style={styles.copy}
          />
        }
      />
      <ListRow
        icon="weather-partly-cloudy"
        title={t('weather.title')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Weather', params: { position, name } })}
      />
      {phone && (
        <ListRow
          icon="phone-outline"
          title={phone}
          onPress={() => openLink(t, `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
        />
      )}
      {website && (
        <ListRow
          icon="web"
          title={website.replace(WEB_SCHEME_PATTERN, '')}
          onPress={() => openLink(t, getWebUrl(website))}
        />
      )}
    </SheetRows>
  );
}

const useStyles = createStyles(({ spacing }) => ({ copy: { margin: -spacing.md } }));
