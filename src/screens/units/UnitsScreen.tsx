import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { changeUnits } from '../../hooks/account/usePreferenceSync';
import { useFormat } from '../../hooks/useFormat';
import { useSettingsStore } from '../../stores/settingsStore';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const EXAMPLE = { distanceKm: 30, speedKmh: 10, clearanceM: 4.2 };

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useSettingsStore(settings => settings.units);
  const prefersNauticalUnits = useSettingsStore(settings => settings.prefersNauticalUnits);
  return (
    <Screen>
      <RowGroup isInset={false}>
        {UNIT_SYSTEMS.map(system => (
          <ListRow
            key={system}
            title={t(`unitSettings.systems.${system}.title`)}
            subtitle={t(`unitSettings.systems.${system}.subtitle`)}
            isChecked={system === units}
            onPress={() => changeUnits({ units: system })}
          />
        ))}
      </RowGroup>
      <Card>
        <ListRow
          title={t('unitSettings.nautical')}
          subtitle={t('unitSettings.nauticalNote')}
          trailing={
            <Toggle
              accessibilityLabel={t('unitSettings.nautical')}
              isOn={prefersNauticalUnits}
              onChange={isOn => changeUnits({ prefersNauticalUnits: isOn })}
            />
          }
        />
      </Card>
      <Section title={t('unitSettings.example')}>
        <RowGroup>
          <ListRow
            icon="map-marker-distance"
            title={t('result.distance')}
            value={format.formatDistance(EXAMPLE.distanceKm).text}
          />
          <ListRow
            icon="speedometer"
            title={t('boatEditor.fields.cruiseKmh')}
            value={format.formatSpeed(EXAMPLE.speedKmh).text}
          />
          <ListRow
            icon="bridge"
            title={t('unitSettings.clearance')}
            value={format.formatLimit(EXAMPLE.clearanceM).text}
          />
        </RowGroup>
        <Text variant="footnote" color="textSecondary">
          {t('unitSettings.roundingNote')}
        </Text>
      </Section>
    </Screen>
  );
}
