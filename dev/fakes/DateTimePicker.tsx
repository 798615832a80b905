import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const PATTERN = 'YYYY-MM-DD HH:mm';

/** Takes the date and time as text, where there is no system picker. */
export function FakeDateTimePicker({ title, value, onConfirm, onClose }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(moment(value).format(PATTERN));
  const draft = moment(text, PATTERN, true);
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField label={PATTERN} value={text} onChangeText={setText} />
      <Button label={t('common.done')} isDisabled={!draft.isValid()} onPress={() => onConfirm(draft.toDate())} />
    </Dialog>
  );
}
