import { BOAT_TYPES, type BoatProfile, type BoatType, PRESET_BOATS } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { RowGroup, Section } from '../../components/Card';
import { FailureBanner } from '../../components/FailureBanner';
import { BoatThumbnail } from '../../components/illustrations/BoatDrawing';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useAccountGate } from '../../hooks/account/useAccountGate';
import { useBoatActivation } from '../../hooks/account/useBoatActivation';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/types';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../theme';
import { describeBoat } from '../../utils/boatLabels';

interface BoatRowProps {
  name: string;
  profile: BoatProfile;
  isChecked: boolean;
  isPending: boolean;
  onPress: () => void;
}

function BoatRow({ name, profile, isChecked, isPending, onPress }: BoatRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <ListRow
      isEmphasized
      leading={<BoatThumbnail type={profile.type} />}
      title={name}
      subtitle={describeBoat(t, format, profile)}
      trailing={isPending && <ActivityIndicator color={colors.primaryText} />}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}

export function BoatPickerScreen({ navigation }: StackScreenProps<'BoatPicker'>): ReactElement {
  const { t } = useTranslation();
  const activeBoat = useActiveBoat();
  const { data: boats, isLoading, error } = useAccountData('boats');
  const { activate, pendingBoatId } = useBoatActivation();
  const presetBoatType = useSettingsStore(settings => settings.presetBoatType);
  const addBoat = useAccountGate(() => navigation.navigate('BoatEditor'));

  function chooseBoat(boatId: string | null): void {
    if (boatId === activeBoat.id) {
      navigation.goBack();
    } else {
      activate(boatId, navigation.goBack);
    }
  }

  function choosePreset(type: BoatType): void {
    updateSettings({ presetBoatType: type });
    chooseBoat(null);
  }

  return (
    <Screen>
      <Section title={t('boats.ownSection')}>
        {isLoading && <SkeletonCard />}
        <FailureBanner title={t('boats.loadFailed')} error={boats ? null : error} />
        <RowGroup isInset={false}>
          {boats?.map(boat => (
            <BoatRow
              key={boat.id}
              name={boat.name}
              profile={boat}
              isChecked={boat.id === activeBoat.id}
              isPending={boat.id === pendingBoatId}
              onPress={() => chooseBoat(boat.id)}
            />
          ))}
          <ListRow icon="plus" title={t('boats.add')} onPress={addBoat} />
        </RowGroup>
      </Section>
      <Section title={t('boatPicker.presetSection')}>
        <RowGroup isInset={false}>
          {BOAT_TYPES.map(type => (
            <BoatRow
              key={type}
              name={t(`boatPicker.presets.${type}`)}
              profile={PRESET_BOATS[type]}
              isChecked={activeBoat.id === null && type === presetBoatType}
              isPending={pendingBoatId === null && type === presetBoatType}
              onPress={() => choosePreset(type)}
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
