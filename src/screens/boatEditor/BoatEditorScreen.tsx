import { zodResolver } from '@hookform/resolvers/zod';
import { type Boat, PRESET_BOATS, upsertBoat } from '@keelway/domain/boat';
import { formatInstant } from '@keelway/domain/time';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FailureBanner } from '../../components/FailureBanner';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/account/useAccount';
import { useBoatUpdate } from '../../hooks/account/useBoatUpdate';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/types';
import { useHeaderAction } from '../../navigation/useHeaderAction';
import { createDocumentId } from '../../services/account/firestoreRequest';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../stores/settingsStore';
import { DeleteBoatDialog } from '../boats/DeleteBoatDialog';
import { BoatFields } from './BoatFields';
import { type BoatDraft, createFormSchema, createFormValues, type NumberFormat } from './boatForm';

// The dimensions start empty: a prefilled air draft that nobody corrected would yield a wrong verdict.
const NEW_BOAT = { type: 'motor', cruiseKmh: PRESET_BOATS.motor.cruiseKmh, isActive: true } as const;

/** Returns the units as they were when the editor opened, since the fields' text is in those units. */
function useInitialNumberFormat(): NumberFormat {
  const { formatNumber } = useFormat();
  const [format] = useState(() => {
    const { units, prefersNauticalUnits } = useSettingsStore.getState();
    return { units, prefersNauticalUnits, decimalSeparator: formatNumber(0.5, 1).replace(/\d/g, '') };
  });
  return format;
}

export function BoatEditorScreen({ navigation, route }: StackScreenProps<'BoatEditor'>): ReactElement {
  const { t } = useTranslation();
  const { backend, clock, haptics } = useServices();
  const userId = useAccount()?.uid ?? '';
  const storedBoat = route.params?.boat;
  const format = useInitialNumberFormat();
  // Chosen once, so that a repeated save writes the same document.
  const [id] = useState(() => storedBoat?.id ?? createDocumentId(backend.firestore));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const boatUpdate = useBoatUpdate();
  const form = useForm({
    resolver: zodResolver(createFormSchema(storedBoat ?? NEW_BOAT, format)),
    defaultValues: createFormValues(storedBoat ?? NEW_BOAT, format),
    mode: 'onTouched',
  });

  function saveBoat(draft: BoatDraft): void {
    const boat: Boat = { ...draft, id, userId, updatedAt: formatInstant(clock.getTimeMs()) };
    boatUpdate.mutate(boats => upsertBoat(boats, boat), {
      onSuccess() {
        haptics.play('success');
        setIsFinished(true);
      },
    });
  }

  useHeaderAction(
    storedBoat
      ? {
          icon: 'trash-can-outline',
          label: t('boats.delete', { name: storedBoat.name }),
          onPress: () => setIsConfirmingDeletion(true),
        }
      : null,
  );
  // Leaving waits for a render, which lifts the discard guard.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen
      footer={
        <>
          <FailureBanner title={t('form.saveFailed')} error={boatUpdate.error} />
          <Button
            label={t('boatEditor.save')}
            isLoading={boatUpdate.isPending}
            onPress={form.handleSubmit(saveBoat, () => haptics.play('error'))}
          />
        </>
      }
    >
      <BoatFields form={form} format={format} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isFinished} />
      {storedBoat && isConfirmingDeletion && !isFinished && (
        <DeleteBoatDialog
          boat={storedBoat}
          onDeleted={() => setIsFinished(true)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
