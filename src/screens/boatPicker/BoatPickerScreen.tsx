import { BOAT_TYPES, PRESET_BOATS } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '../../components/Card';
import { BoatThumbnail } from '../../components/illustrations/BoatDrawing';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/types';
import { updateSettings } from '../../stores/settingsStore';
import { describeBoat } from '../../utils/boatLabels';

export function BoatPickerScreen({ navigation }: StackScreenProps<'BoatPicker'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const activeBoat = useActiveBoat();
  return (
    <Screen>
      <Section title={t('boatPicker.presetSection')}>
        <RowGroup isInset={false}>
          {BOAT_TYPES.map(type => (
            <ListRow
              key={type}
              isEmphasized
              leading={<BoatThumbnail type={type} />}
              title={t(`boatPicker.presets.${type}`)}
              subtitle={describeBoat(t, format, PRESET_BOATS[type])}
              isChecked={activeBoat.id === null && activeBoat.profile.type === type}
              onPress={() => {
                updateSettings({ presetBoatType: type });
                navigation.goBack();
              }}
            />
          ))}
        </RowGroup>
        <Text variant="footnote" color="textSecondary">
          {t('boatPicker.presetNote')}
        </Text>
      </Section>
    </Screen>
  );
}
