import { useEffect, useState } from 'react';

import type { Services } from '@/lib/services/services';
import { launchApp, type LaunchedApp } from '@/lib/store/launchApp';

type Launch =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; app: LaunchedApp };

export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    launchApp(services).then(
      (app) => setLaunch({ status: 'ready', app }),
      (error: unknown) =>
        setLaunch({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) }),
    );
  }, [services, attemptCount]);

  return launch;
}
