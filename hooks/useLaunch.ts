import { useEffect, useState } from 'react';

import type { UpgradeListener } from '@/lib/database/openDatabase';
import { logError } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';
import { launchApp, type LaunchedApp } from '@/lib/store/launchApp';
import { recoveryActions, type RecoveryOutcome } from '@/lib/store/recoverySlice';

type Launch =
  | { status: 'pending' }
  | { status: 'upgrading'; fraction: number }
  | { status: 'failed'; error: unknown; relaunch: (recoveryOutcome?: RecoveryOutcome) => void }
  | { status: 'ready'; app: LaunchedApp };

// Android recreates the activity, and with it the React tree, in the same JavaScript runtime. A
// second launch would share the database connection and the incoming shares with the first.
const launchesByServices = new WeakMap<Services, Promise<LaunchedApp>>();

function ensureLaunched(
  services: Services,
  onUpgradeProgress: UpgradeListener,
): Promise<LaunchedApp> {
  const launch =
    launchesByServices.get(services) ??
    launchApp(services, onUpgradeProgress).catch((error) => {
      launchesByServices.delete(services);
      logError(services.logger, 'launchApp', error);
      throw error;
    });
  launchesByServices.set(services, launch);
  return launch;
}

export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });

  useEffect(() => {
    function startLaunch(recoveryOutcome?: RecoveryOutcome): void {
      setLaunch({ status: 'pending' });
      ensureLaunched(services, (fraction) => setLaunch({ status: 'upgrading', fraction })).then(
        (app) => {
          if (recoveryOutcome) app.store.dispatch(recoveryActions.outcomeChanged(recoveryOutcome));
          setLaunch({ status: 'ready', app });
        },
        (error: unknown) => setLaunch({ status: 'failed', error, relaunch: startLaunch }),
      );
    }
    startLaunch();
  }, [services]);

  return launch;
}
