import { fromWallClockMs, toWallClockMs, type UtcOffsetLookup } from '@keelway/domain/time';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTimeMs } from '../hooks/useCurrentTimeMs';
import { useFormat } from '../hooks/useFormat';
import { useServices } from '../services/ServicesContext';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const getDeviceUtcOffsetMin: UtcOffsetLookup = epochMs => moment(epochMs).utcOffset();

interface DepartureFieldsProps {
  departureMs: number;
  /** The time zone in which the departure is shown and entered. */
  getOffsetMin: UtcOffsetLookup;
  /** A time in the past becomes the present. */
  onChange: (departureMs: number) => void;
}

/** A date field and a time field that open the system's pickers. */
export function DepartureFields({ departureMs, getOffsetMin, onChange }: DepartureFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { DateTimePicker } = useServices();
  const styles = useStyles();
  const nowMs = useCurrentTimeMs();
  const [mode, setMode] = useState<'date' | 'time' | null>(null);
  const offsetMin = getOffsetMin(departureMs);

  // The picker works in the device's time zone, so it gets the date that shows the same wall-clock time there.
  function toPickerDate(epochMs: number): Date {
    return new Date(fromWallClockMs(toWallClockMs(epochMs, getOffsetMin), getDeviceUtcOffsetMin));
  }

  function confirmDate(date: Date): void {
    setMode(null);
    onChange(Math.max(nowMs, fromWallClockMs(toWallClockMs(date.getTime(), getDeviceUtcOffsetMin), getOffsetMin)));
  }

  const fields = [
    { mode: 'date', icon: 'calendar-blank-outline', text: formatDay(departureMs, nowMs, offsetMin) },
    { mode: 'time', icon: 'clock-outline', text: formatTime(departureMs, offsetMin) },
  ] as const;
  return (
    <Row gap="sm" isWrapping>
      {fields.map(field => (
        <Touchable
          key={field.mode}
          aria-label={`${t(`trip.departure.${field.mode}`)}: ${field.text}`}
          onPress={() => setMode(field.mode)}
          style={styles.field}
        >
          <Icon name={field.icon} size="medium" color="textSecondary" />
          <Text variant="bodyStrong">{field.text}</Text>
        </Touchable>
      ))}
      {mode && (
        <DateTimePicker
          mode={mode}
          title={t(`trip.departure.${mode}`)}
          value={toPickerDate(departureMs)}
          minimumDate={toPickerDate(nowMs)}
          onConfirm={confirmDate}
          onClose={() => setMode(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexGrow: 1,
    minHeight: sizes.inputHeight,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
