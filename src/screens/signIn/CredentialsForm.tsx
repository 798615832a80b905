import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@keelway/domain/account';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  type Credentials,
  registerAccount,
  requestSignInCode,
  sendPasswordMail,
  signInWithPassword,
} from '../../services/account/authRequests';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';

export type CredentialsMode = 'password' | 'code' | 'register' | 'reset';

const PASSWORD_SCHEMAS: Record<CredentialsMode, z.ZodString> = {
  password: z.string().min(1),
  register: newPasswordSchema,
  code: z.string(),
  reset: z.string(),
};

interface CredentialsFormProps {
  mode: CredentialsMode;
  /** Renders nothing, and keeps what was typed. */
  isHidden: boolean;
  onCodeSent: (email: string) => void;
}

/** One form for every step that starts with an address, so the address survives a change of `mode`. */
export function CredentialsForm({ mode, isHidden, onCodeSent }: CredentialsFormProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { auth, api } = useServices().backend;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, clearErrors, setFocus } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: PASSWORD_SCHEMAS[mode] })),
    defaultValues: { email: '', password: '' },
  });

  const requestByMode: Record<CredentialsMode, (credentials: Credentials) => Promise<unknown>> = {
    password: credentials => signInWithPassword(auth, credentials),
    register: credentials => registerAccount(auth, credentials, i18n.language),
    code: ({ email }) => requestSignInCode(api, email, i18n.language).then(() => onCodeSent(email)),
    reset: ({ email }) => sendPasswordMail(auth, email, i18n.language),
  };
  const { mutate, reset, isPending, isSuccess, error } = useExclusiveMutation({ mutationFn: requestByMode[mode] });
  const submit = handleSubmit(credentials => mutate(credentials));

  useEffect(() => {
    clearErrors();
    reset();
  }, [mode, clearErrors, reset]);

  if (isHidden) {
    return null;
  }
  const hasPassword = mode === 'password' || mode === 'register';
  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        onSubmitEditing={() => (hasPassword ? setFocus('password') : submit())}
      />
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          label={t('signIn.password')}
          icon="lock-outline"
          placeholder={mode === 'register' ? t('signIn.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
          errorText={
            mode === 'register'
              ? t('signIn.shortPassword', { minLength: MIN_PASSWORD_LENGTH })
              : t('signIn.missingPassword')
          }
          secureTextEntry={!isPasswordVisible}
          autoComplete={mode === 'register' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              style={styles.visibilityButton}
            />
          }
        />
      )}
      <FailureBanner title={t(`signIn.steps.${mode}.failure`)} error={error} />
      {mode === 'reset' && isSuccess && (
        <Banner tone="success" title={t('signIn.resetSentTitle')} message={t('signIn.resetSentMessage')} />
      )}
      <Button label={t(`signIn.steps.${mode}.submit`)} isLoading={isPending} isDisabled={!isOnline} onPress={submit} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ visibilityButton: { marginRight: -spacing.sm } }));
