import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Ends a list that `usePagedItems` has shortened. */
export function ShowMoreButton({ hiddenCount, onPress }: { hiddenCount: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button variant="text" label={t('result.showMore', { count: hiddenCount })} onPress={onPress} />;
}
