import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { RecoveryOptions } from '@/components/recovery/RecoveryOptions';
import { isDatabaseDamagedError } from '@/lib/database/damage';
import { NewerDatabaseError } from '@/lib/database/openDatabase';
import { authorizeRecovery } from '@/lib/features/lock/authorizeRecovery';
import { recoverLibrary } from '@/lib/features/recovery/recoverLibrary';
import { deleteAllData } from '@/lib/features/reset/deleteAllData';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { commonStrings, recoveryStrings, shellStrings } from '@/lib/i18n/strings';
import type { Services } from '@/lib/services/services';
import type { RecoveryOutcome } from '@/lib/store/recoverySlice';

import { FullScreenMessage } from './FullScreenMessage';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

function describeFailure(error: unknown): { title: string; message: string } {
  if (error instanceof NewerDatabaseError) {
    return { title: shellStrings.newerDatabaseTitle, message: shellStrings.newerDatabaseMessage };
  }
  if (isStorageFullError(error)) return commonStrings.storageFull;
  if (isDatabaseDamagedError(error)) {
    return { title: recoveryStrings.damagedTitle, message: recoveryStrings.damagedMessage };
  }
  return { title: shellStrings.openFailedTitle, message: shellStrings.openFailedMessage };
}

interface LaunchFailureScreenProps {
  error: unknown;
  services: Services;
  onRelaunch: (recoveryOutcome?: RecoveryOutcome) => void;
}

export function LaunchFailureScreen({
  error,
  services,
  onRelaunch,
}: LaunchFailureScreenProps): ReactNode {
  const isDatabaseIntact = error instanceof NewerDatabaseError || isStorageFullError(error);

  async function recoverLibraryAndRelaunch(isRestoreRequested: boolean): Promise<void> {
    if (!(await authorizeRecovery(services))) return;
    onRelaunch({ documentCount: await recoverLibrary(services), isRestoreRequested });
  }

  async function deleteDataAndRelaunch(): Promise<void> {
    if (!(await authorizeRecovery(services))) return;
    await deleteAllData(services);
    onRelaunch();
  }

  return (
    <SafeAreaProvider>
      <ToastHost>
        <SheetHost>
          <FullScreenMessage
            icon="database-alert-outline"
            color="warning"
            {...describeFailure(error)}
          >
            {!isDatabaseDamagedError(error) && (
              <Button label={commonStrings.retry} icon="refresh" onPress={() => onRelaunch()} />
            )}
            {!isDatabaseIntact && (
              <RecoveryOptions
                services={services}
                onRecover={recoverLibraryAndRelaunch}
                onDeleteAllData={deleteDataAndRelaunch}
              />
            )}
          </FullScreenMessage>
        </SheetHost>
      </ToastHost>
    </SafeAreaProvider>
  );
}
