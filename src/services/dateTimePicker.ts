import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** The picker shows and returns dates in the device's time zone. */
  value: Date;
  minimumDate: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

/** The system's date or time picker. It is open while it is rendered. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
