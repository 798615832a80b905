import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useTheme } from '../../theme';
import type { DateTimePickerComponent, DateTimePickerProps } from '../dateTimePicker';
import { useServices } from '../ServicesContext';

/** Android's picker is a dialog of its own, which the library opens imperatively. */
function AndroidPicker({ mode, value, minimumDate, onConfirm, onClose }: DateTimePickerProps): null {
  const { uses24HourClock } = useServices().locale;
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onClose,
    }),
  );
  useEffect(() => openPicker(), []);
  return null;
}

function IosPicker({ mode, title, value, minimumDate, onConfirm, onClose }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState(value);
  return (
    <Dialog title={title} onClose={onClose}>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        minimumDate={minimumDate}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        textColor={colors.text}
        onValueChange={(_event, date) => setDraft(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </Dialog>
  );
}

export const NativeDateTimePicker: DateTimePickerComponent = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
