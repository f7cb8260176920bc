import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { recoveryStrings as strings, settingsStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { recoveryActions } from '@/lib/store/recoverySlice';

import { RecoveryOptions } from './RecoveryOptions';

/** Shows `RecoveryOptions` for damage that is detected after launch. Closing it changes no data. */
export function RecoveryScreen(): ReactNode {
  const router = useRouter();
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  // A deep link can open this route while the database is intact.
  const [wasDamagedAtMount] = useState(useAppSelector((state) => state.recovery.isDatabaseDamaged));

  async function recoverLibrary(isRestoreRequested: boolean): Promise<void> {
    const documentCount = await runtime.recoverLibrary();
    dispatch(recoveryActions.outcomeChanged({ documentCount, isRestoreRequested }));
  }

  async function deleteAllData(): Promise<void> {
    await runtime.deleteAllData();
    router.dismissTo(routes.library);
    showToast({ message: settingsStrings.deleteAllDone });
  }

  if (!wasDamagedAtMount) return <Redirect href={routes.library} />;
  return (
    <ScreenScaffold title={strings.screenTitle} leading="close">
      <EmptyState
        icon="database-alert-outline"
        color="warning"
        title={strings.damagedTitle}
        message={strings.damagedMessage}
      >
        <RecoveryOptions
          services={runtime}
          onRecover={recoverLibrary}
          onDeleteAllData={deleteAllData}
        />
      </EmptyState>
    </ScreenScaffold>
  );
}
