import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { recoveryStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { recoveryActions } from '@/lib/store/recoverySlice';

/**
 * Opens the recovery screen when `isDatabaseDamaged` becomes true. After a recovery, it reports the
 * `outcome` and opens the Library or the Backup screen.
 */
export function RecoveryListener(): null {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { isDatabaseDamaged, outcome } = useAppSelector((state) => state.recovery);

  useEffect(() => {
    if (isDatabaseDamaged) router.navigate(routes.recovery);
  }, [isDatabaseDamaged]);

  useEffect(() => {
    if (!outcome) return;
    dispatch(recoveryActions.outcomeChanged(null));
    router.dismissTo(routes.library);
    if (outcome.isRestoreRequested) router.push(routes.backup);
    showToast({ message: recoveryStrings.formatOutcome(outcome.documentCount), tone: 'info' });
  }, [outcome, dispatch, showToast]);

  return null;
}
