import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@keelway/domain/account';
import {
  FEEDBACK_CATEGORIES,
  feedbackEndpoint,
  feedbackMessageSchema,
  MAX_FEEDBACK_LENGTH,
} from '@keelway/domain/feedback';
import { type ReactElement, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmailField } from '../../components/EmailField';
import { EmptyState } from '../../components/EmptyState';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/FormTextField';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountClient } from '../../hooks/account/useAccountData';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import type { StackScreenProps } from '../../navigation/types';
import { createDocumentId } from '../../services/account/firestoreRequest';
import { useServices } from '../../services/ServicesContext';

const CATEGORY_ICONS = { question: 'help-circle-outline', bug: 'bug-outline', idea: 'lightbulb-outline' } as const;

const supportFormSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  message: feedbackMessageSchema,
  replyEmail: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(emailSchema.nullable()),
});
type SupportRequest = z.output<typeof supportFormSchema>;

export function SupportScreen({ navigation }: StackScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const { api, firestore } = useServices().backend;
  const account = useAccount();
  const client = useAccountClient();
  const { control, handleSubmit, setValue } = useForm<z.input<typeof supportFormSchema>, unknown, SupportRequest>({
    resolver: zodResolver(supportFormSchema),
    defaultValues: { category: 'question', message: '', replyEmail: '' },
  });
  const [category, message] = useWatch({ control, name: ['category', 'message'] });
  // A retry of the same text reuses its id and is stored once; an edited text is a new message.
  const idByContent = useRef(new Map<string, string>()).current;

  const { mutate, isPending, isSuccess, error } = useExclusiveMutation({
    async mutationFn(request: SupportRequest) {
      const content = JSON.stringify(request);
      const id = idByContent.get(content) ?? createDocumentId(firestore);
      idByContent.set(content, id);
      if (account) {
        await client.ensureProfile();
      }
      await api.call(feedbackEndpoint, { id, ...request });
    },
  });

  if (isSuccess) {
    return (
      <Screen>
        <EmptyState
          illustration={<IconTile icon="check" tone="success" isLarge />}
          title={t('support.sentTitle')}
          message={t('support.sentMessage')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <FailureBanner title={t('support.sendFailed')} error={error} />
          <Button
            icon="send"
            label={t('support.send')}
            isLoading={isPending}
            onPress={handleSubmit(request => mutate(request))}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('support.intro')}</Text>
      <Section title={t('support.category')}>
        <SegmentedControl
          accessibilityLabel={t('support.category')}
          options={FEEDBACK_CATEGORIES.map(value => ({
            value,
            label: t(`support.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          value={category}
          onChange={value => setValue('category', value)}
        />
      </Section>
      <Column gap="xs">
        <FormTextField
          control={control}
          name="message"
          label={t('support.message')}
          placeholder={t(`support.placeholders.${category}`)}
          errorText={t('support.invalidMessage', { maxLength: MAX_FEEDBACK_LENGTH })}
          multiline
        />
        <Text variant="caption" color={message.length > MAX_FEEDBACK_LENGTH ? 'danger' : 'textSecondary'} isTabular>
          {t('support.characterCount', { length: message.length, maxLength: MAX_FEEDBACK_LENGTH })}
        </Text>
      </Column>
      {account ? (
        <Text variant="subhead" color="textSecondary">
          {t('support.replyTo', { email: account.email })}
        </Text>
      ) : (
        <EmailField control={control} name="replyEmail" label={t('support.replyEmail')} />
      )}
      <Text variant="footnote" color="textSecondary">
        {t('support.emergencyNote')}
      </Text>
      <DiscardGuard hasChanges={message.trim() !== ''} />
    </Screen>
  );
}
