import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { BrandMark } from '../../components/illustrations/BrandMark';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/account/useAccount';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StackScreenProps } from '../../navigation/types';
import { createStyles, useTheme } from '../../theme';
import { CodeForm } from './CodeForm';
import { CredentialsForm, type CredentialsMode } from './CredentialsForm';

const METHODS = ['password', 'code'] as const;

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSignedIn = useAccount() !== null;
  const [mode, setMode] = useState<CredentialsMode>('password');
  const [codeEmail, setCodeEmail] = useState<string | null>(null);
  const isChoosingMethod = codeEmail === null && (mode === 'password' || mode === 'code');

  function goToPreviousStep(): void {
    setMode(codeEmail === null ? 'password' : 'code');
    setCodeEmail(null);
  }

  useBackHandler(isChoosingMethod ? null : goToPreviousStep);
  useEffect(() => {
    if (isSignedIn) {
      navigation.pop();
    }
  }, [isSignedIn, navigation]);

  const step = codeEmail === null ? mode : 'enterCode';
  return (
    <Screen>
      <Column gap="xs" style={styles.hero}>
        {!isCompact && <BrandMark />}
        <Text variant="largeTitle" role="heading" isCentered style={styles.title}>
          {t(`signIn.steps.${step}.title`)}
        </Text>
        <Text color="textSecondary" isCentered>
          {isOnline ? t(`signIn.steps.${step}.subtitle`, { email: codeEmail ?? '' }) : t('signIn.offline')}
        </Text>
      </Column>
      {isChoosingMethod && (
        <SegmentedControl
          accessibilityLabel={t('signIn.method')}
          options={METHODS.map(value => ({ value, label: t(`signIn.methods.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <CredentialsForm mode={mode} isHidden={codeEmail !== null} onCodeSent={setCodeEmail} />
      {codeEmail !== null && <CodeForm email={codeEmail} />}
      {step === 'password' && (
        <Row isWrapping style={styles.links}>
          <Button variant="text" label={t('signIn.register')} onPress={() => setMode('register')} />
          <Button variant="text" label={t('signIn.forgotPassword')} onPress={() => setMode('reset')} />
        </Row>
      )}
      {step === 'register' && (
        <Column>
          <Text variant="footnote" color="textSecondary" isCentered>
            {t('signIn.termsNote')}
          </Text>
          <Button variant="text" label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
        </Column>
      )}
      {!isChoosingMethod && (
        <Button
          variant="text"
          icon="arrow-left"
          label={t(codeEmail === null ? 'signIn.back' : 'signIn.changeEmail')}
          onPress={goToPreviousStep}
        />
      )}
      <Column gap="sm" style={styles.guest}>
        <Text variant="footnote" color="textSecondary" isCentered>
          {t('signIn.guestNote')}
        </Text>
        <Button variant="outline" label={t('signIn.continueAsGuest')} onPress={navigation.goBack} />
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  links: { justifyContent: 'space-between', margin: -spacing.sm },
  guest: { marginTop: 'auto' },
}));
