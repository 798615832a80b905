import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

type EmailFieldProps<Values extends FieldValues, Output> = Omit<FormTextFieldProps<Values, Output>, 'errorText'>;

export function EmailField<Values extends FieldValues, Output>(props: EmailFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      icon="email-outline"
      errorText={t('signIn.invalidEmail')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
