import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { deleteStoredQueries } from '../../services/queryPersistence';
import { useServices } from '../../services/ServicesContext';
import { RecoveryScreen } from './RecoveryScreen';

/** Reports a render error of `children` and shows the recovery screen, which mounts them again. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      onError={error => crashReporter.captureError(error)}
      // A cached response that causes the error would cause it again at every launch.
      onReset={() => deleteStoredQueries().catch(crashReporter.captureError)}
      fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRestart={() => resetErrorBoundary()} />}
    >
      {children}
    </ErrorBoundary>
  );
}
