import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE, signInCodeSchema } from '@keelway/domain/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/FormTextField';
import { showToast } from '../../components/ToastHost';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestSignInCode, signInWithCode } from '../../services/account/authRequests';
import { useServices } from '../../services/ServicesContext';

const codeFormSchema = z.object({ code: signInCodeSchema });

/** Takes the code that was mailed to `email`. */
export function CodeForm({ email }: { email: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });

  const signIn = useExclusiveMutation({
    mutationFn: (code: string) => signInWithCode(backend, email, code),
    onSuccess({ wasPasswordRemoved }) {
      if (wasPasswordRemoved) {
        showToast({
          tone: 'info',
          title: t('signIn.passwordRemovedTitle'),
          message: t('signIn.passwordRemovedMessage'),
        });
      }
    },
  });
  const resend = useExclusiveMutation({
    mutationFn: () => requestSignInCode(backend.api, email, i18n.language),
    onSuccess() {
      form.reset();
      signIn.reset();
      showToast({ tone: 'success', title: t('signIn.codeResent') });
    },
  });
  const submit = form.handleSubmit(({ code }) => signIn.mutate(code));

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('signIn.code', { digitCount: SIGN_IN_CODE.digitCount })}
        icon="numeric"
        errorText={t('signIn.invalidCode', { digitCount: SIGN_IN_CODE.digitCount })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FailureBanner title={t('signIn.steps.password.failure')} error={signIn.error} />
      <FailureBanner title={t('signIn.steps.code.failure')} error={resend.error} />
      <Button label={t('signIn.title')} isLoading={signIn.isPending} isDisabled={!isOnline} onPress={submit} />
      <Button
        variant="secondary"
        label={t('signIn.resendCode')}
        isLoading={resend.isPending}
        isDisabled={!isOnline}
        onPress={resend.mutate}
      />
    </>
  );
}
