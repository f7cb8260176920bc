import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useRuntime } from '@/hooks/useRuntime';
import { recordDiagnostics } from '@/lib/features/diagnostics/diagnostics';
import { shellStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { logError } from '@/lib/services/logger';

import { FullScreenMessage } from './FullScreenMessage';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const runtime = useRuntime();
  useEffect(() => {
    logError(runtime.logger, 'renderScreen', error);
    void recordDiagnostics(runtime, { name: 'screenCrashed' });
  }, [runtime, error]);

  function returnToLibrary(): void {
    router.replace(routes.library);
    void retry();
  }

  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      color="danger"
      title={shellStrings.crashTitle}
      message={shellStrings.crashMessage}
    >
      <Button label={shellStrings.backToLibrary} onPress={returnToLibrary} />
    </FullScreenMessage>
  );
}
