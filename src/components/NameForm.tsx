import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import { FormTextField } from './FormTextField';

interface NameFormProps {
  submitLabel: string;
  initialName: string;
  nameSchema: z.ZodString;
  /** The request that `onSubmit` starts. When it fails, the form shows why and keeps the name. */
  mutation: Pick<UseMutationResult, 'isPending' | 'error'>;
  onSubmit: (name: string) => void;
}

/** The content of a dialog that asks for one name. */
export function NameForm({ submitLabel, initialName, nameSchema, mutation, onSubmit }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(z.object({ name: nameSchema })), defaultValues: { name: initialName } });
  const submit = form.handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        errorText={t('form.invalidName', { maxLength: nameSchema.maxLength ?? Infinity })}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FailureBanner title={t('form.saveFailed')} error={mutation.error} />
      <Button label={submitLabel} isLoading={mutation.isPending} onPress={submit} />
    </>
  );
}
