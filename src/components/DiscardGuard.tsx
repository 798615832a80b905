import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { ConfirmDialog } from './Dialog';

/** Asks before the user leaves a screen with unsaved input, by the header, a swipe or Android's back button. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        title={t('discard.title')}
        message={t('discard.message')}
        confirmButton={{
          label: t('discard.confirm'),
          variant: 'danger',
          onPress: () => navigation.dispatch(blockedAction),
        }}
        cancelLabel={t('discard.cancel')}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
