import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import { Banner } from './Banner';

/** Says what failed and why; renders nothing while `error` is null. */
export function FailureBanner({ title, error }: { title: string; error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Banner tone="danger" icon="alert-circle" title={title} message={getErrorMessage(t, error)} />;
}
