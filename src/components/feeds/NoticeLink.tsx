import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../Button';

/** Opens the notice behind a route's warning or data gap; renders nothing without one. */
export function NoticeLink({ noticeId }: { noticeId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (noticeId === null) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="newspaper-variant-outline"
      label={t('news.readNotice')}
      onPress={() => navigation.navigate('NewsDetail', { noticeId })}
    />
  );
}
