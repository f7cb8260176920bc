import { useEffect, useState } from 'react';

import type { Services } from '@/lib/services/services';
import { launchApp, type LaunchedApp } from '@/lib/store/launchApp';

type Launch =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; app: LaunchedApp };

// Android recreates the activity, and with it the React tree, in the same JavaScript runtime. A
// second launch would share the database connection and the incoming shares with the first.
const launchesByServices = new WeakMap<Services, Promise<LaunchedApp>>();

function ensureLaunched(services: Services): Promise<LaunchedApp> {
  const launch = launchesByServices.get(services) ?? launchApp(services);
  launchesByServices.set(services, launch);
  launch.catch(() => launchesByServices.delete(services));
  return launch;
}

export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    ensureLaunched(services).then(
      (app) => setLaunch({ status: 'ready', app }),
      (error: unknown) =>
        setLaunch({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) }),
    );
  }, [services, attemptCount]);

  return launch;
}
